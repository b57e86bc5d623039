/** The session fields of an image that is not frozen. Named measurements outlive a freeze. */
export const LIVE_IMAGE_STATE = {
  frozenTimeSeconds: null,
  /** The lab time at which Freeze was pressed, where the cine loop ends. */
  cineEndTimeSeconds: null,
  zoom: 1,
  zoomCenter: null,
  isMeasuring: false,
  /** The chosen calliper tool, or null for the first of the mode. */
  toolId: null,
  activeCalliperId: null,
  activePointIndex: 0,
  /** The calliper under the finger, which joins `callipers` on release. */
  draftCalliper: null,
  /** Earlier values of `callipers`, oldest first. */
  undoStack: [],
  /** Whether the image shows where the callipers belong. */
  isGuideVisible: false,
};

export const NO_MEASUREMENTS_STATE = { callipers: [] };
