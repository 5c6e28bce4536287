import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import Papa from 'papaparse';
import { bringIn, opened, sample } from '@/testing/importing';
import { testJournal } from '@/testing/testJournal';
import { history } from '../exports/history';
import { journalTotals } from './totals';

const expected = JSON.parse(sample('expected.json'));

async function imported(contents) {
  const journal = await testJournal();
  for (const content of contents) {
    expect(opened(content).sheet?.layout.question ?? null).toBeNull();
    await bringIn(journal, content);
  }
  const sessions = (await history(journal)).map(({ title, day, note, seats }) => [
    title,
    day,
    note,
    seats.map(({ name, score }) => [name, score]),
  ]);
  return { totals: await journalTotals(journal), sessions };
}

test.each(Object.keys(expected))('%s gives its totals', async (names) => {
  expect((await imported(names.split(' ').map(sample))).totals).toEqual(expected[names]);
});

const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const anyText = {
  'with a byte order mark and CRLF': (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`,
  'with old Mac line ends and blank lines around': (text) => `\r${text.replace(/\n/g, '\r')}\r\r`,
  'as UTF-16': utf16,
  'as big-endian UTF-16': (text) => utf16(text).swap16(),
  'in a Windows code page': (text) =>
    createSinglebyteEncoder(/[а-я]/.test(text) ? 'windows-1251' : 'windows-1252')(
      text.replace(/✓/g, 'X'),
    ),
};
const resaved =
  (options, cell = (it) => it) =>
  (text) =>
    Papa.unparse(
      Papa.parse(text, { skipEmptyLines: true }).data.map((row) => row.map(cell)),
      options,
    );
const tables = {
  'with semicolons and decimal commas': resaved({ delimiter: ';' }, (it) =>
    it.replace(/^(\d+)\.(\d)$/, '$1,$2'),
  ),
  'with tabs, as UTF-16': (text) => utf16(resaved({ delimiter: '\t' })(text)),
  'all quoted, under a sep line': (text) =>
    `sep=;\n${resaved({ delimiter: ';', quotes: true })(text)}`,
  'under a #TYPE line': (text) => `#TYPE Selected.Playnite.SDK.Models.Game\n${text}`,
  'with spaces round the cells': resaved({}, (it) => ` ${it} `),
  'with American dates and times': resaved({}, (it) =>
    it
      .replace(/^(\d{4})-0?([1-9]\d?)-0?(\d\d?)$/, '$2/$3/$1')
      .replace(/^(\d\d)\.(\d\d)\.\d\d(\d\d)$/, '$2/$1/$3')
      .replace(/^(\d):(\d\d)$/, (_, hours, minutes) => `${Number(hours) || 12}:${minutes}:00 AM`),
  ),
};

describe.each(Object.keys(expected).filter((names) => !names.includes(' ')))(
  '%s saved again',
  (name) => {
    const ways = Object.entries(name.endsWith('.csv') ? { ...anyText, ...tables } : anyText);
    const text = sample(name)
      .replace(/^\ufeff/, '')
      .replace(/\r/g, '');
    test.each(ways)('%s is the same', async (_, save) => {
      expect(await imported([save(text)])).toEqual(await imported([text]));
    });
  },
);
