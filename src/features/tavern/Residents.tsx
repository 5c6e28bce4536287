import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPRITE_SIZE } from '@/art/creatures';
import type { Grid } from '@/art/pixels';
import { Canvas } from '@/art/room/canvas';
import { washes } from '@/art/room/inks';
import { boxAt, type RoomLayout } from '@/art/room/layout';
import { levelOf } from '@/domain/creatures/food';
import { stageOf } from '@/domain/creatures/growth';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import type { Resident } from '@/journal/creatures/residents';
import { Tap } from '@/ui/Tap';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { Painted, placed } from './Painted';
import { whereabouts } from './whereabouts';

const SQUARE = { width: SPRITE_SIZE, height: SPRITE_SIZE };
const SHADOW = { x: 4, y: SPRITE_SIZE - 4, width: 24, height: 6 };

const canvas = new Canvas();
canvas.oval(washes.shadow, 12, 3, 12, 3);
const shadow = canvas.drawing();

export interface ResidentsProps {
  residents: readonly Resident[];
  layout: RoomLayout;
  pixel: number;
  hats: Partial<Record<SpeciesId, Grid>>;
  onPress?: (species: SpeciesId) => void;
}

export function Residents({ residents, layout, pixel, hats, onPress }: ResidentsProps): ReactNode {
  const t = useT();
  return whereabouts(residents, layout).map(({ resident: { speciesId, xp, fireSeat }, foot }) => {
    const style = placed(boxAt(foot, SQUARE), pixel);
    const figure = (
      <>
        <View style={placed(SHADOW, pixel)}>
          <Painted drawing={shadow} width={SHADOW.width} height={SHADOW.height} pixel={pixel} />
        </View>
        <CreatureSprite
          species={speciesId}
          stage={stageOf(xp)}
          scale={pixel}
          hat={hats[speciesId]}
        />
      </>
    );
    return onPress ? (
      <Tap
        key={speciesId}
        testID="resident"
        label={t.tavern.resident(t.species[speciesId].name, levelOf(xp), fireSeat !== null)}
        onPress={() => onPress(speciesId)}
        style={style}
      >
        {figure}
      </Tap>
    ) : (
      <View key={speciesId} style={style}>
        {figure}
      </View>
    );
  });
}
