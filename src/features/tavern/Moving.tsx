import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Box, Drawing } from '@/art/room/canvas';
import { Shapes } from '@/ui/shapes';
import { Flipbook } from '../creatures/Flipbook';
import { useIdleFrame } from '../creatures/idleClock';
import { placed } from './placed';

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
  return <Shapes paths={draw(frame)} width={box.width} height={box.height} pixel={pixel} />;
});

/** A small picture that moves over the still room. */
export function Moving({ frames, ...picture }: MovingProps): ReactNode {
  const shown = useIdleFrame((beat) => beat % frames);
  return (
    <View style={placed(picture.box, picture.pixel)}>
      <Flipbook shown={shown} page={(frame) => <Page {...picture} frame={frame} />} />
    </View>
  );
}
