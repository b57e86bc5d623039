/** The ids of the media that `npm run generate:assets` renders for a view. */
export const getViewMediaIds = viewId => ({
  thumbnailId: `${viewId}-thumbnail`,
  stillId: `${viewId}-still`,
  loopId: `${viewId}-loop`,
});

export const getOverlayId = mediaId => `${mediaId}-overlay`;
