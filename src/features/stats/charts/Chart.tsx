import type { EChartsCoreOption } from 'echarts/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useT } from '@/i18n/useT';
import { IconButton } from '@/ui/Button';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useColumnWidth } from '@/ui/useColumnWidth';
import { later } from '../../shell/later';
import type { Scroller } from '../../shell/Screen';

export const EChart = later(async () => (await import('./EChart')).EChart);

/** One bar, day or axis in words. */
export interface ChartLine {
  name: string;
  detail: string;
  open?: () => void;
}

export interface ChartProps {
  title: string;
  option: EChartsCoreOption;
  /** Asked for only when they are wanted, since a year has hundreds. */
  lines: () => ChartLine[];
  /** A tap on a bar or a day opens its line. */
  pickable?: boolean;
  height?: number;
  /** Past the screen's width it scrolls sideways. */
  minWidth?: number;
  /** How far along it, from 0 to 1, the part that is shown first ends. */
  shownUpTo?: number;
  children?: ReactNode;
}

/** A chart under its heading, with the same figures as a list one tap away. */
export function Chart({
  title,
  option,
  lines,
  pickable,
  height = 170,
  minWidth = 0,
  shownUpTo = 0,
  children,
}: ChartProps): ReactNode {
  const t = useT();
  const [room, measure] = useColumnWidth();
  const [listed, setListed] = useState(false);
  const open = ({ open: go }: ChartLine): void => {
    setListed(false);
    go?.();
  };
  const width = Math.max(room, minWidth);
  const scroller = useRef<Scroller>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, shownUpTo * width - room), animated: false });
  }, [shownUpTo, width, room]);
  const drawing = (
    <View accessible role="img" aria-label={title} testID="chart" style={{ width, height }}>
      <EChart
        option={option}
        width={width}
        height={height}
        onPick={pickable ? (index) => lines()[index]?.open?.() : undefined}
      />
    </View>
  );
  return (
    <Section
      title={title}
      action={
        <IconButton
          icon="note"
          colour="muted"
          label={t.stats.asText(title)}
          onPress={() => setListed(true)}
        />
      }
    >
      <View onLayout={measure}>
        {minWidth > room ? (
          <ScrollView ref={scroller} horizontal tabIndex={0}>
            {drawing}
          </ScrollView>
        ) : (
          drawing
        )}
      </View>
      {children}
      {listed && (
        <Sheet tall title={title} onClose={() => setListed(false)}>
          <List
            flush
            pages={{ items: lines() }}
            row={(line) => (
              <Row
                testID="chart-line"
                title={line.name}
                detail={line.detail}
                onPress={line.open && (() => open(line))}
              />
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}
