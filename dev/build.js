const { runExpo } = require('./runExpo');

runExpo(['export', '--platform=web', '--output-dir=dist', 'dev']);
