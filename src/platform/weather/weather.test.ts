import { once } from 'node:events';
import { createServer } from 'node:http';
import { testClock } from '@/testing/testClock';
import { weatherSources } from '.';
import { openMeteo } from './openMeteo';

const oslo = { name: 'Oslo', latitude: 59.91, longitude: 10.75 };
const report = { latitude: 59.9, current: { temperature_2m: 7.4, weather_code: 61, is_day: 0 } };

let asked, answer, address;
const standIn = createServer((request, response) => {
  asked.push(new URL(request.url, address));
  if (answer) response.writeHead(answer.status).end(answer.body);
});

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  address = `http://127.0.0.1:${standIn.address().port}/v1/forecast`;
});
beforeEach(() => {
  asked = [];
  answer = { status: 200, body: JSON.stringify(report) };
});
afterAll(() => standIn.close().closeAllConnections());

test('typical weather sends nothing', async () => {
  const weather = await weatherSources(testClock(), address).typical.getWeather(oslo);
  expect(weather).toMatchObject({ ...oslo, live: false, isDay: false });
  expect(asked).toEqual([]);
});

test('live weather sends only the coordinates', async () => {
  const weather = await weatherSources(testClock(), address).live.getWeather(oslo);
  expect(weather).toEqual({ ...oslo, temperature: 7.4, weatherCode: 61, isDay: false, live: true });
  expect(Object.fromEntries(asked[0].searchParams)).toEqual({
    latitude: '59.91',
    longitude: '10.75',
    current: 'temperature_2m,weather_code,is_day',
  });
});

test('an answer is kept for an hour, and for its own town only', async () => {
  const clock = testClock();
  const { live } = weatherSources(clock, address);
  await live.getWeather(oslo);
  clock.pass(59);
  await live.getWeather(oslo);
  expect(asked).toHaveLength(1);
  clock.pass(1);
  await live.getWeather(oslo);
  await live.getWeather({ name: 'Bergen', latitude: 60.39, longitude: 5.32 });
  expect(asked).toHaveLength(3);
});

test.each([
  [400, '{"error":true,"reason":"Latitude must be in range"}'],
  [429, ''],
  [200, '<html>Sign in to the hotel network</html>'],
  [200, '{"current":{"temperature_2m":null}}'],
])('a %i reply of %s gives typical weather until the service is back', async (status, body) => {
  const { live } = weatherSources(testClock(), address);
  const working = answer;
  answer = { status, body };
  expect(await live.getWeather(oslo)).toMatchObject({ name: 'Oslo', live: false });
  answer = working;
  expect(await live.getWeather(oslo)).toMatchObject({ live: true });
});

test('a service that never answers is given up on', async () => {
  answer = null;
  await expect(openMeteo(address, 30).getWeather(oslo)).rejects.toThrow(/timed out/);
});
