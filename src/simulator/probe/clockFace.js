const DEGREES_PER_QUARTER_HOUR = 7.5;
const MINUTE_TEXTS = ['00', '15', '30', '45'];

/** The marker's clock position to the nearest quarter hour: 315 is "10:30". */
export function formatClockFace(rotationDeg) {
  const quarterCount = Math.round(rotationDeg / DEGREES_PER_QUARTER_HOUR);
  const hour = Math.floor(quarterCount / MINUTE_TEXTS.length) % 12 || 12;
  return `${hour}:${MINUTE_TEXTS[quarterCount % MINUTE_TEXTS.length]}`;
}
