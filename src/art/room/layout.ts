import { scatter, type Box, type Point } from './canvas';
import { places, type Place } from './places';

export const MIN_ROOM_WIDTH = 160;
export const WALL_HEIGHT = 104;
export const HEARTH_HALF = 28;
export const BAY_WIDTH = 60;
export const GLASS = { width: 32, height: 32 } as const;

/** The door, the hearth and the bar spread out to this width. A wider room gains bays instead. */
const MAX_CORE_WIDTH = 224;
const SPOT_WIDTH = 37;
const SPOT_DEPTH = 35;

export type Furniture = 'boardTable' | 'cardTable' | 'arcade' | 'stores';

const footprints: Record<Furniture, { width: number; height: number }> = {
  boardTable: { width: 68, height: 30 },
  cardTable: { width: 58, height: 30 },
  arcade: { width: 26, height: 32 },
  stores: { width: 34, height: 28 },
};

/** Everything is in art pixels. A `Point` is where something stands: the middle of its foot. */
export interface RoomLayout {
  width: number;
  height: number;
  middle: number;
  wallTop: number;
  floorTop: number;
  core: { left: number; right: number };
  bays: { x: number; kind: 'games' | 'cellar' }[];
  door: Point;
  windows: [Box, ...Box[]];
  seats: [Point, Point, Point];
  places: Record<Place, Box>;
  furniture: (Point & { kind: Furniture })[];
  /** Where residents without a seat stand, in the order in which they are taken. */
  spots: Point[];
}

export interface RoomNeeds {
  width: number;
  /** The least height. The floor grows past it until every resident has a spot. */
  height: number;
  /** Rafters above the wall and bare floor at the bottom, for whatever lies over the scene. */
  headroom: number;
  legroom: number;
  residents: number;
}

