import { MINUTE } from '@/domain/time/clock';
import * as en from './en';
import * as ru from './ru';

test('Russian has three plural forms', () => {
  expect([1, 2, 5, 11, 21, 104].map(ru.common.sessions)).toEqual([
    '1 сессия',
    '2 сессии',
    '5 сессий',
    '11 сессий',
    '21 сессия',
    '104 сессии',
  ]);
});

test('numbers follow the language', () => {
  expect([
    en.format.number(-12345.678, 1),
    ru.format.number(12345.5, 1),
    ru.format.score(64.5),
  ]).toEqual(['-12,345.7', '12\u00a0345,5', '64,5']);
});

test('lengths are written in hours and minutes', () => {
  expect([0, 59.6, 120, 125].map((minutes) => en.format.duration(minutes * MINUTE))).toEqual([
    '0 min',
    '1 h',
    '2 h',
    '2 h 5 min',
  ]);
  expect(en.format.stopwatch(125.15 * MINUTE)).toBe('2:05:09');
});

test('a day is named by how far back it is', () => {
  const days = ['2026-05-10', '2026-05-09', '2026-05-01', '2025-05-01'];
  expect(days.map((day) => ru.format.day(day, '2026-05-10'))).toEqual([
    'Сегодня',
    'Вчера',
    '1 мая',
    '1 мая 2025',
  ]);
});
