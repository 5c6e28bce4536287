import { fold } from '../text/fold';

const WORDS_BEFORE = 3;
const WORDS_AFTER = 30;

/** A passage in pieces, with the words that were searched for set apart. */
export type Excerpt = { text: string; found: boolean }[];

function passageAt(text: string, word: number, sought: readonly string[]): Excerpt {
  const words = text.trim().split(/\s+/);
  const [from, to] = [Math.max(0, word - WORDS_BEFORE), word + WORDS_AFTER];
  const pieces: Excerpt = [];
  const add = (more: string, found = false): void => {
    const last = pieces.at(-1);
    if (last?.found === found) last.text += more;
    else pieces.push({ text: more, found });
  };
  if (from > 0) add('…');
  words.slice(from, to).forEach((it, at) => {
    const folded = fold(it);
    const found = sought.some((part) => folded.includes(part));
    if (at > 0) add(' ');
    add(it, found);
  });
  if (to < words.length) add('…');
  return pieces;
}

/** Around the first of `searchWords` that any of the texts has. */
export function excerptOf(
  texts: readonly (string | null)[],
  sought: readonly string[],
): Excerpt | null {
  const sources = texts.flatMap((text) => (text ? { text, folded: fold(text) } : []));
  for (const word of sought) {
    for (const { text, folded } of sources) {
      const at = folded.indexOf(word);
      // Folding changes the number of letters, and keeps the number of words.
      if (at >= 0) return passageAt(text, folded.slice(0, at).split(' ').length - 1, sought);
    }
  }
  return null;
}
