import { render, screen } from '@testing-library/react-native';
import * as ru from '@/i18n/ru';
import { barOption, calendarOption, starOption } from './options';

// As on a phone, which is how the library chooses its renderer.
Object.defineProperty(globalThis, 'navigator', {
  value: { product: 'ReactNative' },
  configurable: true,
});
globalThis.self = globalThis;

const points = ['Пн', 'Вт', 'Ср', 'Чт', 'Пт', 'Сб'].map((label, at) => ({ label, value: at * 10 }));
const days = [{ day: '2026-03-17', value: 2 }];

test.each([
  ['bars', barOption(points, 'hours', ru), 'Сб'],
  ['a wall calendar', calendarOption({ from: '2026-03-01', to: '2026-03-31' }, days, ru), '17'],
  ['a year calendar', calendarOption({ from: '2026-01-01', to: '2026-12-31' }, days, ru), 'Дек'],
  ['the star', starOption(points), 'Чт'],
])('the phone renderer draws %s', async (_, option, text) => {
  const { EChart } = await import('./EChart');
  await render(<EChart option={option} width={360} height={240} onPick={() => undefined} />);
  await screen.findByTestId('component');
  const drawn = JSON.stringify(screen.toJSON());
  expect(drawn).toContain('RNSVGPath');
  expect(drawn).toContain(`"${text}"`);
});
