export const NO_BREAK_SPACE = '\u00a0';

/** Keeps all the words of `text` on one line. */
export const preventLineBreaks = text => text.replace(/ /g, NO_BREAK_SPACE);

export const lowerFirstLetter = text => text[0].toLowerCase() + text.slice(1);

/** Returns `singular` if `count` is 1, and `plural` otherwise. */
export const pluralize = (count, singular, plural = `${singular}s`) =>
  count === 1 ? singular : plural;
