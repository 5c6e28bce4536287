import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Box, Drawing } from '@/art/room/canvas';
import { DOORWAY, DOORWAY_FRAMES, drawDoorway } from '@/art/room/doorway';
import { drawSill, type Decor } from '@/art/room/furnishings';
import { drawFire, FIRE_FRAMES, fireBox } from '@/art/room/hearth';
import { boxAt, type RoomLayout } from '@/art/room/layout';
import { drawRoom } from '@/art/room/room';
import { drawView, VIEW_FRAMES } from '@/art/room/view';
import type { Outlook } from '@/domain/weather/sky';
import { Flipbook } from '../creatures/Flipbook';
import { useIdleFrame } from '../creatures/idleClock';
import { Painted, placed } from './Painted';

interface MovingProps {
  box: Box;
  pixel: number;
  frames: number;
  draw: (frame: number) => Drawing;
}

const Page = memo(function Page({
  box,
  pixel,
  draw,
  frame,
}: Omit<MovingProps, 'frames'> & { frame: number }): ReactNode {
  return <Painted drawing={draw(frame)} width={box.width} height={box.height} pixel={pixel} />;
});

/** A small picture that moves over the still room. */
function Moving({ frames, ...picture }: MovingProps): ReactNode {
  const shown = useIdleFrame((beat) => beat % frames);
  return (
    <View style={placed(picture.box, picture.pixel)}>
      <Flipbook shown={shown} page={(frame) => <Page {...picture} frame={frame} />} />
    </View>
  );
}

export interface RoomProps extends Outlook {
  layout: RoomLayout;
  pixel: number;
  decor: Decor;
  doorOpen: boolean;
}

/** The tavern without its residents. */
export const Room = memo(function Room({
  layout,
  pixel,
  decor,
  sky,
  isDay,
  doorOpen,
}: RoomProps): ReactNode {
  const still = useMemo(() => drawRoom(layout, decor), [layout, decor]);
  const { sill } = layout.places;
  const view = (frame: number): Drawing => drawView({ sky, isDay }, frame);
  return (
    <>
      <Painted drawing={still} width={layout.width} height={layout.height} pixel={pixel} />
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
        <Painted drawing={drawSill(decor)} width={sill.width} height={sill.height} pixel={pixel} />
      </View>
    </>
  );
});
