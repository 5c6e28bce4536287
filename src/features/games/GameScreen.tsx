import { useEffect, useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { gamePage } from '@/journal/games/gamePage';
import { chronicle, type ChronicleEntry } from '@/journal/games/gameRecord';
import type { Page, Reader } from '@/journal/journal';
import { listSessions, type SessionSummary } from '@/journal/sessions/listSessions';
import { Button, IconButton } from '@/ui/Button';
import { Choice, optionsOf } from '@/ui/Chip';
import { Inline, Stack } from '@/ui/layout';
import { List } from '@/ui/List';
import { Section } from '@/ui/Section';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useStartSession } from '../play/timerActions';
import { describeStart } from '../sessions/describe';
import { SessionRow } from '../sessions/SessionRow';
import { useSettings } from '../settings/useSettings';
import type { ScreenProps } from '../shell/routes';
import { PendingScreen, Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { useJournal, useToday } from '../shell/useJournal';
import { usePages, useRead } from '../shell/useRead';
import { GameActions } from './GameActions';
import { GameSummary } from './GameSummary';
import { fetchCover } from './useCatalogue';

const views = ['sessions', 'chronicle'] as const;
type View = (typeof views)[number];

function history(
  reader: Reader,
  { game, view }: { game: string; view: View },
  page: Page,
): Promise<(SessionSummary | ChronicleEntry)[]> {
  return view === 'sessions' ? listSessions(reader, { game }, page) : chronicle(reader, game, page);
}

function Entry({ entry }: { entry: ChronicleEntry }): ReactNode {
  const t = useT();
  const go = useGo();
  return (
    <Tap
      label={null}
      testID="chronicle-entry"
      onPress={() => go.to('session', { id: entry.id })}
      style={{ gap: space.xs, paddingVertical: space.m }}
    >
      <Text variant="button" colour="amberLight">
        {describeStart(entry, useToday(), t)}
      </Text>
      <Text>{entry.note}</Text>
    </Tap>
  );
}

export function GameScreen({ route }: ScreenProps<'game'>): ReactNode {
  const { id } = route.params;
  const t = useT();
  const go = useGo();
  const journal = useJournal();
  const start = useStartSession();
  const page = useRead(gamePage, id);
  const game = page?.game;
  const [view, setView] = useState<View>('sessions');
  const pages = usePages(history, { game: id, view });
  const wantsCover =
    useSettings()[0]?.catalogueLookup && game?.coverPath === null && game.coverSource;
  useEffect(() => {
    if (wantsCover) void fetchCover(journal, id);
  }, [journal, id, wantsCover]);
  if (!page) return <PendingScreen title={t.games.game} record={page} />;
  return (
    <Screen
      layout="list"
      title={t.games.game}
      actions={<GameActions game={page.game} />}
      footer={
        <Inline gap="xs" align="stretch">
          <Button fill label={t.play.logPast} onPress={() => go.to('log', { game: id })} />
          <Button
            fill
            look="primary"
            label={t.play.startSession}
            onPress={() => start({ gameId: id })}
          />
        </Inline>
      }
    >
      <List
        pages={pages}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('game' in item ? 'session' : 'entry')}
        row={(item) =>
          'game' in item ? <SessionRow withinGame session={item} /> : <Entry entry={item} />
        }
        empty={
          <Text colour="muted" style={{ paddingVertical: space.m }}>
            {view === 'sessions' ? t.games.noSessions : t.games.noNotes}
          </Text>
        }
        header={
          <Stack gap="l">
            <GameSummary {...page} />
            <Section
              title={t.games.history}
              action={
                <IconButton
                  icon="search"
                  colour="amber"
                  label={t.games.searchHistory}
                  onPress={() => go.to('journal', { game: id })}
                />
              }
            >
              <Choice
                bare
                label={t.games.history}
                options={optionsOf<View>(views, t.games)}
                value={view}
                onChange={setView}
              />
            </Section>
          </Stack>
        }
      />
    </Screen>
  );
}
