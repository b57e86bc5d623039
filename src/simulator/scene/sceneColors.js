/** The canvas outside the viewports. */
export const LAB_BACKGROUND_COLOR = '#030712';
/** The probe's index marker, and the dot on that side of the sector. */
export const MARKER_COLOR = '#2dd4bf';
export const HINT_ARROW_COLOR = '#2563eb';
