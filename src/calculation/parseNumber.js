/** The zero of each digit block: Arabic-Indic, Persian, Devanagari, full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const MINUS_SIGNS = /[−–－]/g;
const DECIMAL_POINTS = /[٫·．]/g;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,234" is 1.234 in some locales and 1234 in others. */
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
/** Larger numbers would lose digits in a unit conversion. */
const MAX_MAGNITUDE = 1e12;

function convertDigitToAscii(character) {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Parses the whole of `text`, never a prefix of it.
 *
 * @returns {{status: 'blank' | 'invalid'}
 *   | {status: 'number', value: number}
 *   | {status: 'ambiguous', candidates: number[]}}
 */
export function parseNumber(text) {
  const asciiText = text
    .replace(DIRECTION_MARKS, '')
    .replace(MINUS_SIGNS, '-')
    .replace(DECIMAL_POINTS, '.')
    .replace(/\D/g, convertDigitToAscii)
    .trim();
  if (asciiText === '') {
    return { status: 'blank' };
  }
  const value = Number(asciiText.replace(',', '.'));
  if (!DECIMAL_NUMBER.test(asciiText) || Math.abs(value) >= MAX_MAGNITUDE) {
    return { status: 'invalid' };
  }
  if (AMBIGUOUS_COMMA.test(asciiText)) {
    const groupedValue = Number(asciiText.replace(',', ''));
    return { status: 'ambiguous', candidates: [value, groupedValue] };
  }
  return { status: 'number', value: value === 0 ? 0 : value };
}
