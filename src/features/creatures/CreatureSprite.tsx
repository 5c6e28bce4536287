import { memo, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { creatureFrame, headTop, silhouette, SPRITE_SIZE } from '@/art/creatures';
import { gridSize, type Grid } from '@/art/pixels';
import type { Stage } from '@/domain/creatures/growth';
import { speciesIds, type SpeciesId } from '@/domain/creatures/speciesIds';
import { PixelArt } from '@/ui/PixelArt';
import { colours } from '@/ui/tokens';
import { Flipbook } from './Flipbook';
import { useIdleFrame } from './idleClock';

const IDLE_FRAMES = 4;
const BLINK = IDLE_FRAMES;

export interface CreatureSpriteProps {
  species: SpeciesId;
  stage: Stage;
  /** Points to a pixel. */
  scale: number;
  /** It may rise above the sprite's square. */
  hat?: Grid;
  /** For lists, where many moving sprites would distract. */
  still?: boolean;
  /** Without one it is decoration, and screen readers skip it. */
  label?: string;
}

/** Each species has its own phase and its own gap between blinks, so that no two move as one. */
function idleFrame(species: SpeciesId, beat: number): number {
  const phase = speciesIds.indexOf(species);
  const step = (beat + phase * 3) >> 1;
  return step % (IDLE_FRAMES * (3 + (phase % 3))) === IDLE_FRAMES ? BLINK : step % IDLE_FRAMES;
}

export const CreatureSprite = memo(function CreatureSprite({
  species,
  stage,
  scale,
  hat,
  still,
  label,
}: CreatureSpriteProps): ReactNode {
  const frame = useIdleFrame(still ? null : (beat) => idleFrame(species, beat));
  const cell = PixelRatio.roundToNearestPixel(scale);
  const head = headTop(species, stage, frame % IDLE_FRAMES);
  return (
    <View
      style={{ width: SPRITE_SIZE * cell, height: SPRITE_SIZE * cell }}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
    >
      <Flipbook
        shown={frame}
        page={(at) => (
          <PixelArt
            grid={creatureFrame(species, stage, at === BLINK ? 'blink' : at)}
            scale={cell}
          />
        )}
      />
      {hat && (
        <View
          style={{
            position: 'absolute',
            left: (head.x - (gridSize(hat).width >> 1)) * cell,
            top: (head.y - hat.length + 1) * cell,
          }}
        >
          <PixelArt grid={hat} scale={cell} />
        </View>
      )}
    </View>
  );
});

const shade = { k: colours.outline };

export function Silhouette({ species, scale }: { species: SpeciesId; scale: number }): ReactNode {
  return <PixelArt grid={silhouette(species)} scale={scale} inks={shade} />;
}
