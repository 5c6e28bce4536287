import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MOST_BYTES, Unreadable } from './unreadable';

/** What Excel's plain "CSV" is saved in on a Russian and on a Western Windows. */
export const codePages = ['windows-1251', 'windows-1252'] as const;
export type CodePage = (typeof codePages)[number];

export interface FileText {
  text: string;
  /** Set when the file is not Unicode, and so does not say how it is to be read. */
  codePage: CodePage | null;
}

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** Russian letters come in whole words. Read as Russian, accents stand alone inside Latin ones. */
function likelyCodePage(bytes: Uint8Array): CodePage {
  const russian = legacyHookDecode(bytes, 'windows-1251');
  const mixed = count(russian, /[a-z][а-яё]|[а-яё][a-z]/gi);
  return count(russian, /[а-яё]{2}|[,;\t"]Я/gi) > mixed ? 'windows-1251' : 'windows-1252';
}

export function fileText(bytes: Uint8Array, chosen?: CodePage): FileText {
  if (bytes.length > MOST_BYTES) throw new Unreadable('tooBig');
  // Zip, which holds .xlsx, .ods and our backups, and the older container of .xls.
  if (/^(80,75,3,4|208,207,17,224)$/.test(bytes.subarray(0, 4).join()))
    throw new Unreadable('archive');
  const unicode = legacyHookDecode(bytes);
  // A stray bad byte in a file that is otherwise UTF-8 does not make it another encoding.
  const bad = getBOMEncoding(bytes) ? 0 : count(unicode, /\ufffd/g);
  const legacy = bad > 0 && bad > count(unicode, /[^\0-\x7f\ufffd]/g);
  const codePage = legacy ? (chosen ?? likelyCodePage(bytes)) : null;
  const text = codePage ? legacyHookDecode(bytes, codePage) : unicode;
  if (/[\0-\x08]/.test(text)) throw new Unreadable('notText');
  if (text.trim() === '') throw new Unreadable('empty');
  return { text: text.replace(/\r\n?/g, '\n'), codePage };
}
