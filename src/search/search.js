import { parseQuery } from './parseQuery';
import { SYNONYM_GROUPS } from './synonyms';
import { tokenizeText } from './tokenize';

const PHRASE_SCORES = { exact: 1000, namePrefix: 3, prefix: 2 };
/** For a whole word in each field. A word prefix scores half as much. */
const FIELD_SCORES = { name: 12, aliases: 8, keywords: 4 };
const FIELD_NAMES = Object.keys(FIELD_SCORES);
const MIN_TYPO_WORD_LENGTH = 5;
/** A word this short is an abbreviation before it is a prefix: "AS" is not "ASE". */
const MAX_ABBREVIATION_LENGTH = 2;

/** Delimits every word, so that `includes` can match at word boundaries. */
const joinWords = words => ` ${words.join(' ')} `;

const synonymGroups = SYNONYM_GROUPS.map(group =>
  group.map(term => joinWords(tokenizeText(term))),
);

function joinWithSynonyms(words) {
  const text = joinWords(words);
  const groups = synonymGroups.filter(group =>
    group.some(term => text.includes(term)),
  );
  return text + groups.flat().join('');
}

/**
 * @param items the items that `searchItems` returns
 * @param getFields maps an item to `{ name, aliases?, keywords? }`: a string
 *   and two lists of strings, in descending order of weight
 */
export function createSearchIndex(items, getFields) {
  return items.map(item => {
    const { name, aliases = [], keywords = [] } = getFields(item);
    const phrases = [name, ...aliases].map(tokenizeText);
    return {
      item,
      phrases: joinWords(phrases.map(words => words.join(''))),
      name: joinWithSynonyms(phrases[0]),
      aliases: joinWithSynonyms(phrases.slice(1).flat()),
      keywords: joinWithSynonyms(tokenizeText(keywords.join(' '))),
    };
  });
}

/** Matches the query without its separators, so "dpdt" finds "dP/dt". */
function scorePhrase({ phrases }, phrase, isPrefixAllowed) {
  if (phrases.includes(` ${phrase} `)) {
    return PHRASE_SCORES.exact;
  }
  const index = phrases.indexOf(` ${phrase}`);
  if (index === -1 || !isPrefixAllowed) {
    return 0;
  }
  return index === 0 ? PHRASE_SCORES.namePrefix : PHRASE_SCORES.prefix;
}

function scoreWord(entry, word) {
  let bestScore = 0;
  for (const fieldName of FIELD_NAMES) {
    if (entry[fieldName].includes(` ${word}`)) {
      const weight = entry[fieldName].includes(` ${word} `) ? 1 : 0.5;
      bestScore = Math.max(bestScore, FIELD_SCORES[fieldName] * weight);
    }
  }
  return bestScore;
}

/** Matches a word prefix that is one edit or transposition away from `word`. */
function createTypoPattern(word) {
  const variants = [];
  for (let index = 1; index < word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    variants.push(`${head}\\S?${tail}`, `${head}\\S${word.slice(index)}`);
    variants.push(head + tail.slice(0, 1) + word[index] + tail.slice(1));
  }
  return new RegExp(` (?:${variants.join('|')})`);
}

function createPrefixScorer(term) {
  return entry => scoreWord(entry, term);
}

function scoreWholeTerm(entry, term) {
  const text = ` ${term} `;
  return (
    FIELD_SCORES[FIELD_NAMES.find(name => entry[name].includes(text))] ?? 0
  );
}

const endsInAbbreviation = term =>
  term.split(' ').pop().length <= MAX_ABBREVIATION_LENGTH;

function createTermScorer(term) {
  return endsInAbbreviation(term)
    ? entry => scoreWholeTerm(entry, term)
    : createPrefixScorer(term);
}

function createTypoScorer(word) {
  if (word.length < MIN_TYPO_WORD_LENGTH) {
    return createPrefixScorer(word);
  }
  const pattern = createTypoPattern(word);
  return entry =>
    FIELD_SCORES[FIELD_NAMES.find(name => pattern.test(entry[name]))] ?? 0;
}

/** Returns 0 unless every word matches. */
function scoreAllWords(entry, scorers) {
  let totalScore = 0;
  for (const getScore of scorers) {
    const score = getScore(entry);
    if (score === 0) {
      return 0;
    }
    totalScore += score;
  }
  return totalScore;
}

/** Buckets items by score, which is stable and linear in the number of items. */
function rankItems(searchIndex, phrase, { scorers, isPrefixAllowed }) {
  const itemsByScore = new Map();
  for (const entry of searchIndex) {
    const score =
      scorePhrase(entry, phrase, isPrefixAllowed) +
      scoreAllWords(entry, scorers);
    if (score > 0) {
      const items = itemsByScore.get(score) ?? [];
      items.push(entry.item);
      itemsByScore.set(score, items);
    }
  }
  return [...itemsByScore.keys()]
    .sort((first, second) => second - first)
    .flatMap(score => itemsByScore.get(score));
}

/** The ways to match a query, strictest first: as typed, by word prefixes, then with typos. */
function createMatchers(terms, looseTerms) {
  return [
    {
      scorers: terms.map(createTermScorer),
      isPrefixAllowed: !endsInAbbreviation(terms.join(' ')),
    },
    { scorers: looseTerms.map(createPrefixScorer), isPrefixAllowed: true },
    { scorers: looseTerms.map(createTypoScorer), isPrefixAllowed: true },
  ];
}

/**
 * Returns the items of the strictest matcher that finds any, best first; ties
 * keep their content order. A blank query returns every item.
 */
export function searchItems(searchIndex, query) {
  if (query.trim() === '') {
    return searchIndex.map(({ item }) => item);
  }
  const { phrase, terms, looseTerms } = parseQuery(query);
  if (phrase === '') {
    return [];
  }
  const matchers = createMatchers(terms, looseTerms);
  // The first keystroke is a prefix, never an abbreviation.
  for (const matcher of phrase.length > 1 ? matchers : matchers.slice(1)) {
    const items = rankItems(searchIndex, phrase, matcher);
    if (items.length > 0) {
      return items;
    }
  }
  return [];
}
