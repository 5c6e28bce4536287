import type { ReactNode } from 'react';
import { artOnShow } from '@/art/cosmetics/onShow';
import { XP_PER_LEVEL } from '@/domain/creatures/food';
import { growthOf, STAGE_LEVELS } from '@/domain/creatures/growth';
import { useT } from '@/i18n/useT';
import type { Resident } from '@/journal/creatures/residents';
import { cosmeticsOnShow } from '@/journal/shop/shopQueries';
import { Inline, Panel, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import { CreatureStats } from './CreatureStats';
import { FireSeatPanel } from './FireSeatPanel';
import { Fireside } from './Fireside';

function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Inline align="flex-start">
      <Text variant="small" colour="muted" style={{ minWidth: '38%' }}>
        {name}
      </Text>
      <Text variant="small" fill>
        {value}
      </Text>
    </Inline>
  );
}

export function CreatureProfile({
  resident,
}: {
  resident: Resident & { ripening: number };
}): ReactNode {
  const t = useT();
  const today = useToday();
  const words = t.tavern.creature;
  const { speciesId, ripening } = resident;
  const { name, story, activity } = t.species[speciesId];
  const { level, levelXp, stage, stats, creatureClass, favourite } = growthOf(resident);
  const hat = artOnShow(useRead(cosmeticsOnShow) ?? {})[speciesId];
  const nextLook = STAGE_LEVELS.find((at) => at > level);
  const flavours = { ...t.common.genres, ...t.tavern.kindsOfGame };
  return (
    <Stack gap="l">
      <Stack>
        <Fireside species={speciesId} stage={stage} hat={hat} label={name} />
        <Inline justify="space-between" wrap>
          <Text variant="heading" colour="amberLight">
            {words.level(level)}
          </Text>
          <Text variant="button" colour="muted" testID="creature-xp">
            {words.xp(levelXp, XP_PER_LEVEL)}
          </Text>
        </Inline>
        <ProgressBar label={words.toNextLevel} value={levelXp} max={XP_PER_LEVEL} colour="good" />
        <Text variant="small" colour="muted">
          {[ripening > 0 && words.ripening(ripening), nextLook && words.nextLook(nextLook)]
            .filter(Boolean)
            .join(' ')}
        </Text>
        <Text>{story}</Text>
      </Stack>
      <Panel>
        <Fact name={words.creatureClass} value={t.tavern.classes[creatureClass]} />
        <Fact name={words.favourite} value={favourite ? flavours[favourite] : words.noFavourite} />
        <Fact name={words.activity} value={activity} />
        <Fact name={words.arrived} value={t.format.day(resident.arrivedOn, today)} />
      </Panel>
      <FireSeatPanel resident={resident} />
      <Section title={words.stats}>
        <CreatureStats stats={stats} />
      </Section>
      <Section title={words.foodHistory} />
    </Stack>
  );
}
