import { readFile } from './readFile';

const HEAD = 'Name;Time Played;Completion Status;Id\n';

test.each([
  ['a total row', 'Ember Road;360000;Beaten;1\nTotal;360000;;\n'],
  ['a closing code fence', 'Ember Road;360000;Beaten;1\n```\n'],
  ['points between thousands', 'Ember Road;360.000;Beaten;1\n'],
])('a library with %s reads as a clean one does', (_, rows) => {
  const { games } = readFile('playnite.csv', Buffer.from(HEAD + rows)).reading;
  expect(games).toMatchObject([{ title: 'Ember Road', lifetimeMinutes: 6000 }]);
});
