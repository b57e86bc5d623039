/** "+3", "0" or "−3", with a typographic minus. */
export function formatSigned(value) {
  if (value === 0) {
    return '0';
  }
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}
