const createTouchDevice = (width, height) => ({
  viewport: { width, height },
  hasTouch: true,
  isMobile: true,
});

/** Playwright context options for the screen sizes that the app is checked at. */
export const DEVICES = {
  small: createTouchDevice(360, 640),
  phone: createTouchDevice(390, 844),
  landscape: createTouchDevice(844, 390),
  tablet: createTouchDevice(1024, 1366),
};
