const { transformSync } = require('esbuild');

/** A Jest transformer that only converts ES modules to CommonJS. On three.js, Babel takes half a minute. */
module.exports = {
  process: sourceText =>
    transformSync(sourceText, { format: 'cjs', target: 'node20' }),
};
