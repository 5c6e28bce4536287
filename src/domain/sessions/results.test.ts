import * as fc from 'fast-check';
import { blankSeat, overrulesScores, tableResult } from './draft';
import { rankedSides } from './result';
import { parseScore, sumScores } from './score';
import { withMode, withNextTeam, withSeat, withWinnerToggled } from './seating';

const table = (scores, rules = {}) => ({
  mode: 'competitive',
  scoring: 'high',
  winnersByHand: false,
  outcome: 'none',
  seats: Object.entries(scores).map(([who, scoreText]) => ({ ...blankSeat(who), scoreText })),
  ...rules,
});

function verdict(played) {
  const { outcome, seats } = tableResult(played);
  return [outcome, ...seats.filter((seat) => seat.winner).map((seat) => seat.playerId)];
}

test.each([
  ['42', 42],
  ['-5', -5],
  ['−5', -5],
  ['64,5', 64.5],
  ['64.5', 64.5],
  ['12+7-3', 16],
  [' 12 + 7 ', 19],
  ['86+84+', 170],
  ['5--3', 8],
  ['6.+8', 14],
  ['0.1+0.2', 0.3],
  ['0', 0],
  ['-0', 0],
  ['', null],
  ['-', null],
  ['abc', 'invalid'],
  ['1.2.3', 'invalid'],
  ['2*3', 'invalid'],
  ['1e9', 'invalid'],
  ['9'.repeat(400), 'invalid'],
])('"%s" reads as %s', (text, score) => expect(parseScore(text)).toBe(score));

test.each([
  ['a tie', { me: '40', ann: '40' }, {}, ['draw', 'me', 'ann']],
  ['a tie of others', { me: '30', ann: '40', bob: '40' }, {}, ['loss', 'ann', 'bob']],
  ['a tie without me', { ann: '40', bob: '40' }, {}, ['draw', 'ann', 'bob']],
  ['a table without me', { ann: '41', bob: '40' }, {}, ['none', 'ann']],
  ['a decimal comma', { me: '64,5', ann: '62' }, {}, ['win', 'me']],
  ['tenths', { me: '0.1+0.2', ann: '0.3' }, {}, ['draw', 'me', 'ann']],
  ['negative scores and a blank', { me: '-5', ann: '-12', bob: '' }, {}, ['win', 'me']],
  ['a blank when low wins', { me: '', ann: '12' }, { scoring: 'low' }, ['loss', 'ann']],
  ['low wins', { me: '10', ann: '20' }, { scoring: 'low' }, ['win', 'me']],
  ['no scores', { me: '', ann: '' }, {}, ['none']],
  ['a co-op win', { me: '', ann: '' }, { mode: 'coop', outcome: 'win' }, ['win', 'me', 'ann']],
  ['a co-op loss', { me: '9', ann: '1' }, { mode: 'coop', outcome: 'loss' }, ['loss']],
  ['a score with nobody to beat', { me: '50' }, {}, ['none']],
])('%s', (_, scores, rules, expected) => expect(verdict(table(scores, rules))).toEqual(expected));

test('a tap overrides the scores, and both scores stay', () => {
  const tapped = withWinnerToggled(withWinnerToggled(table({ me: '19', ann: '12' }), 0), 1);
  expect(verdict(tapped)).toEqual(['loss', 'ann']);
  expect(tableResult(tapped).seats.map((seat) => seat.score)).toEqual([19, 12]);
});

test('a team adds up its scores and wins as one', () => {
  const teams = withMode(table({ me: '10', ann: '25', bob: '20', cat: '' }), 'teams');
  expect(verdict(teams)).toEqual(['win', 'me', 'bob']);
  expect(verdict(withWinnerToggled(teams, 3))).toEqual(['draw', 'me', 'ann', 'bob', 'cat']);
});

test('a crown given by hand stays with the whole team when seats change sides or join', () => {
  const four = table({ me: '', ann: '', bob: '', cat: '' });
  const won = withWinnerToggled(withMode(four, 'teams'), 0);
  expect(verdict(withNextTeam(won, 2))).toEqual(['win', 'me']);
  expect(verdict(withNextTeam(won, 1))).toEqual(['win', 'me', 'ann', 'bob']);
  expect(verdict(withSeat(won, blankSeat('dan')))).toEqual(['win', 'me', 'bob', 'dan']);
  expect(verdict(withMode(withWinnerToggled(four, 2), 'teams'))).toEqual(['win', 'me', 'bob']);
});

test('going back to the scores is offered only when they would decide otherwise', () => {
  const tapped = withWinnerToggled(table({ me: '19', ann: '12' }), 1);
  const unscored = withWinnerToggled(table({ me: '', ann: '' }), 1);
  const tables = [tapped, withWinnerToggled(tapped, 1), unscored];
  expect(tables.map(overrulesScores)).toEqual([true, false, false]);
});

test('a table is ranked by its marked winners, then by score, with a blank last', () => {
  const ranked = (played) =>
    rankedSides(played.mode, played.scoring, tableResult(played).seats).map(({ members }) =>
      members.map((seat) => seat.playerId).join('+'),
    );
  const scores = { me: '', ann: '-3', bob: '20', cat: '7' };
  expect(ranked(table(scores))).toEqual(['bob', 'cat', 'ann', 'me']);
  expect(ranked(table(scores, { scoring: 'low' }))).toEqual(['ann', 'cat', 'bob', 'me']);
  expect(ranked(withWinnerToggled(table(scores), 0))).toEqual(['bob', 'me', 'cat', 'ann']);
  expect(ranked(withMode(table(scores), 'teams'))).toEqual(['me+bob', 'ann+cat']);
});

test('any sum reads as its total, with a point or a comma', async () => {
  const terms = fc.array(
    fc.integer({ min: -99999, max: 99999 }).map((it) => it / 100),
    { minLength: 1 },
  );
  await fc.assert(
    fc.property(terms, fc.constantFrom('.', ','), (numbers, mark) => {
      expect(parseScore(numbers.join('+').replaceAll('.', mark))).toBe(sumScores(numbers));
    }),
    { seed: 3 },
  );
});
