import { tokenizeText } from './tokenize';

/** Words that describe every item, as in "normal EF" or "AVA calculator". */
const STOP_WORDS = ['normal', 'range', 'ranges', 'values', 'calculator'];
const RATIO_SEPARATOR = /\s*[/:]\s*/g;

function removeStopWords(terms) {
  const remainingTerms = terms.filter(term => !STOP_WORDS.includes(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}

/** Keeps the words of a ratio, and a letter with its prime, in one term. */
function splitTerms(query) {
  return query
    .replace(RATIO_SEPARATOR, '/')
    .split(/\s+/)
    .flatMap(text => {
      const words = tokenizeText(text);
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
