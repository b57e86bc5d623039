import { SYNONYM_GROUPS } from './synonyms';
import { tokenizeText } from './tokenize';

const PHRASE_SCORES = { exact: 1000, namePrefix: 3, prefix: 2 };
/** For a whole word in each field. A word prefix scores half as much. */
const FIELD_SCORES = { name: 12, aliases: 8, keywords: 4 };
const FIELD_NAMES = Object.keys(FIELD_SCORES);
const MIN_TYPO_WORD_LENGTH = 5;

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
      keywords: joinWords(tokenizeText(keywords.join(' '))),
    };
  });
}

/** Matches the query without its separators, so "dpdt" finds "dP/dt". */
function scorePhrase({ phrases }, phrase) {
  if (phrases.includes(` ${phrase} `)) {
    return PHRASE_SCORES.exact;
  }
  const index = phrases.indexOf(` ${phrase}`);
  if (index === -1) {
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

function createExactScorer(word) {
  return entry => scoreWord(entry, word);
}

function createTypoScorer(word) {
  if (word.length < MIN_TYPO_WORD_LENGTH) {
    return createExactScorer(word);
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
function rankItems(searchIndex, words, createScorer) {
  const phrase = words.join('');
  const scorers = words.map(createScorer);
  const itemsByScore = new Map();
  for (const entry of searchIndex) {
    const score = scorePhrase(entry, phrase) + scoreAllWords(entry, scorers);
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

/**
 * Returns the matching items, best first; ties keep their content order.
 * A blank query returns every item. Typos are tolerated only when nothing
 * matches as typed.
 */
export function searchItems(searchIndex, query) {
  if (query.trim() === '') {
    return searchIndex.map(({ item }) => item);
  }
  const words = tokenizeText(query);
  if (words.length === 0) {
    return [];
  }
  const items = rankItems(searchIndex, words, createExactScorer);
  return items.length > 0
    ? items
    : rankItems(searchIndex, words, createTypoScorer);
}
