import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTextScale } from './enlarged';

interface Room {
  /** How many times text may grow here. */
  most: number;
  /** Large text leaves few letters to a line, so rows wrap and titles are not cut short. */
  cramped: boolean;
}

const rooms = {
  ample: { most: Infinity, cramped: false },
  cramped: { most: Infinity, cramped: true },
  bar: { most: 1.15, cramped: false },
};

/** The narrowest line, in points of ordinary text, on which neighbours stay side by side. */
const NARROWEST = 280;

const RoomContext = createContext<Room>(rooms.ample);

export function useTextRoom(): Room {
  return use(RoomContext);
}

/** Around the app and each sheet. It watches the window once for every text and row. */
export function TextRoom({ children }: { children: ReactNode }): ReactNode {
  const line = useWindowDimensions().width / useTextScale();
  return (
    <RoomContext value={line < NARROWEST ? rooms.cramped : rooms.ample}>{children}</RoomContext>
  );
}

/** Text in a bar that never scrolls away grows little, as in the phones' own bars. */
export function BarText({ children }: { children: ReactNode }): ReactNode {
  return <RoomContext value={rooms.bar}>{children}</RoomContext>;
}

/** What fills a cramped row asks for most of a line, which leaves room beside it for one icon. */
export const { crampedFill } = StyleSheet.create({
  crampedFill: { flexGrow: 1, flexShrink: 1, flexBasis: '78%' },
});
