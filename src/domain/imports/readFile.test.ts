import { opened, sample } from '@/testing/importing';
import { MINUTE } from '../time/clock';
import { readLength } from './amounts';
import { readDate } from './dates';
import { readFile } from './readFile';
import { MOST_BYTES } from './unreadable';

const lines = (...rows) => rows.join('\n');
const plays = (text, choices) => opened(text, choices).reading.plays;
const question = (text) => opened(text).sheet.layout.question;
const table = ({ seats }) =>
  seats.map((seat) => `${seat.name} ${seat.scoreText}${seat.winner ? '!' : ''}`.trim());

test.each([
  ['10-Jan.-2014', '2014-01-10'],
  ['9-May-14', '2014-05-09'],
  ['Sunday, March 2nd, 2025', '2025-03-02'],
  ['22 января 2025 г.', '2025-01-22'],
  ['3 мая 2025', '2025-05-03'],
  ['2025/1/14 7:30 PM', '2025-01-14'],
  ['45671', '2025-01-14'],
  ['20250114', '2025-01-14'],
  ['31.02.2025', undefined],
  ['2012-00-00', undefined],
  ['14 Jan', undefined],
])('the date %s is %s', (text, day) => expect(readDate(text)?.day).toBe(day));

test.each([
  ['1,5', 'hours', 90],
  ['1,200', 'minutes', 1200],
  ['1:30', 'minutes', 90],
  ['34:28:00', 'seconds', 2068],
  ['1h30', 'minutes', 90],
  ['1 ч 30 мин.', 'hours', 90],
  ['~45 min', 'hours', 45],
  ['30-45', 'minutes', null],
  ['-5', 'minutes', null],
  ['ages', 'minutes', null],
])('the length %s under %s is %s minutes', (text, unit, minutes) => {
  expect(readLength(text, unit)).toBe(minutes && minutes * MINUTE);
});

test('what a sheet cannot settle is asked, and the answer is used', () => {
  const dates = lines('Date,Game', '2/3/23,Go', '4/4/23,Go');
  expect(question(dates)).toEqual({ about: 'dateOrder', sample: '2/3/23' });
  expect(plays(dates, { dateOrder: 'monthFirst' })[0].day).toBe('2023-02-03');
  expect(plays(`${dates}\n1/22/23,Go`)[0].day).toBe('2023-02-03');
  expect(question(lines('Date,Game,Duration', '2025-01-01,Go,1.5'))).toMatchObject({
    about: 'lengthUnit',
  });
  expect(question(lines('Name,Playtime', 'Moth Tower,120'))).toMatchObject({ about: 'lengthUnit' });

  const headless = lines('2025-01-01,Go', '2025-01-02,Go');
  expect(question(headless)).toEqual({ about: 'gameColumn' });
  expect(plays(headless, { roles: { 1: 'game' } })).toHaveLength(2);
});

test.each([
  ['Time', '19:30', { time: { hour: 19, minute: 30 }, activeMs: null }],
  ['Time', '1:30', { time: null, activeMs: 90 * MINUTE }],
  ['Time,Length (min)', '1:30,20', { time: { hour: 1, minute: 30 }, activeMs: 20 * MINUTE }],
  ['Start,End', '11:30 PM,0:15', { activeMs: 45 * MINUTE }],
  ['Hours,Minutes', '1,30', { activeMs: 90 * MINUTE }],
  ['Minutes,Hours', '90,1.5', { activeMs: 90 * MINUTE }],
])('under %s, %s is read', (headings, cells, play) => {
  expect(plays(lines(`Date,Game,${headings}`, `2025-01-01,Go,${cells}`))).toMatchObject([play]);
});

test.each([
  ['Players,Winner', '"Я (21,7), Аня (-4) и Боб",Аня & Боб', ['Я 21.7', 'Аня -4!', 'Боб !']],
  ['Player,Score,Player,Score,Player,Score,Winner', 'Me,3,Ann,5,-,-,ann', ['Me 3', 'Ann 5!']],
  ['Opponent,Score', 'Ann,11-9', ['me 11', 'Ann 9']],
  ['Me,Ann,Winner', '3,5,Ann', ['Me 3', 'Ann 5!']],
  ['Players,Winner', '4,Ann', ['me', 'Ann !']],
])('under %s, %s is a table', (headings, cells, seats) => {
  expect(table(plays(lines(`Date,Game,${headings}`, `2025-01-01,Go,${cells}`))[0])).toEqual(seats);
});

