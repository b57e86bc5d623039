/** Applied in order to lowercase text, to both the content and the query. */
const REPLACEMENTS = [
  [/[\u0300-\u036f]/g, ''],
  [/(\w\w)['’]s?/g, '$1'],
  [/\b([eas])\s?['′’‘`´ʹ]/g, '$1 prime '],
  // British and American spellings: haemodynamics, oedema, remodelling, colour.
  [/[ao]e/g, 'e'],
  [/ll/g, 'l'],
  [/our\b/g, 'or'],
  [/z/g, 's'],
  [/²/g, '2'],
];

/** Returns `text` in lowercase, without accents or spelling variants, and with each prime as the word "prime". */
export function normalizeText(text) {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase().normalize('NFD'),
  );
}

export const splitWords = text => text.match(/[\p{L}\d]+/gu) ?? [];

export const tokenizeText = text => splitWords(normalizeText(text));
