import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { colours, sizes } from './tokens';

export interface FrameInks {
  fill: string;
  edge: string;
  /** The top and bottom rows inside the edge, for a bevel. */
  light?: string;
  shade?: string;
}

/** How far a frame reaches outside its view. It keeps that much margin. */
export const FRAME = 2 * sizes.pixel;

/** Stepped pixel corners, built from hard shadows so that a frame is one view and needs no measuring. */
export function frame({ fill, edge, light = fill, shade = fill }: FrameInks): ViewStyle {
  // Android draws shadows from version 9 on.
  if (Platform.OS === 'android' && Platform.Version < 28)
    return { backgroundColor: fill, borderWidth: FRAME, borderColor: edge };
  const step = (x: number, y: number, colour: string, spread = 0): string =>
    `${x * sizes.pixel}px ${y * sizes.pixel}px 0px ${spread * sizes.pixel}px ${colour}`;
  const inside = [step(0, -1, light), step(0, 1, shade), step(-1, 0, fill), step(1, 0, fill)];
  const outside = [
    step(0, -2, edge),
    step(0, 2, edge),
    step(-2, 0, edge),
    step(2, 0, edge),
    step(0, 0, edge, 1),
  ];
  return { backgroundColor: fill, margin: FRAME, boxShadow: [...inside, ...outside].join(', ') };
}

export const frames = StyleSheet.create({
  panel: frame({ fill: colours.panel, edge: colours.line }),
  timber: frame({ fill: colours.timberDark, edge: colours.timberLight, shade: colours.outline }),
  lit: frame({ fill: colours.panel, edge: colours.amber }),
  raised: frame({
    fill: colours.raised,
    edge: colours.outline,
    light: colours.raisedLight,
    shade: colours.panel,
  }),
  amber: frame({
    fill: colours.amber,
    edge: colours.outline,
    light: colours.amberLight,
    shade: colours.amberDeep,
  }),
  danger: frame({ fill: colours.dangerDeep, edge: colours.outline }),
  well: frame({ fill: colours.sunken, edge: colours.lineStrong }),
  wellFocused: frame({ fill: colours.sunken, edge: colours.amber }),
  wellWrong: frame({ fill: colours.sunken, edge: colours.danger }),
});

export type FrameName = keyof typeof frames;
