import { createFormat } from '../format';

export const format = createFormat({
  locale: 'en',
  decimalMark: '.',
  thousandsMark: ',',
  hours: 'h',
  minutes: 'min',
  today: 'Today',
  yesterday: 'Yesterday',
  months:
    'January February March April May June July August September October November December'.split(
      ' ',
    ),
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  weekdays: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
  shortWeekdays: 'Mon Tue Wed Thu Fri Sat Sun'.split(' '),
});

export function plural(count: number, one: string, other = `${one}s`): string {
  return format.plural(count, { one, other });
}

/** `1 session`, `2 sessions` */
export function counted(count: number, one: string, other?: string): string {
  return `${format.number(count)} ${plural(count, one, other)}`;
}