test.each([
  ['typed with spaces', 'Date, Game, Minutes\n2025-01-14, "Salt, Sail", 30'],
  ['with an unknown word for the date', 'Fecha,Game,Minutes\n2025-01-14,"Salt, Sail",30'],
  ['saved with its lines in one cell', 'Date,Game,Minutes\n"2025-01-14,""Salt, Sail"",30"'],
  [
    'saved with its headings in one cell too',
    '"Date,Game,Minutes"\n"2025-01-14,""Salt, Sail"",30"',
  ],
])('a sheet %s is read', (_, text) => {
  expect(opened(text).reading).toMatchObject({
    games: [{ title: 'Salt, Sail' }],
    plays: [{ day: '2025-01-14', activeMs: 30 * MINUTE }],
  });
});

test('the day on which a game was finished is not a play', () => {
  expect(opened('Title,Hours,Date Finished\nMoth Tower,2,2024-01-01').reading).toMatchObject({
    games: [{ lifetimeMinutes: 120 }],
    plays: [],
  });
});

test('every row or value that is left out is reported with its row', () => {
  const { plays: read, flaws } = opened(
    lines(
      'Date,Game,Minutes',
      '2025-01-01,Go,ages',
      '',
      'someday,Go,5',
      '2025-01-02,,5',
      '2025-01-03,Salt, Sail,5',
      'Date,Game,Minutes',
    ),
  ).reading;
  expect(read).toMatchObject([{ activeMs: null }]);
  expect(flaws.map(({ row, flaw }) => `${row} ${flaw}`).sort()).toEqual([
    '2 badLength',
    '4 badDate',
    '5 noGame',
    '6 extraCells',
  ]);
});

test('a Grouvee library gives status, rating and time', () => {
  const row = (shelves, dates) =>
    `"${JSON.stringify(shelves).replace(/"/g, '""')}","${JSON.stringify(dates).replace(/"/g, '""')}"`;
  const played = [
    { seconds_played: 3600, date_started: 'None' },
    { seconds_played: 1800 },
    { seconds_played: null },
  ];
  const csv = lines(
    'id,name,shelves,dates,rating,giantbomb_id',
    `7,Ember Road,${row({ Played: {} }, played)},4,70`,
    `8,Moth Tower,${row({ 'Wish List': {} }, [])},,`,
  );
  expect(opened(csv).reading).toMatchObject({
    source: 'grouvee',
    flaws: [],
    games: [
      { id: '7', status: 'finished', rating: 8, lifetimeMinutes: 90 },
      { id: '8', status: 'backlog', rating: null, lifetimeMinutes: 0 },
    ],
  });
});

test('a .bgsplay does not make its sender me', () => {
  expect(opened(sample('bgstats.json'), {}, 'Harbor.bgsplay').reading.me).toBeNull();
});

test('XML with thousands of entities is read whole', () => {
  const play = (id) =>
    `<play id="${id}" date="2025-01-01"><item name="Salt &amp; Sail&#039;s" objectid="1"/></play>`;
  const { plays: read, games } = opened(
    `<plays>${Array.from({ length: 3000 }, (_, id) => play(id + 1)).join('')}</plays>`,
  ).reading;
  expect([read.length, games[0].title]).toEqual([3000, "Salt & Sail's"]);
});

test.each([
  ['tooBig', new Uint8Array(MOST_BYTES + 1)],
  [
    'tooMany',
    '<plays><play id="1" date="2025-01-01" quantity="999999999"><item name="Go"/></play></plays>',
  ],
  ['empty', ' \n'],
  ['archive', 'PK\x03\x04rest'],
  ['notText', '\x89PNG\r\n\x1a\n\0\0'],
  ['unknown', '{"name": "not an export"}'],
  ['unknown', '<!DOCTYPE html><html></html>'],
  ['unknown', 'Dear diary.\nNothing happened.'],
  ['brokenJson', sample('bgstats.json').slice(0, 2000)],
  ['brokenXml', sample('bgg-plays.xml').slice(0, 500)],
  ['brokenQuotes', lines('Date,Game', '2025-01-01,"Go', '2025-01-02,Go')],
])('%s is refused', (why, content) => {
  expect(
    readFile('file', typeof content === 'string' ? Buffer.from(content) : content),
  ).toMatchObject({ why });
});