export function boxAt(foot: Point, size: { width: number; height: number }): Box {
  const { width, height } = size;
  return { x: foot.x - (width >> 1), y: foot.y - height, width, height };
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** The part of a 32x32 sprite that others must keep out of. Ears and tails may overlap. */
export const BODY = { width: 28, height: 26 } as const;

export function layOutRoom(needs: RoomNeeds): RoomLayout {
  const wall = layOutWall(Math.max(needs.width, MIN_ROOM_WIDTH), needs.headroom);
  const { width, middle, floorTop } = wall;
  const spots: Point[] = [-33, 33].map((across) => ({ x: middle + across, y: floorTop + 80 }));
  const taken: Box[] = [
    ...spots.map((spot) => boxAt(spot, BODY)),
    { x: wall.core.left, y: floorTop, width: wall.core.right - wall.core.left, height: 38 },
    ...wall.seats.map((seat) => boxAt(seat, { width: 32, height: 32 })),
    wall.places.floorLeft,
    wall.places.floorRight,
  ];
  const columns = Math.floor(width / SPOT_WIDTH);
  const columnX = (column: number): number => Math.round(((column + 0.5) * width) / columns);
  const isFree = (box: Box): boolean =>
    box.x >= 0 && box.x + box.width <= width && !taken.some((other) => overlaps(box, other));

  const furniture: RoomLayout['furniture'] = [];
  const gaps = new Set<Point>();
  const lastVisible = needs.height - needs.legroom;

  for (let row = 0; ; row++) {
    const y = floorTop + 44 + row * SPOT_DEPTH;
    // Furniture may peep out from the legroom, where a resident could not be tapped.
    if (y > lastVisible + 14 && spots.length >= needs.residents) break;
    for (const { kind, column } of furnitureOfRow(row, columns)) {
      const foot = { x: columnX(column), y };
      const box = boxAt(foot, footprints[kind]);
      if (y > lastVisible + 14 && spots.length + columns >= needs.residents) continue;
      if (!isFree(box)) continue;
      furniture.push({ ...foot, kind });
      taken.push(box);
    }
    for (let column = 0; column < columns; column++) {
      const spot = {
        x: Math.max(18, Math.min(width - 18, columnX(column) + scatter(row, column, 7) - 3)),
        y: y + scatter(column, row, 7) - 3,
      };
      if (!isFree(boxAt(spot, BODY))) continue;
      spots.push(spot);
      if ((row + column) % 2) gaps.add(spot);
    }
  }
  const fromFire = ({ x, y }: Point): number => Math.hypot(x - middle, (y - floorTop) * 1.6);
  // Every other spot stays free until the screen is full, so that a few residents do not queue up.
  const turn = (spot: Point): number => (spot.y > lastVisible ? spot.y : Number(gaps.has(spot)));
  spots.sort((a, b) => turn(a) - turn(b) || fromFire(a) - fromFire(b));
  const lowest = Math.max(floorTop + 80, ...spots.slice(0, needs.residents).map((spot) => spot.y));
  const height = Math.max(needs.height, lowest + needs.legroom);
  return { ...wall, height, furniture, spots };
}

/** Tables take two columns and swap sides from one to the next, so that the floor is no grid. */
function furnitureOfRow(row: number, columns: number): { kind: Furniture; column: number }[] {
  const last = columns - 1;
  const wide = columns >= 8;
  if (wide && row === 1) {
    return [
      { kind: 'boardTable', column: 1 },
      { kind: 'cardTable', column: last - 1 },
    ];
  }
  if (row < 2 || (wide && row < 3)) return [];
  switch ((row - 2) % 6) {
    case 1:
      return [{ kind: 'boardTable', column: wide ? last - 2.5 : 0.5 }];
    case 2:
      return [{ kind: 'cardTable', column: wide ? 2.5 : last - 0.5 }];
    case 3:
      return [{ kind: 'arcade', column: 0 }];
    case 4:
      return [{ kind: 'stores', column: last }];
    default:
      return [];
  }
}

function layOutWall(
  width: number,
  wallTop: number,
): Omit<RoomLayout, 'height' | 'furniture' | 'spots'> {
  const middle = width >> 1;
  const floorTop = wallTop + WALL_HEIGHT;
  const half = Math.min(Math.ceil(width / 2), MAX_CORE_WIDTH / 2);
  const core = { left: middle - half, right: middle + half };
  const slack = half - MIN_ROOM_WIDTH / 2;
  const glassAt = (x: number): Box => boxAt({ x, y: wallTop + 41 }, GLASS);
  const at = (place: Place, x: number, y: number): Box => boxAt({ x, y }, places[place]);

  const bays: RoomLayout['bays'] = [];
  for (let step = 0; core.right + step * BAY_WIDTH + BAY_WIDTH / 2 < width; step++) {
    const reach = half + step * BAY_WIDTH + BAY_WIDTH / 2;
    bays.push({ x: middle - reach, kind: step % 2 ? 'cellar' : 'games' });
    bays.push({ x: middle + reach, kind: step % 2 ? 'games' : 'cellar' });
  }
  const windowX = core.left + 30 + (slack >> 1);
  const seatReach = 46 + (slack >> 3);
  const corner = half - 14 - (slack >> 2);
  return {
    width,
    middle,
    wallTop,
    floorTop,
    core,
    bays,
    door: { x: core.left + 19 + Math.round(slack / 3), y: floorTop },
    windows: [
      glassAt(windowX),
      ...bays.filter((b) => b.kind === 'cellar').map((b) => glassAt(b.x)),
    ],
    seats: [
      { x: middle - seatReach, y: floorTop + 45 },
      { x: middle, y: floorTop + 64 },
      { x: middle + seatReach, y: floorTop + 45 },
    ],
    places: {
      wallLeft: at('wallLeft', middle, wallTop + 36),
      wallRight: at('wallRight', core.right - 16 - (slack >> 2), wallTop + 43),
      ceiling: at('ceiling', middle + 39 + (slack >> 2), wallTop + 19),
      mantel: at('mantel', middle + 15, wallTop + 57),
      bar: at('bar', middle + HEARTH_HALF + 14, floorTop - 9),
      sill: at('sill', windowX + 12, wallTop + 44),
      rug: at('rug', middle, floorTop + 36),
      floorLeft: at('floorLeft', middle - corner, floorTop + 80),
      floorRight: at('floorRight', middle + corner, floorTop + 80),
    },
  };
}
