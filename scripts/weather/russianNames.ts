import { fold } from '@/domain/text/fold';
import exceptions from './russianExceptions.json';

const CYRILLIC = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
const LATIN = 'a b v g d e zh z i y k l m n o p r s t u f kh ts ch sh shch  y  e yu ya'.split(' ');

/** Spellings that Russian letters allow but that belong to other languages written in them. */
const FOREIGN =
  /ъ(?![еёюя])|[жш]ы|[чщ][ыэ]|[сц]ьк|ць$|ьо|йе|йа|йи|шч|жэ|жя|гь|[бвгдкмпрстфхзлн]э.*э| (хот|балгас|шаар|ош|кала)/i;

export function isRussianSpelling(name: string): boolean {
  return /^[А-ЯЁ][А-Яа-яЁё -]+$/.test(name) && /[а-яё]/.test(name);
}

function editDistance(a: string, b: string): number {
  let above = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (const [down, letter] of [...a].entries()) {
    const row = [down + 1];
    for (const [across, other] of [...b].entries()) {
      const swap = (above[across] ?? 0) + (letter === other ? 0 : 1);
      row.push(Math.min(swap, (above[across + 1] ?? 0) + 1, (row[across] ?? 0) + 1));
    }
    above = row;
  }
  return above[b.length] ?? 0;
}

function sounds(name: string): string {
  return [...fold(name).replace(/ь/g, "'")]
    .map((letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter)
    .join('')
    .replace(/(?<=^|[aeiouy' -])ye/g, 'e');
}

/**
 * GeoNames' alternate names carry no language, so this prefers a spelling that a Russian dictionary
 * knows, and then the one that sounds most like the main name. The exceptions, by `name, country`, are the well-known towns where that goes wrong.
 */
export function russianName(
  { name, country, others }: { name: string; country: string; others: string[] },
  dictionary: Set<string>,
): string | undefined {
  const known = (exceptions as Record<string, string | undefined>)[`${name}, ${country}`];
  if (known) return known;
  const wanted = sounds(name);
  const doubt = (spelling: string): number =>
    editDistance(sounds(spelling).replace(/-/g, ' '), wanted.replace(/-/g, ' ')) +
    (FOREIGN.test(spelling) ? 5 : 0) +
    (spelling.includes(' ') ? 1.5 : 0) +
    (name.endsWith('ia') && spelling.endsWith('ий') ? 3 : 0) +
    (/(^|-)Е/.test(spelling) && /(^| )E/.test(name) ? 0.5 : 0) +
    (country === 'CN' && /нг(?![аоуэ])|дж|дз/.test(spelling) ? 4 : 0) +
    (country === 'JP' && /[шч]и|дж|шу|шю/i.test(spelling) ? 4 : 0) -
    (dictionary.has(spelling.replace(/ё/g, 'е')) ? 2.5 : 0) +
    (/[^ -]э/.test(spelling) ? 0.3 : 0) -
    // Russian marks a soft л and н, and writes й, where the Balkan languages do not.
    (/[лн]ь/.test(spelling) ? 1.2 : 0) -
    (/[аеоу]й|[яюё]/i.test(spelling) ? 1.1 : 0);
  const [best] = others.filter(isRussianSpelling).sort((a, b) => doubt(a) - doubt(b));
  return best && doubt(best) <= Math.max(4, name.length * 0.7) ? best : undefined;
}
