const { runExpo } = require('./runExpo');

const port = process.env.PORT ?? '8081';

console.log(`Fourchamber preview: http://localhost:${port}`);
runExpo([
  'start',
  'dev',
  '--web',
  '--localhost',
  '--port',
  port,
  ...process.argv.slice(2),
]);
