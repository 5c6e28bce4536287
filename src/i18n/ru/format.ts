import { createFormat } from '../format';

export const format = createFormat({
  locale: 'ru',
  decimalMark: ',',
  thousandsMark: '\u00a0',
  hours: 'ч',
  minutes: 'мин',
  today: 'Сегодня',
  yesterday: 'Вчера',
  months: 'Январь Февраль Март Апрель Май Июнь Июль Август Сентябрь Октябрь Ноябрь Декабрь'.split(
    ' ',
  ),
  shortMonths: 'янв фев мар апр мая июн июл авг сен окт ноя дек'.split(' '),
  weekdays: 'Понедельник Вторник Среда Четверг Пятница Суббота Воскресенье'.split(' '),
  shortWeekdays: 'Пн Вт Ср Чт Пт Сб Вс'.split(' '),
});

/** The forms for 1, 2 and 5. A fraction takes the second. */
export function plural(count: number, one: string, few: string, many: string): string {
  return format.plural(count, { one, few, many, other: few });
}

/** `1 партия`, `2 партии`, `5 партий` */
export function counted(count: number, one: string, few: string, many: string): string {
  return `${format.number(count)} ${plural(count, one, few, many)}`;
}
