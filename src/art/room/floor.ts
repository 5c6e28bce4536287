import { scatter, type Canvas, type Point } from './canvas';
import { washes } from './inks';
import type { Furniture, RoomLayout } from './layout';
import { arcade, barrel, boardGame, candle, cards, crate, dice, mug, sack, stool } from './props';

const COURSE = 11;

export function drawFloor(canvas: Canvas, { width, height, floorTop, middle }: RoomLayout): void {
  canvas.rect('O', 0, floorTop, width, height - floorTop);
  const edges: [number, number, number][] = [];
  for (let y = floorTop, course = 0; y < height; y += COURSE, course++) {
    for (let x = (middle % 8) - 8 - scatter(course, 0, 14); x < width;) {
      const length = 15 + scatter(x, course, 3) * 5;
      const face = 'PPQR'.charAt(scatter(course, x, 4));
      canvas.rect(face, x + 1, y, length - 3, COURSE - 1);
      canvas.rect(face, x, y + 1, length - 1, COURSE - 3);
      edges.push([x, y, length]);
      x += length;
    }
  }
  canvas.layer();
  for (const [x, y, length] of edges) {
    canvas.rect('S', x + 1, y, length - 5 - scatter(x, y, 6), 1);
    const wear = scatter(y, x, 9);
    if (wear === 0) canvas.stamp(['..O', '.O.', 'OO.'], x + length - 7, y + 7);
    if (wear === 1) canvas.rect('S', x + 5, y + 5, 3, 1);
  }
  canvas.layer();
}

/** A faded carpet under each table, dull enough for a resident to stand on its edge. */
export function drawCarpets(canvas: Canvas, { furniture }: RoomLayout): void {
  for (const { x, y, kind } of furniture) {
    if (kind === 'boardTable') {
      canvas.rect('#2b4556', x - 36, y - 20, 72, 27);
      canvas.rect('#5d7078', x - 34, y - 18, 68, 23);
      canvas.rect('#335463', x - 33, y - 17, 66, 21);
      for (let across = -31; across < 31; across += 4)
        canvas.rect('#7d7f74', x + across, y + 1, 2, 1);
    }
    if (kind === 'cardTable') {
      ['#4a2446', '#7a4a58', '#5c2c50', '#6e3c58', '#542a4c'].forEach((ink, ring) => {
        canvas.oval(ink, x, y - 7, 35 - ring * 2, 16 - ring);
        canvas.layer();
      });
    }
  }
  canvas.layer();
}

/** The tops of the side and front walls, which close the floor in. */
export function drawOuterWalls(canvas: Canvas, { width, height, floorTop }: RoomLayout): void {
  const depth = height - floorTop;
  for (const [ink, size] of [
    [washes.shadow, 5],
    ['A', 3],
    ['D', 2],
  ] as const) {
    canvas.rect(ink, 0, floorTop, size, depth);
    canvas.rect(ink, width - size, floorTop, size, depth);
    canvas.rect(ink, 0, height - size - 3, width, size + 3);
  }
  canvas.rect('F', 2, height - 5, width - 4, 1);
  canvas.layer();
}

function drawBoardTable(canvas: Canvas, { x, y }: Point): void {
  canvas.rect('A', x - 22, y - 27, 44, 21);
  for (const leg of [x - 20, x + 15]) {
    canvas.rect('A', leg, y - 7, 5, 7);
    canvas.rect('D', leg + 1, y - 6, 3, 5);
  }
  canvas.rect('D', x - 21, y - 10, 42, 3);
  canvas.rect('G', x - 21, y - 26, 42, 16);
  for (const down of [21, 16]) canvas.rect('F', x - 21, y - down, 42, 1);
  canvas.rect('H', x - 21, y - 26, 42, 1);
  canvas.rect('H', x - 21, y - 11, 42, 1);
  canvas.layer();
  canvas.stand(boardGame, x - 2, y - 14);
  canvas.stand(dice, x + 15, y - 12);
  canvas.stand(mug, x + 15, y - 20);
  canvas.stand(candle, x - 17, y - 20);
  for (const across of [-29, 29]) canvas.stand(stool, x + across, y - 5);
}

function drawCardTable(canvas: Canvas, { x, y }: Point): void {
  canvas.rect('A', x - 3, y - 9, 6, 7);
  canvas.rect('A', x - 8, y - 3, 16, 3);
  canvas.rect('D', x - 2, y - 9, 4, 7);
  canvas.rect('D', x - 7, y - 2, 14, 1);
  canvas.layer();
  canvas.oval('A', x, y - 17, 18, 11);
  canvas.oval('D', x, y - 16, 17, 9);
  canvas.oval('H', x, y - 18, 17, 9);
  canvas.oval('1', x, y - 18, 15, 7);
  canvas.oval('l', x, y - 17, 14, 6);
  canvas.layer();
  canvas.stand(cards, x, y - 14);
  canvas.stand(candle, x + 1, y - 21);
  for (const across of [-24, 24]) canvas.stand(stool, x + across, y - 3);
}

function drawStores(canvas: Canvas, { x, y }: Point): void {
  canvas.stand(barrel, x - 8, y - 6);
  canvas.stand(crate, x + 9, y - 5);
  canvas.layer();
  canvas.stand(sack, x + 1, y);
  canvas.stand(candle, x - 8, y - 20);
}

function drawArcade(canvas: Canvas, { x, y }: Point): void {
  canvas.stand(arcade, x, y - 2);
}

const pieces: Record<Furniture, { draw: typeof drawStores; shadow: number }> = {
  arcade: { draw: drawArcade, shadow: 13 },
  boardTable: { draw: drawBoardTable, shadow: 35 },
  cardTable: { draw: drawCardTable, shadow: 30 },
  stores: { draw: drawStores, shadow: 19 },
};

const cushions = [
  ['s', 'r', 'q'],
  ['d', 'x', 'a'],
  ['V', 'T', '1'],
] as const;

/** A low padded stool, wide enough to show on both sides of whoever sits on it. */
function drawSeat(
  canvas: Canvas,
  { x, y }: Point,
  [light, cloth, dark]: readonly [string, string, string],
): void {
  for (const leg of [x - 11, x + 7]) canvas.rect('A', leg, y, 4, 6);
  canvas.oval('A', x, y - 3, 15, 8);
  canvas.oval('G', x, y - 1, 14, 5);
  canvas.oval(dark, x, y - 3, 14, 6);
  canvas.oval(light, x, y - 5, 13, 5);
  canvas.oval(cloth, x, y - 4, 13, 5);
  canvas.layer();
  for (const across of [-6, -1, 4])
    canvas.rect(dark, x + across, y - 5 + (Math.abs(across + 1) % 2), 2, 1);
}

export function drawFurniture(canvas: Canvas, { furniture, seats }: RoomLayout): void {
  for (const { x, y, kind } of furniture)
    canvas.oval(washes.shadow, x, y - 4, pieces[kind].shadow, 6);
  for (const { x, y } of seats) canvas.oval(washes.shadow, x, y + 4, 16, 4);
  canvas.layer();
  for (const piece of furniture) {
    pieces[piece.kind].draw(canvas, piece);
    canvas.layer();
  }
  seats.forEach((seat, index) => {
    drawSeat(canvas, seat, cushions[index] ?? cushions[0]);
    canvas.layer();
  });
}
