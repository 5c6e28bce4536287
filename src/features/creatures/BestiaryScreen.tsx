import { memo, type ReactNode } from 'react';
import { levelOf } from '@/domain/creatures/food';
import { stageOf } from '@/domain/creatures/growth';
import { speciesIds, type SpeciesId } from '@/domain/creatures/speciesIds';
import { unitOf } from '@/domain/measures/measure';
import { useT } from '@/i18n/useT';
import { approaches, type Approach } from '@/journal/creatures/arrivals';
import { listResidents, type Resident } from '@/journal/creatures/residents';
import { Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { Tiles } from '@/ui/Tiles';
import { space } from '@/ui/tokens';
import { useFirstDrawing } from '@/ui/useFirstDrawing';
import { PendingScreen, Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';
import { CreatureSprite, Silhouette } from './CreatureSprite';
import { Plinth } from './Plinth';

const FIRST_CELLS = 10;

const Cell = memo(function Cell({
  id,
  resident,
  approach,
}: {
  id: SpeciesId;
  resident?: Resident;
  approach?: Approach;
}): ReactNode {
  const t = useT();
  const go = useGo();
  const { name, hint } = t.species[id];
  const progress = approach
    ? t.progress.approach(approach.progress, approach.target, unitOf(approach.measure))
    : ' ';
  return (
    <Tap
      testID="creature-cell"
      label={null}
      onPress={() => go.to('creature', { id })}
      style={{ justifyContent: 'flex-start', paddingBottom: space.s }}
    >
      <Plinth>
        {resident ? (
          <CreatureSprite still species={id} stage={stageOf(resident.xp)} scale={3} />
        ) : (
          <Silhouette species={id} scale={3} />
        )}
      </Plinth>
      {resident ? (
        <Stack gap="none">
          <Text variant="strong" align="center">
            {name}
          </Text>
          <Text variant="label" colour="amberLight" align="center">
            {t.tavern.creature.level(levelOf(resident.xp))}
          </Text>
        </Stack>
      ) : (
        <Stack gap="xs">
          <Stack aria-hidden>
            <ProgressBar
              label={progress}
              value={approach?.progress ?? 0}
              max={approach?.target ?? 1}
            />
          </Stack>
          <Text variant="label" colour="amberLight" align="center">
            {progress}
          </Text>
          <Text variant="small" colour="muted" align="center">
            {hint}
          </Text>
        </Stack>
      )}
    </Tap>
  );
});

export function BestiaryScreen(): ReactNode {
  const t = useT();
  const residents = useRead(listResidents);
  const coming = useRead(approaches);
  const drawn = useFirstDrawing() ? FIRST_CELLS : speciesIds.length;
  if (!residents) return <PendingScreen title={t.shell.more.bestiary} record={residents} />;
  const here = residents.map(({ speciesId }) => speciesId);
  return (
    <Screen title={t.shell.more.bestiary}>
      <Text colour="muted" align="center">
        {t.tavern.bestiary.count(here.length, speciesIds.length)}
      </Text>
      <Tiles least={140}>
        {[...here, ...speciesIds.filter((id) => !here.includes(id))]
          .slice(0, drawn)
          .map((id, index) => (
            <Cell key={id} id={id} resident={residents[index]} approach={coming?.[id]} />
          ))}
      </Tiles>
    </Screen>
  );
}
