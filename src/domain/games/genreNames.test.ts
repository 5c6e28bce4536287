import { genresNamed } from './genreNames';

test.each([
  ['Action RPG', ['action', 'rpg']],
  ['computer role-playing game', ['rpg']],
  ['Пошаговая стратегия', ['strategy']],
  ['survival horror', ['horror']],
  ['Roguelike deckbuilder', ['roguelike', 'cards']],
  ['transport simulation game', ['simulation']],
  ['psychological thriller', []],
  ['interaction design', []],
])('%s', (name, families) => {
  expect(genresNamed(name)).toEqual(families);
});
