const SIGNIFICANT_DIGITS = 12;

/** Removes binary floating-point error, so that 0.1 + 0.2 equals 0.3. */
export function reducePrecision(value) {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Compares two computed values without their floating-point error. */
export function isGreater(first, second) {
  return reducePrecision(first) > reducePrecision(second);
}

/** Rounds half away from zero. Never returns -0. */
export function roundToDecimals(value, decimals) {
  const scale = 10 ** decimals;
  const magnitude = Math.round(reducePrecision(Math.abs(value) * scale));
  return magnitude === 0 ? 0 : (Math.sign(value) * magnitude) / scale;
}
