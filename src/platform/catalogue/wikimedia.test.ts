import { once } from 'node:events';
import { createServer } from 'node:http';
import { catalogueReply, jsonReply, solidPng } from '@/testing/madeUpCatalogue';
import { identify } from './identity';
import { identify as identifyInBrowser } from './identity.web';
import { wikimediaCatalogue } from './wikimedia';

let answer, asked, now, address;

const server = createServer((request, response) => {
  const url = new URL(request.url, address);
  asked.push({ url, headers: request.headers, ...Object.fromEntries(url.searchParams) });
  const reply = answer(url);
  if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  address = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  answer = catalogueReply;
  asked = [];
  now = 1_000_000;
});

function open(more = {}) {
  return wikimediaCatalogue({
    siteAddress: (host) => `${address}/${host}`,
    identity: identify('Diary/1'),
    now: () => now,
    deadlineMs: 60_000,
    ...more,
  });
}

const titles = (hits) => hits.map((hit) => hit.title);

test('three requests find games by prefix and by word, and drop the film', async () => {
  const hits = await open().search('Harbor', 'en');

  expect(hits).toMatchObject([
    {
      id: 'Q999001',
      title: 'Harbor Lights',
      kind: 'board',
      year: 2019,
      genres: ['strategy', 'cards'],
    },
    { title: 'Harbor Lights: Fog/Night', kind: 'video', year: 2022, platforms: ['PC', 'Switch'] },
    { title: 'Pocket Harbor', kind: 'phone', year: null, description: null },
  ]);
  expect(asked.map((ask) => ask.action).sort()).toEqual([
    'query',
    'wbgetentities',
    'wbsearchentities',
  ]);
  expect(asked.map((ask) => ask.headers['user-agent'])).toEqual(Array(3).fill('Diary/1'));
});

test('a browser names itself in the header that it may set, and asks across origins', async () => {
  await open({ identity: identifyInBrowser('Diary/1') }).search('Harbor', 'en');
  expect(asked[0]).toMatchObject({ origin: '*', headers: { 'api-user-agent': 'Diary/1' } });
});

test('neither a search nor an item is asked for twice', async () => {
  const catalogue = open();
  await catalogue.search('Harbor', 'en');
  asked = [];
  await catalogue.search('  harbor ', 'en');
  expect(asked).toEqual([]);
  expect(await catalogue.search('Harbor Lights', 'en')).toHaveLength(2);
  expect(asked.map((ask) => ask.action).sort()).toEqual(['query', 'wbsearchentities']);
});

test('a pick gets its maker in the interface language, and the cover of its article', async () => {
  const catalogue = open();
  const [hit] = await catalogue.search('Огни', 'ru');
  expect(hit).toMatchObject({ title: 'Огни гавани', description: 'настольная игра' });
  expect(asked.find((ask) => ask.search)).toMatchObject({ language: 'ru', uselang: 'ru' });

  const details = await catalogue.details(hit, 'ru');
  expect(details).toMatchObject({
    maker: 'Фонарная мастерская',
    coverUrl: `${address}/images/box.png`,
  });
  const cover = await catalogue.cover(details.coverUrl);
  expect(cover.extension).toBe('png');
  expect(solidPng(33, 44, 220).equals(cover.bytes)).toBe(true);
  expect(asked.at(-1).headers['user-agent']).toBe('Diary/1');
});

test('an article about the series is passed over, and a rare genre is known by its name', async () => {
  const catalogue = open();
  const [hit] = await catalogue.search('Harbor Lights: Fog', 'en');
  expect(await catalogue.details(hit, 'en')).toEqual({
    maker: 'Gull Studio',
    genres: ['rpg', 'action', 'simulation'],
    coverUrl: `${address}/images/Fog.png`,
  });
});

test('typed search syntax is sent as plain words', async () => {
  await open().search('-Harbor: "Lights" OR insource:/x/', 'en');
  const { srsearch } = asked.find((ask) => ask.srsearch);
  expect(srsearch.split(' haswbstatement:')[0].split(/ +/)).toEqual([
    'harbor',
    'lights',
    'or',
    'insource',
    '/x/',
  ]);
});

test('a hit whose item cannot be read is shown from its description, and asked for again', async () => {
  const sample = { id: 'Q999001', label: 'Harbor Lights', description: '2019 board game' };
  answer = () => jsonReply({ search: [sample] });
  const catalogue = open();
  const hits = await catalogue.search('Harbor', 'en');
  expect(hits).toMatchObject([{ title: 'Harbor Lights', kind: 'board', year: 2019 }]);
  expect(await catalogue.details(hits[0], 'en')).toEqual({
    maker: null,
    genres: [],
    coverUrl: null,
  });

  answer = catalogueReply;
  expect(await catalogue.search('Harbor', 'en')).toHaveLength(3);
});

test('a merged item is known by its new id', async () => {
  const merged = { id: 'Q999777', labels: { en: { value: 'Pocket Harbor' } } };
  answer = (url) =>
    url.searchParams.has('ids')
      ? jsonReply({ entities: { Q999004: merged } })
      : catalogueReply(url);
  expect(await open().search('Pocket', 'en')).toMatchObject([{ id: 'Q999777' }]);
});

test('nothing found is an answer, unless a part of the search failed', async () => {
  expect(await open().search('Zzz', 'en')).toEqual([]);
  answer = (url) => (url.searchParams.has('list') ? jsonReply({}, 500) : catalogueReply(url));
  await expect(open().search('Zzz', 'en')).rejects.toThrow('only in part');
});

test.each([
  ['a server error', jsonReply({}, 500)],
  ['an error with HTTP 200', jsonReply({ error: { code: 'maxlag' }, search: [] })],
  ['a page that is not JSON', { status: 200, headers: {}, body: '<html>Sign in to Wi-Fi' }],
  ['a reply of another shape', jsonReply({ search: [{ id: 7 }] })],
])('%s fails the search, with no retry', async (_, reply) => {
  answer = () => reply;
  await expect(open().search('Harbor', 'en')).rejects.toThrow();
  expect(asked.filter((ask) => ask.search === 'Harbor')).toHaveLength(1);
});

test.each([
  ['Retry-After', { status: 429, headers: { 'Retry-After': '30' }, body: 'Slow down' }, 30_000],
  ['a bare 503', { status: 503, headers: {}, body: '' }, 5000],
  ['"ratelimited"', jsonReply({ error: { code: 'ratelimited' } }), 5000],
])('after %s nothing is sent until the rest is over', async (_, reply, restMs) => {
  answer = (url) => (url.searchParams.get('search') === 'Limit' ? reply : catalogueReply(url));
  const catalogue = open();
  await expect(catalogue.search('Limit', 'en')).rejects.toThrow();
  now += restMs - 1;
  await expect(catalogue.search('Pocket', 'en')).rejects.toThrow('rest');
  now += 1;
  expect(titles(await catalogue.search('Pocket', 'en'))).toEqual(['Pocket Harbor']);
});

test('a silent server is given up on at the deadline, and a stale search at once', async () => {
  answer = () => null;
  await expect(open({ deadlineMs: 20 }).search('Harbor', 'en')).rejects.toMatchObject({
    name: 'TimeoutError',
  });

  const typing = new AbortController();
  answer = () => typing.abort();
  await expect(open().search('Harbor', 'en', typing.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('a cover that is not a picture is refused', async () => {
  answer = () => ({ status: 200, headers: { 'Content-Type': 'text/html' }, body: '<html>' });
  await expect(open().cover(`${address}/images/box.png`)).rejects.toThrow('not a picture');
});
