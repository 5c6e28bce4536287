import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPRITE_SIZE } from '@/art/creatures';
import type { Grid } from '@/art/pixels';
import { boxAt, type RoomLayout } from '@/art/room/layout';
import { levelOf } from '@/domain/creatures/food';
import { stageOf } from '@/domain/creatures/growth';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import type { Resident } from '@/journal/creatures/residents';
import { Tap } from '@/ui/Tap';
import { useFirstDrawing } from '@/ui/useFirstDrawing';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { placed } from './placed';
import { whereabouts } from './whereabouts';

const SQUARE = { width: SPRITE_SIZE, height: SPRITE_SIZE };

export interface ResidentsProps {
  residents: readonly Resident[];
  layout: RoomLayout;
  pixel: number;
  /** The rows of the room that show before it is scrolled. */
  inView: number;
  hats: Partial<Record<SpeciesId, Grid>>;
  onPress?: (species: SpeciesId) => void;
}

export const Residents = memo(function Residents({
  residents,
  layout,
  pixel,
  inView,
  hats,
  onPress,
}: ResidentsProps): ReactNode {
  const t = useT();
  const first = useFirstDrawing();
  const standing = whereabouts(residents, layout).filter(
    ({ foot }) => !first || foot.y - SPRITE_SIZE < inView,
  );
  return standing.map(({ resident: { speciesId, xp, fireSeat }, foot }) => {
    const style = placed(boxAt(foot, SQUARE), pixel);
    const sprite = (
      <CreatureSprite species={speciesId} stage={stageOf(xp)} scale={pixel} hat={hats[speciesId]} />
    );
    return onPress ? (
      <Tap
        key={speciesId}
        testID="resident"
        label={t.tavern.resident(t.species[speciesId].name, levelOf(xp), fireSeat !== null)}
        onPress={() => onPress(speciesId)}
        style={style}
      >
        {sprite}
      </Tap>
    ) : (
      <View key={speciesId} style={style}>
        {sprite}
      </View>
    );
  });
});
