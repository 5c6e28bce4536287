import { opened } from '@/testing/importing';
import { HOUR } from '../time/clock';

const reading = (text) => opened(text).reading;
const scores = (text) => reading(text).plays[0].seats.map(({ scoreText }) => scoreText);

test.each([
  ['a total row', 'Ember Road;360000;Beaten;1\nTotal;360000;;\n'],
  ['a closing code fence', 'Ember Road;360000;Beaten;1\n```\n'],
  ['points between thousands', 'Ember Road;360.000;Beaten;1\n'],
  ['an exponent', 'Ember Road;3,6E+05;Beaten;1\n'],
])('a library with %s reads as a clean one does', (_, rows) => {
  expect(reading(`Name;Time Played;Completion Status;Id\n${rows}`).games).toMatchObject([
    { title: 'Ember Road', lifetimeMinutes: 6000 },
  ]);
});

test.each([
  ['Date,Game,Opponent,Score,Score\n2025-01-14,Go,Ann,"1,250",987', ['1250', '987']],
  ['Date;Game;Opponent;Score;Score\n2025-01-14;Go;Ann;1.250;987', ['1250', '987']],
  ['Date;Game;Opponent;Score;Score\n2025-01-14;Go;Ann;64,125;4-', ['64.125', '-4']],
  ['Date,Game,Opponent,Score,Score\n2025-01-14,Go,Ann,"64,125","62,5"', ['64.125', '62.5']],
  ['Date,Game,Players\n2025-01-14,Go,"Me (1,250), Ann (12+7)"', ['1250', '12+7']],
  [
    '<plays><play date="2025-01-14"><item name="Go"/><players><player name="Ann" score="12,500"/></players></play></plays>',
    ['12500'],
  ],
])('thousands are told from fractions in %j', (text, right) => expect(scores(text)).toEqual(right));

test('1,125 hours in a sheet with decimal commas is not over a thousand', () => {
  expect(reading('Дата;Игра;Часы\n14.01.2025;Го;1,125').plays[0].activeMs).toBe(1.125 * HOUR);
});

test.each([
  ['Title;Hours\nGo;1.234,5', [{ lifetimeMinutes: 74_070 }]],
  ['Title,Rating\nGo,8\nChess,7\nTotal,15', [{ rating: 8 }, { rating: 7 }]],
  ['Title,Rating\nGo,85\nChess,70\nLudo,10', [{ rating: 9 }, { rating: 7 }, { rating: 1 }]],
  ['Game;Minutes before the journal;Game ID\nGo;6.000;a1\nTotal;6.000;', [{ priorMinutes: 6000 }]],
  [
    'objectname,objectid,yearpublished\nGo,1,−2200\nLudo,2,2019.0',
    [{ year: -2200 }, { year: 2019 }],
  ],
  ['Name,Shelves,Release Date,Giantbomb Id\nGo,[],44513,1', [{ kind: 'video', year: 2021 }]],
])('%j gives the right games', (text, games) => expect(reading(text).games).toMatchObject(games));

test("a library's rating that cannot be read is reported, and its zero is not", () => {
  expect(reading('objectname,objectid,rating\nGo,1,#VALUE!\nLudo,2,0').flaws).toEqual([
    { row: 2, flaw: 'badValue', text: '#VALUE!' },
  ]);
});
