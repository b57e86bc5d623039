const NO_BREAK_SPACE = '\u00a0';

/** Keeps a comparison sign on the same line as its number. */
export function preventLimitBreaks(text) {
  return text.replace(/([<>≤≥]) /g, `$1${NO_BREAK_SPACE}`);
}
