import { NO_BREAK_SPACE } from '../../../utils/text';

/** Keeps a comparison sign on the same line as its number. */
export function preventLimitBreaks(text) {
  return text.replace(/([<>≤≥]) /g, `$1${NO_BREAK_SPACE}`);
}
