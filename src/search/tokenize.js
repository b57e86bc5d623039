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

/** Splits `text` into lowercase words without accents or spelling variants. */
export function tokenizeText(text) {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase().normalize('NFD'),
  );
  return normalizedText.match(/[\p{L}\d]+/gu) ?? [];
}
