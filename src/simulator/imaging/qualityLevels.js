/** Grid sizes in [scan lines, range samples]. They are uniforms, so changing level compiles nothing. */
export const GRID_SIZES_BY_QUALITY_LEVEL = {
  low: { image: [96, 208], field: [44, 68], attenuation: [24, 40] },
  medium: { image: [128, 256], field: [56, 80], attenuation: [32, 56] },
  high: { image: [192, 384], field: [96, 128], attenuation: [64, 96] },
};
