/** One letter a pixel, `.` for nothing. Every sprite, prop and icon draws from these colours. */
export const palette = {
  // Outlines
  k: '#2b1b2e',
  K: '#17101f',
  // Green
  '1': '#1d5450',
  '2': '#2a8a5c',
  '3': '#4fc162',
  '4': '#9ae66e',
  '5': '#e2fab0',
  // Orange and fire
  a: '#6e2f2c',
  b: '#b9552d',
  c: '#e8873a',
  d: '#f9b35c',
  // Cream and bone
  E: '#a87d78',
  e: '#d9a992',
  f: '#f5dcc0',
  w: '#fff8ea',
  // Wood and brown fur
  m: '#45242c',
  n: '#70392f',
  o: '#9c5a38',
  p: '#c4834a',
  l: '#e3b077',
  // Gold
  x: '#b06e24',
  y: '#eab03a',
  z: '#ffe680',
  // Red and pink
  q: '#5c1a38',
  r: '#b8304f',
  s: '#ec5f77',
  t: '#ffa3a3',
  S: '#ffd3cb',
  // Steel and stone
  g: '#353a5c',
  h: '#566090',
  i: '#8f9cc6',
  j: '#ccd6ee',
  // Grey fur
  G: '#4b4258',
  H: '#7d748a',
  I: '#b0a8b5',
  // Gamepad plastic, apart from the greys so that it alone can turn to gold
  Q: '#a6a9cc',
  P: '#e0e3f5',
  // Blue
  B: '#22346e',
  v: '#3570c4',
  u: '#52c8ee',
  U: '#b5f2f8',
  // Violet
  '6': '#3d2560',
  '7': '#6a3fa0',
  '8': '#a06ad8',
  '9': '#dab0f5',
  // Teal
  T: '#22868c',
  V: '#4fcfb4',
} as const;

export type Ink = keyof typeof palette;
