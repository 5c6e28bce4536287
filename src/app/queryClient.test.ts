import { notifyManager, QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './queryClient';

const settled = () => new Promise((resolve) => setTimeout(resolve));

function screen() {
  const client = createQueryClient();
  const told = [];
  function ask(name, readsJournal = true) {
    const answer = Promise.withResolvers();
    new QueryObserver(client, {
      queryKey: [name],
      queryFn: () => answer.promise,
      meta: { readsJournal },
      gcTime: Infinity,
    }).subscribe(notifyManager.batchCalls(({ data }) => data && told.push(data)));
    return answer;
  }
  return { client, told, ask };
}

test("the journal's answers come together, and none waits for the network", async () => {
  const { told, ask } = screen();
  const [games, players] = [ask('games'), ask('players')];
  ask('weather', false);
  games.resolve('games');
  await settled();
  expect(told).toEqual([]);
  players.resolve('players');
  await settled();
  expect(told).toEqual(['games', 'players']);
});

test.each([
  ['fails', (_, answer) => answer.reject(new Error('No disk'))],
  ['is cancelled', (client) => client.cancelQueries({ queryKey: ['players'] })],
  ['is dropped', (client) => client.removeQueries({ queryKey: ['players'] })],
])('a read that %s holds no other back', async (_, end) => {
  const { client, told, ask } = screen();
  const players = ask('players');
  ask('games').resolve('games');
  await settled();
  await end(client, players);
  await settled();
  expect(told).toEqual(['games']);
});
