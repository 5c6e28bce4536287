import { useState, type ReactNode } from 'react';
import { badgeGrid } from '@/art/badges';
import { progressTo } from '@/domain/measures/measure';
import {
  allTrophies,
  ladderIds,
  ladders,
  shelves,
  tiers,
  type LadderId,
} from '@/domain/trophies/trophies';
import { useT } from '@/i18n/useT';
import { latestTrophies, openCabinet, type Cabinet } from '@/journal/trophies/trophies';
import { Choice, optionsOf } from '@/ui/Chip';
import { Inline, Panel, Stack } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { PendingScreen, Screen } from '../shell/Screen';
import { useRead } from '../shell/useRead';
import { LadderRow, nextRung, TrophyRow } from './TrophyRows';

const views = ['near', 'latest', ...shelves, 'secrets'] as const;
const NEAREST = 6;
const LATEST = 20;

function nearest(cabinet: Cabinet): LadderId[] {
  return ladderIds
    .flatMap((id) => {
      const next = nextRung(id, cabinet);
      return next ? [{ id, share: progressTo(next, cabinet.readings) / next.target }] : [];
    })
    .sort((a, b) => b.share - a.share)
    .slice(0, NEAREST)
    .map(({ id }) => id);
}

export function TrophiesScreen(): ReactNode {
  const t = useT();
  const words = t.progress.trophies;
  const cabinet = useRead(openCabinet);
  const [view, setView] = useState<(typeof views)[number]>('near');
  if (!cabinet) return <PendingScreen title={t.shell.more.trophies} record={cabinet} />;
  const won = allTrophies.filter(({ id }) => cabinet.earned[id]);
  const latest = latestTrophies(cabinet.earned).slice(0, LATEST);
  const hidden = allTrophies.filter(
    (trophy) => 'secret' in trophy && !cabinet.earned[trophy.id],
  ).length;
  const shown =
    view === 'near' ? nearest(cabinet) : ladderIds.filter((id) => ladders[id].shelf === view);
  return (
    <Screen title={t.shell.more.trophies}>
      <Panel look="timber">
        <Text variant="display" colour="amberLight" align="center" testID="trophy-count">
          {t.progress.outOf(won.length, allTrophies.length)}
        </Text>
        <Inline justify="space-around" gap="s" wrap>
          {tiers.map((tier) => (
            <Stack key={tier} align="center" gap="none">
              <PixelArt grid={badgeGrid(tier, 'trophy')} scale={2} />
              <Text variant="heading">{won.filter((trophy) => trophy.tier === tier).length}</Text>
              <Text variant="small" colour="muted">
                {words.tiers[tier]}
              </Text>
            </Stack>
          ))}
        </Inline>
      </Panel>
      <Choice
        bare
        scroll
        label={words.shelf}
        options={optionsOf(
          views.filter((it) => it !== 'latest' || won.length > 0),
          words.shelves,
        )}
        value={view}
        onChange={setView}
      />
      <Stack gap="none">
        {shown.map((id) => (
          <LadderRow key={id} ladder={id} cabinet={cabinet} />
        ))}
        {view === 'latest' &&
          latest.map((trophy) => <TrophyRow key={trophy.id} trophy={trophy} cabinet={cabinet} />)}
        {view === 'secrets' &&
          won.map(
            (trophy) =>
              'secret' in trophy && <TrophyRow key={trophy.id} trophy={trophy} cabinet={cabinet} />,
          )}
        {view === 'secrets' && hidden > 0 && (
          <EmptyState
            art={<PixelArt grid={badgeGrid('unearned', 'moment')} scale={4} />}
            title={words.hidden(hidden)}
          />
        )}
      </Stack>
    </Screen>
  );
}
