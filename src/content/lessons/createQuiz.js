const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65521;

function hashText(text) {
  return [...text].reduce(
    (hash, character) =>
      (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/**
 * Creates a quiz step. `answer` and each of `distractors` is `{ text, explanation }`.
 * The answer's index is a hash of its explanation: stable, and free of the author's bias.
 */
export function createQuiz({ answer, distractors, ...step }) {
  const correctIndex = hashText(answer.explanation) % (distractors.length + 1);
  const options = [
    ...distractors.slice(0, correctIndex),
    answer,
    ...distractors.slice(correctIndex),
  ];
  return {
    ...step,
    kind: 'quiz',
    choices: options.map(option => option.text),
    explanations: options.map(option => option.explanation),
    correctIndex,
  };
}
