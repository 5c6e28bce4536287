import type { EChartsCoreOption } from 'echarts/core';
import { addDays, daysBetween, type Day, type DayRange } from '@/domain/time/days';
import type { Dictionary } from '@/i18n/dictionary';
import type { Ranking } from '@/journal/stats/gameStats';
import { colours } from '@/ui/tokens';

export interface Point {
  label: string;
  value: number;
}

const text = { color: colours.muted, fontSize: 12 };
const still = { animation: false, textStyle: text };
const MOST_LABELS = 12;

export function barOption(points: readonly Point[], by: Ranking, t: Dictionary): EChartsCoreOption {
  const top = Math.max(...points.map(({ value }) => value));
  return {
    ...still,
    grid: { left: top >= 1000 ? 56 : 46, right: 4, top: 10, bottom: 24, outerBoundsMode: 'none' },
    xAxis: {
      type: 'category',
      data: points.map(({ label }) => label),
      axisLine: { lineStyle: { color: colours.timberLight, width: 2 } },
      axisLabel: { ...text, interval: points.length > MOST_LABELS ? 2 : 'auto' },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      minInterval: by === 'hours' ? 0.25 : 1,
      splitLine: { lineStyle: { color: colours.panel, width: 2 } },
      axisLabel: {
        ...text,
        formatter: (value: number) =>
          by === 'hours'
            ? `${t.format.number(value, 2)} ${t.stats.hourMark}`
            : t.format.number(value),
      },
    },
    series: [
      {
        type: 'bar',
        barMaxWidth: 36,
        barCategoryGap: '20%',
        emphasis: { disabled: true },
        data: points.map(({ value }) => ({
          value,
          itemStyle: { color: value === top ? colours.amber : colours.amberDeep },
        })),
      },
    ],
  };
}

const heats = [colours.timberLight, colours.amberDeep, colours.amber, colours.amberLight];

/** A month or less is drawn as a wall calendar. Anything longer runs sideways, a week to a column. */
export function isWallCalendar({ from, to }: DayRange): boolean {
  return daysBetween(from, to) < 31;
}

export function calendarOption(
  range: DayRange,
  days: readonly { day: Day; value: number }[],
  t: Dictionary,
): EChartsCoreOption {
  const wall = isWallCalendar(range);
  const top = Math.max(...days.map(({ value }) => value));
  const heat = (value: number): string | undefined =>
    heats[Math.max(0, Math.ceil((heats.length * value) / (top || 1)) - 1)];
  const edge = { borderColor: colours.ground, borderWidth: 3 };
  const cell = (day: Day, value: number, color: string | undefined, label: object): object => ({
    value: [day, value],
    itemStyle: { ...edge, color },
    label: { ...label, show: wall, formatter: String(Number(day.slice(8))) },
  });
  const quietDays = Array.from(
    { length: wall ? daysBetween(range.from, range.to) + 1 : 0 },
    (_, at) => addDays(range.from, at),
  ).filter((quiet) => !days.some(({ day }) => day === quiet));
  return {
    ...still,
    // ECharts asks for a scale even though each day has its own colour.
    visualMap: { show: false, min: 0, max: top || 1, inRange: { opacity: 1 } },
    calendar: {
      range: [range.from, range.to],
      orient: wall ? 'vertical' : 'horizontal',
      left: wall ? 2 : 30,
      right: 2,
      top: 24,
      bottom: 2,
      cellSize: 'auto',
      splitLine: { show: false },
      itemStyle: { ...edge, color: colours.panel },
      yearLabel: { show: false },
      monthLabel: {
        ...text,
        show: !wall,
        formatter:
          range.from.slice(0, 4) === range.to.slice(0, 4) ? '{nameMap}' : '{nameMap} {yyyy}',
        nameMap: Array.from({ length: 12 }, (_, at) => t.format.month(at + 1).slice(0, 3)),
      },
      dayLabel: {
        ...text,
        firstDay: 1,
        margin: 6,
        nameMap: [7, 1, 2, 3, 4, 5, 6].map((weekday) => t.format.weekday(weekday, 'short')),
      },
    },
    series: [
      {
        type: 'heatmap',
        coordinateSystem: 'calendar',
        emphasis: { disabled: true },
        // A tap is told by its place here, so the days with play come first.
        data: [
          ...days.map(({ day, value }) =>
            cell(day, value, heat(value), {
              fontWeight: 'bold',
              color: heat(value) === heats[0] ? colours.text : colours.outline,
            }),
          ),
          ...quietDays.map((day) => cell(day, 0, colours.panel, { color: colours.hint })),
        ],
      },
    ],
  };
}

export function starOption(points: readonly Point[]): EChartsCoreOption {
  const line = { lineStyle: { color: colours.line, width: 2 } };
  return {
    ...still,
    radar: {
      indicator: points.map(({ label }) => ({ name: label, min: 0, max: 100 })),
      clockwise: true,
      radius: '62%',
      splitNumber: 4,
      axisNameGap: 9,
      axisName: { ...text, color: colours.text },
      axisLine: line,
      splitLine: line,
      splitArea: { areaStyle: { color: [colours.panel, colours.sunken] } },
    },
    series: [
      {
        type: 'radar',
        symbol: 'rect',
        symbolSize: 8,
        emphasis: { disabled: true },
        itemStyle: { color: colours.amber },
        areaStyle: { color: colours.amber, opacity: 0.35 },
        data: [{ value: points.map(({ value }) => value) }],
      },
    ],
  };
}
