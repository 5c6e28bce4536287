const TERM = /[+-]*(?:\d+\.?\d*|\.\d+)/g;
const LARGEST = 1e12;

/** Scores are equal when they agree to three decimals. */
function roundScore(score: number): number {
  return Math.round(score * 1000) / 1000 + 0;
}

/** The total of the scores that are not blank, or null when all are. */
export function sumScores(scores: readonly (number | null)[]): number | null {
  const given = scores.filter((score) => score !== null);
  return given.length === 0 ? null : roundScore(given.reduce((sum, score) => sum + score, 0));
}

/**
 * Reads `42`, `-5`, `64,5` or a sum such as `12+7-3`, which may end in a sign while it is typed.
 * A blank is null, which is not zero. Anything else is `'invalid'`.
 */
export function parseScore(text: string): number | null | 'invalid' {
  const plain = text
    .replace(/\s/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/,/g, '.')
    .replace(/[+-]+$/, '');
  const terms = plain.match(TERM) ?? [];
  const joined = terms.join('') === plain && terms.slice(1).every((term) => /^[+-]/.test(term));
  if (!joined) return 'invalid';
  const total = sumScores(
    terms.map((term) => {
      const minuses = term.split('-').length - 1;
      return (minuses % 2 ? -1 : 1) * Number(term.replace(/[+-]/g, ''));
    }),
  );
  return total !== null && !(Math.abs(total) < LARGEST) ? 'invalid' : total;
}
