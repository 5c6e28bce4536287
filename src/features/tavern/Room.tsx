import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Drawing, Point } from '@/art/room/canvas';
import { DOORWAY, DOORWAY_FRAMES, drawDoorway } from '@/art/room/doorway';
import { drawSill, type Decor } from '@/art/room/furnishings';
import { drawFire, FIRE_FRAMES, fireBox } from '@/art/room/hearth';
import { boxAt, type RoomLayout } from '@/art/room/layout';
import { drawRoom } from '@/art/room/room';
import { drawView, VIEW_FRAMES } from '@/art/room/view';
import type { Outlook } from '@/domain/weather/sky';
import { Shapes } from '@/ui/shapes';
import { Moving } from './Moving';
import { placed } from './placed';

export interface RoomProps extends Outlook {
  layout: RoomLayout;
  pixel: number;
  decor: Decor;
  /** Where the residents stand. */
  feet: readonly Point[];
  doorOpen: boolean;
}

/** The tavern without its residents. */
export const Room = memo(function Room({
  layout,
  pixel,
  decor,
  feet,
  sky,
  isDay,
  doorOpen,
}: RoomProps): ReactNode {
  const still = useMemo(() => drawRoom(layout, decor, feet), [layout, decor, feet]);
  const { sill } = layout.places;
  const view = useCallback(
    (frame: number): Drawing => drawView({ sky, isDay }, frame),
    [sky, isDay],
  );
  return (
    <>
      <Shapes paths={still} width={layout.width} height={layout.height} pixel={pixel} />
      <Moving box={fireBox(layout)} pixel={pixel} frames={FIRE_FRAMES} draw={drawFire} />
      {layout.windows.map((glass) => (
        <Moving key={glass.x} box={glass} pixel={pixel} frames={VIEW_FRAMES} draw={view} />
      ))}
      {doorOpen && (
        <Moving
          box={boxAt(layout.door, DOORWAY)}
          pixel={pixel}
          frames={DOORWAY_FRAMES}
          draw={drawDoorway}
        />
      )}
      <View style={placed(sill, pixel)}>
        <Shapes paths={drawSill(decor)} width={sill.width} height={sill.height} pixel={pixel} />
      </View>
    </>
  );
});
