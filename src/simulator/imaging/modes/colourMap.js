/**
 * The colour Doppler map, from the bottom of the scale (-1, fastest away from the probe) through
 * the baseline (0) to its top (1, fastest towards the probe). Colours are sRGB from 0 to 255.
 */
export const COLOUR_MAP_STOPS = [
  { position: -1, rgb: [70, 245, 255] },
  { position: -0.7, rgb: [10, 135, 245] },
  { position: -0.35, rgb: [5, 35, 190] },
  { position: -0.1, rgb: [0, 5, 95] },
  { position: 0, rgb: [0, 0, 0] },
  { position: 0.1, rgb: [95, 5, 0] },
  { position: 0.35, rgb: [195, 35, 5] },
  { position: 0.7, rgb: [245, 125, 10] },
  { position: 1, rgb: [255, 240, 50] },
];

/** Turbulent flow is tinted with this colour. */
export const VARIANCE_RGB = [50, 225, 45];
