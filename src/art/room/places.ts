/**
 * How a grid that is smaller than its place sits in it. It is always centred from side to side:
 * `top` hangs from the upper edge, `middle` is centred, `bottom` stands on the lower edge.
 */
export type Anchor = 'top' | 'middle' | 'bottom';

/** Where the shop's cosmetics go, with the largest grid that each place takes. */
export const places = {
  wallLeft: { width: 24, height: 24, anchor: 'middle' },
  wallRight: { width: 24, height: 24, anchor: 'middle' },
  ceiling: { width: 32, height: 20, anchor: 'top' },
  mantel: { width: 16, height: 14, anchor: 'bottom' },
  bar: { width: 16, height: 14, anchor: 'bottom' },
  sill: { width: 12, height: 12, anchor: 'bottom' },
  rug: { width: 64, height: 24, anchor: 'middle' },
  floorLeft: { width: 24, height: 32, anchor: 'bottom' },
  floorRight: { width: 24, height: 32, anchor: 'bottom' },
} as const satisfies Record<string, { width: number; height: number; anchor: Anchor }>;

export type Place = keyof typeof places;

/** The largest hat. Its bottom row rests on the top of a creature's head. */
export const HAT_SIZE = { width: 16, height: 12 } as const;
