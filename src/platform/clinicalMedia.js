// `npm run import:media` fills this directory; it may be empty.
const context = require.context('../../assets/clinical', false, /\.(jpg|mp4)$/);

/** Maps the file name of each bundled clinical clip or still to its asset module. */
export const clinicalMedia = Object.fromEntries(
  context.keys().map(key => [key.replace('./', ''), context(key)]),
);
