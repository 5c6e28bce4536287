import { fold } from '../text/fold';

const WORDS_BEFORE = 3;
const WORDS_AFTER = 30;

/** A passage in pieces, with the words that were searched for set apart. */
export type Excerpt = { text: string; found: boolean }[];

function passageAt(words: readonly string[], word: number, sought: readonly string[]): Excerpt {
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
  if (sought.length === 0) return null;
  const sources = texts.flatMap((text) => (text ? { text, folded: fold(text) } : []));
  for (const word of sought) {
    for (const { text, folded } of sources) {
      const at = folded.indexOf(word);
      if (at < 0) continue;
      const words = text.trim().split(/\s+/);
      // Folding splits a word at a sign such as ´, so the one found may come before this count.
      const counted = words.slice(0, folded.slice(0, at).split(' ').length);
      const place = counted.findLastIndex((it) => fold(it).includes(word));
      return passageAt(words, place < 0 ? counted.length : place, sought);
    }
  }
  return null;
}
