import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SPRITE_SIZE } from '@/art/creatures';
import { drawFire, FIRE_FRAMES, fireBox } from '@/art/room/hearth';
import { boxAt, layOutRoom } from '@/art/room/layout';
import { drawRoom } from '@/art/room/room';
import { frame } from '@/ui/frame';
import { Shapes } from '@/ui/shapes';
import { colours, sizes } from '@/ui/tokens';
import { Moving } from '../tavern/Moving';
import { placed } from '../tavern/placed';
import { CreatureSprite, type CreatureSpriteProps } from './CreatureSprite';

const SCALE = 4;
const HEIGHT = 60;

const room = layOutRoom({
  width: sizes.column / SCALE,
  height: 0,
  headroom: 0,
  legroom: 0,
  residents: 0,
});
const drawing = drawRoom(room, {});
const top = room.floorTop - 32;
const fire = { ...fireBox(room), y: fireBox(room).y - top };
const figure = boxAt(
  { x: room.middle - 21, y: HEIGHT - 3 },
  { width: SPRITE_SIZE, height: SPRITE_SIZE },
);

/** A close view of one creature in front of the hearth. */
export function Fireside(sprite: Omit<CreatureSpriteProps, 'scale'>): ReactNode {
  const pixel = PixelRatio.roundToNearestPixel(SCALE);
  return (
    <View style={styles.frame}>
      <View style={styles.crop}>
        <View>
          <Shapes paths={drawing} top={top} width={room.width} height={HEIGHT} pixel={pixel} />
          <Moving box={fire} pixel={pixel} frames={FIRE_FRAMES} draw={drawFire} />
          <View style={placed(figure, pixel)}>
            <CreatureSprite {...sprite} scale={pixel} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: frame({ fill: colours.outline, edge: colours.timberLight }),
  crop: { alignItems: 'center', overflow: 'hidden' },
});
