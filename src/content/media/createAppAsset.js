/** Completes the credits of an asset that this project made. It has no source page. */
export function createAppAsset(fields) {
  return {
    creator: 'Fourchamber',
    licence: '© Fourchamber',
    sourceUrl: null,
    appAuthored: true,
    ...fields,
  };
}
