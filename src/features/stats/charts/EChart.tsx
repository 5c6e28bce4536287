import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { BarChart, HeatmapChart, RadarChart } from 'echarts/charts';
import { CalendarComponent, GridComponent, VisualMapContinuousComponent } from 'echarts/components';
import { init, use as register, type EChartsCoreOption, type EChartsType } from 'echarts/core';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

register([
  SVGRenderer,
  BarChart,
  HeatmapChart,
  RadarChart,
  GridComponent,
  CalendarComponent,
  VisualMapContinuousComponent,
]);

export interface EChartProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
  /** With the place of the bar or day in its series. */
  onPick?: (index: number) => void;
}

/** The only file that loads the chart library. */
export function EChart({ option, width, height, onPick }: EChartProps): ReactNode {
  const element = useRef(null);
  const chart = useRef<EChartsType>(null);
  const pick = useEffectEvent((index: number) => onPick?.(index));
  useEffect(() => {
    const drawn = init(element.current, null, { renderer: 'svg', width, height });
    drawn.on('click', ({ dataIndex }) => pick(dataIndex));
    chart.current = drawn;
    return () => drawn.dispose();
  }, [width, height]);
  useEffect(() => chart.current?.setOption(option, true), [option, width, height]);
  return <SvgChart ref={element} handleGesture={Boolean(onPick)} />;
}
