import { DAY } from '../time/clock';
import { isDaylight } from './globe';
import { outlookOf } from './sky';
import { searchTowns } from './towns';
import { typicalWeather } from './typical';

const town = (name) => searchTowns(name, 'en')[0].town;
const daysOf = (name, firstNoon, count) =>
  Array.from({ length: count }, (_, day) =>
    typicalWeather(town(name), Date.parse(firstNoon) + day * DAY),
  );

test.each([
  ['oslo', 'Oslo', 'Осло'],
  ['  МОСКВА ', 'Moscow', 'Москва'],
  ['орел', 'Orël', 'Орёл'],
  ['нью йорк', 'New York City', 'Нью-Йорк'],
  ['München', 'Munich', 'Мюнхен'],
  ['sao paulo', 'São Paulo', 'Сан-Паулу'],
  ['St. Petersburg', 'St. Petersburg', expect.any(String)],
  ['петербург', 'Saint Petersburg', 'Санкт-Петербург'],
  ['Paris, France', 'Paris', 'Париж'],
])('"%s" finds %s', (typed, name, russianName) => {
  expect(town(typed)).toMatchObject({ name, russianName });
});

test('namesakes are told apart by their region, in the language of the app', () => {
  const regions = (language) => searchTowns('London', language).map((found) => found.region);
  expect(regions('en').slice(0, 2)).toEqual(['United Kingdom', 'Canada']);
  expect(regions('ru')[0]).toBe('Великобритания');
});

test.each(['', 'x', '|', ';;', '59.91', 'Ankh-Morpork'])('"%s" finds nothing', (typed) => {
  expect(searchTowns(typed, 'en')).toEqual([]);
});

test('towns on one latitude keep their own winters', () => {
  const mean = (name) =>
    daysOf(name, '2026-01-01T09:00Z', 31).reduce((sum, day) => sum + day.temperature, 0) / 31;
  expect(mean('Bergen')).toBeGreaterThan(0);
  expect(mean('Yakutsk')).toBeLessThan(-30);
});

test('a year brings every sky, snow only in the cold and little rain to a desert', () => {
  const year = daysOf('Moscow', '2026-01-01T10:00Z', 365);
  expect(new Set(year.map((day) => outlookOf(day).sky)).size).toBe(6);
  const snowy = year.filter((day) => outlookOf(day).sky === 'snow');
  expect(Math.max(...snowy.map((day) => day.temperature))).toBeLessThanOrEqual(1);
  const wet = daysOf('Cairo', '2026-01-01T10:00Z', 365).filter((day) => day.weatherCode > 50);
  expect(wet.length).toBeLessThan(25);
});

test('the sky holds through a summer day', () => {
  const at = (time) => typicalWeather(town('Oslo'), Date.parse(`2026-07-03T${time}Z`));
  expect(at('13:00').weatherCode).toBe(at('15:00').weatherCode);
});

test.each([
  ['Sydney', '2026-06-21T02:00Z', true],
  ['Sydney', '2026-06-21T08:00Z', false],
  ['Los Angeles', '2026-06-22T02:30Z', true],
  ['Murmansk', '2026-06-21T22:00Z', true],
  ['Murmansk', '2026-12-21T10:00Z', false],
])('in %s at %s daylight is %s', (name, instant, light) => {
  expect(isDaylight(town(name), Date.parse(instant))).toBe(light);
});

test('an unknown place shows a clear night', () => {
  const weather = typicalWeather({ name: 'Point Nemo', latitude: -48.9, longitude: -123.4 }, 0);
  expect(weather).toBeNull();
  expect(outlookOf(weather)).toEqual({ sky: 'clear', isDay: false });
});

test.each([
  ['clear', [0, 1]],
  ['cloud', [2, 3]],
  ['fog', [45, 48]],
  ['rain', [51, 57, 61, 67, 80, 82]],
  ['snow', [71, 77, 85, 86]],
  ['storm', [95, 99]],
])('%s is drawn for the codes %j', (sky, codes) => {
  for (const weatherCode of codes) expect(outlookOf({ weatherCode }).sky).toBe(sky);
});
