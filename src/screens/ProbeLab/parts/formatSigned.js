import { formatExactNumber } from '../../../calculation/formatting';

/** "+3", "0" or "−3", with a typographic minus. */
export function formatSigned(value) {
  return `${value > 0 ? '+' : ''}${formatExactNumber(value)}`;
}
