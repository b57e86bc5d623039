/** The fill of each band tone. A label always accompanies the colour. */
export const BAND_COLORS = {
  light: {
    normal: '#16a34a',
    mild: '#eab308',
    moderate: '#ea580c',
    severe: '#b91c1c',
    neutral: '#868e9c',
  },
  dark: {
    normal: '#4ade80',
    mild: '#fde047',
    moderate: '#fb923c',
    severe: '#ef4444',
    neutral: '#6b7280',
  },
};
