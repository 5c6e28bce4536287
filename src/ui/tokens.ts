import type { PlayerColour } from '@/domain/players/player';

export const colours = {
  ground: '#1b1226',
  sunken: '#130c1c',
  panel: '#291b37',
  raised: '#3d2a54',
  raisedLight: '#57407a',
  line: '#443058',
  /** The edge of a field: 3:1 against the ground. */
  lineStrong: '#7a6494',
  outline: '#0d0813',
  scrim: 'rgba(10, 6, 16, 0.78)',
  timberDark: '#2e1a1c',
  timber: '#452822',
  timberLight: '#7d4c31',
  amberDeep: '#c56a2a',
  amber: '#f9b35c',
  amberLight: '#ffe2a8',
  onAmber: '#2b1420',
  text: '#f7e9cf',
  muted: '#c3b1cc',
  hint: '#93829f',
  good: '#9ae66e',
  danger: '#ffa3a3',
  dangerDeep: '#5c1a38',
  info: '#8fd8f5',
} as const;

export type Colour = keyof typeof colours;

/** Each keeps a contrast of 4.5 with `onAmber`. */
export const playerInks: Record<PlayerColour, string> = {
  amber: '#f9b35c',
  coral: '#f57f8f',
  sky: '#52c8ee',
  lime: '#9ae66e',
  violet: '#c39af0',
  teal: '#4fcfb4',
  pink: '#ffb8d9',
  orange: '#ef8f45',
  steel: '#a3afd6',
  cream: '#f5dcc0',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const sizes = {
  /** One pixel of the interface's pixel art. */
  pixel: 2,
  touch: 44,
  /** The widest that a column of content grows. */
  column: 680,
  /** From this window width the tabs stand at the side. */
  desk: 900,
  /** A lower window has no height to spare. */
  roomy: 680,
} as const;

export const fonts = { display: 'PressStart2P', label: 'TavernLabel' } as const;
