// Coronary territories are categories, so they avoid the hues that signal state.
// `text` has a contrast of 4.5 or more on `fill`, as the surface colour has on `text`.
export const TERRITORY_COLORS = {
  light: {
    LAD: { fill: '#bfdbfe', text: '#1e3a8a' },
    RCA: { fill: '#fbcfe8', text: '#831843' },
    LCx: { fill: '#99f6e4', text: '#134e4a' },
  },
  dark: {
    LAD: { fill: '#1e40af', text: '#dbeafe' },
    RCA: { fill: '#9d174d', text: '#fce7f3' },
    LCx: { fill: '#115e59', text: '#ccfbf1' },
  },
};
