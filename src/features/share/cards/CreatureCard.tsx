import type { ReactNode } from 'react';
import { View } from 'react-native';
import { artOnShow } from '@/art/cosmetics/onShow';
import { growthOf, statNames } from '@/domain/creatures/growth';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import { getResident } from '@/journal/creatures/residents';
import { cosmeticsOnShow } from '@/journal/shop/shopQueries';
import { Inline } from '@/ui/layout';
import { CreatureSprite } from '../../creatures/CreatureSprite';
import { useRead } from '../../shell/useRead';
import { BlankCard, Card, Inked, plate, type CardProps } from '../Card';

/** A trading card. */
export function CreatureCard({ subject }: CardProps): ReactNode {
  const t = useT();
  const resident = useRead(getResident, subject as SpeciesId);
  const onShow = useRead(cosmeticsOnShow);
  if (!resident) return resident === null && <BlankCard />;
  const { speciesId } = resident;
  const { level, stage, stats, creatureClass } = growthOf(resident);
  return (
    <Card
      ground="B"
      mark="j"
      backdrop={<View style={[plate('B', 'y'), { flex: 1, borderWidth: 6 }]} />}
    >
      <Inline justify="space-between">
        <Inked variant="heading" ink="z">
          {t.species[speciesId].name}
        </Inked>
        <Inked variant="button" ink="w">
          {t.tavern.creature.level(level)}
        </Inked>
      </Inline>
      <View
        style={[plate('h', 'x'), { height: 216, alignItems: 'center', justifyContent: 'flex-end' }]}
      >
        <View
          style={[plate('g'), { position: 'absolute', left: 0, right: 0, bottom: 0, height: 36 }]}
        />
        <CreatureSprite
          still
          species={speciesId}
          stage={stage}
          scale={5}
          hat={artOnShow(onShow ?? {})[speciesId]}
        />
      </View>
      <Inked variant="small" ink="j" numberOfLines={3}>
        <Inked variant="strong" ink="U" size={14}>
          {t.tavern.classes[creatureClass]}.{' '}
        </Inked>
        {t.species[speciesId].story}
      </Inked>
      <Inline wrap gap="none">
        {statNames.map((stat) => (
          <Inline key={stat} justify="space-between" style={{ width: '50%', paddingHorizontal: 8 }}>
            <Inked variant="small" ink="i">
              {t.tavern.stats[stat]}
            </Inked>
            <Inked variant="strong" ink="z">
              {stats[stat]}
            </Inked>
          </Inline>
        ))}
      </Inline>
    </Card>
  );
}
