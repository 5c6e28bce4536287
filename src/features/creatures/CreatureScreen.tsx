import type { ReactNode } from 'react';
import { speciesIds, type SpeciesId } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import { foodHistory, getResident, listResidents } from '@/journal/creatures/residents';
import { cosmeticsOnShow } from '@/journal/shop/shopQueries';
import { List } from '@/ui/List';
import { EmptyState } from '@/ui/states';
import { ShareButton } from '../share/ShareButton';
import type { ScreenProps } from '../shell/routes';
import { PendingScreen, Screen } from '../shell/Screen';
import { usePages, useRead, useReadAhead } from '../shell/useRead';
import { CreatureProfile } from './CreatureProfile';
import { Silhouette } from './CreatureSprite';
import { MealRow } from './MealRow';
import { Plinth } from './Plinth';

function Stranger({ species }: { species: SpeciesId }): ReactNode {
  const t = useT();
  return (
    <Screen title={t.tavern.bestiary.stranger}>
      <EmptyState
        art={
          <Plinth tall>
            <Silhouette species={species} scale={4} />
          </Plinth>
        }
        title={t.tavern.bestiary.notHere}
        text={t.species[species].hint}
      />
    </Screen>
  );
}

export function CreatureScreen({ route }: ScreenProps<'creature'>): ReactNode {
  const t = useT();
  const { id } = route.params;
  const resident = useRead(getResident, id);
  const meals = usePages(foodHistory, id);
  useReadAhead(listResidents);
  useReadAhead(cosmeticsOnShow);
  if (!speciesIds.includes(id))
    return <PendingScreen title={t.shell.more.bestiary} record={null} />;
  if (resident === undefined) return <PendingScreen title="" record={undefined} />;
  if (resident === null) return <Stranger species={id} />;
  return (
    <Screen
      title={t.species[id].name}
      layout="list"
      actions={<ShareButton card="creature" subject={id} />}
    >
      <List
        pages={meals}
        header={<CreatureProfile resident={resident} />}
        row={(meal) => <MealRow meal={meal} />}
        keyExtractor={(meal) => String(meal.id)}
        empty={<EmptyState {...t.tavern.meal.none} />}
      />
    </Screen>
  );
}
