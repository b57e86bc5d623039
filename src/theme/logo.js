// The logo, on a 100 by 100 grid: an ultrasound sector that holds the apical four-chamber view.
export const LOGO_SIZE = 100;

export const LOGO_PATHS = [
  {
    name: 'sector',
    fill: '#2563eb',
    d: 'M46.8 9.6Q50 5.2 53.2 9.6L96.2 69.5Q98.4 72.7 95.3 75.2A72 72 0 0 1 4.7 75.2Q1.6 72.7 3.8 69.5Z',
  },
  {
    name: 'leftVentricle',
    fill: '#ffffff',
    d: 'M54.5 27C61 29 69.5 44 69.5 57Q69.5 61 65.5 61H55Q51.5 61 51.5 57.5V29.5Q51.5 26.2 54.5 27Z',
  },
  {
    name: 'rightVentricle',
    fill: '#bfdbfe',
    d: 'M44.5 35C38.5 39.5 32 48 31 55.5Q30.6 59 34.5 59H44Q47.5 59 47.5 55.5V36.5Q47.5 33 44.5 35Z',
  },
  {
    name: 'leftAtrium',
    fill: '#ffffff',
    d: 'M55 65H65.5Q69.3 65 69 69C68.4 77 64 82 58.5 82C54 82 51.5 79 51.5 74V68.5Q51.5 65 55 65Z',
  },
  {
    name: 'rightAtrium',
    fill: '#bfdbfe',
    d: 'M34.5 63H44Q47.5 63 47.5 66.5V73C47.5 78 45 81 40.8 81C35.5 81 31.4 75.5 30.8 67Q30.6 63 34.5 63Z',
  },
];
