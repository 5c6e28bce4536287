import type { Inks } from '../pixels';

/** Darker and duller than the shared palette, so that the residents stand out from their room. */
export const roomInks: Inks = {
  // Timber, dark to light
  A: '#22131e',
  C: '#392028',
  D: '#542e2c',
  F: '#734230',
  G: '#955c38',
  H: '#ba8048',
  // Hearth stone
  I: '#2e2439',
  J: '#4b3f55',
  L: '#62546a',
  M: '#7a6a7c',
  N: '#998792',
  // Flagstones: joint, three faces, lit edge
  O: '#353052',
  P: '#423d63',
  Q: '#47426a',
  R: '#3f3a5e',
  S: '#514c77',
  // Plaster
  W: '#84584c',
  X: '#916552',
  Y: '#684142',
  // Red cloth and green baize
  Z: '#84283f',
  l: '#27665a',
};

/** See-through colours, laid over one another to make bands of light and shade. */
export const washes = {
  firelight: '#ff7a2e17',
  candlelight: '#ffc0501c',
  dusk: '#120a2426',
  shadow: '#140c2459',
} as const;
