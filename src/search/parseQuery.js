import { normalizeText, splitWords } from './tokenize';

/** Words that describe every item, as in "normal EF" or "AVA calculator". */
const STOP_WORDS = ['normal', 'ranges', 'values', 'calculators'];
/** A prefix this long counts as its stop word, so that the results stay while the word is typed. */
const MIN_STOP_WORD_PREFIX_LENGTH = 4;
const RATIO_SEPARATOR = /\s*[/:]\s*/g;
const TERM_SEPARATOR = /\s+(?!prime)/;

const isStopWord = term =>
  term.length >= MIN_STOP_WORD_PREFIX_LENGTH &&
  STOP_WORDS.some(word => word.startsWith(term));

function removeStopWords(terms) {
  const remainingTerms = terms.filter(term => !isStopWord(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}

/** Keeps the words of a ratio, and a letter with its prime, in one term. */
function splitTerms(query) {
  return normalizeText(query)
    .replace(RATIO_SEPARATOR, '/')
    .split(TERM_SEPARATOR)
    .flatMap(text => {
      const words = splitWords(text);
      const isCompound = text.includes('/') || words[1] === 'prime';
      return isCompound && words.length > 0 ? words.join(' ') : words;
    });
}

/** A lone letter begins too many words to be matched apart from its ratio or prime. */
function splitCompound(term) {
  const words = term.split(' ');
  return words.some(word => word.length === 1) ? term : words;
}

/**
 * "normal septal E/e′" gives the `terms` "septal" and "e e prime", and the `phrase` "septaleeprime".
 * `looseTerms` also splits a ratio of words, so that "LV/RV" can find "RV/LV".
 */
export function parseQuery(query) {
  const terms = removeStopWords(splitTerms(query));
  return {
    terms,
    looseTerms: terms.flatMap(splitCompound),
    phrase: terms.join('').replace(/ /g, ''),
  };
}
