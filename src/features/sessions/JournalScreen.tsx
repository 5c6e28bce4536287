import { useState, type ReactNode } from 'react';
import { dayParts } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { listSessions } from '@/journal/sessions/listSessions';
import type { SessionFilter } from '@/journal/sessions/sessionFilter';
import { Button, IconButton } from '@/ui/Button';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/List';
import { Section } from '@/ui/Section';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import type { ScreenProps } from '../shell/routes';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { usePages } from '../shell/useRead';
import { JournalFilters } from './JournalFilters';
import { SessionRow } from './SessionRow';

export function JournalScreen({ route }: ScreenProps<'journal'>): ReactNode {
  const t = useT();
  const go = useGo();
  const [filter, setFilter] = useState<SessionFilter>(route.params ?? {});
  const pages = usePages(listSessions, filter);
  const filtered = Object.values(filter).some(Boolean);
  // Once touched the filters stay, or clearing a vain search would take its field away for a moment.
  const blank = pages.items?.length === 0 && Object.keys(filter).length === 0;
  const log = (): void => go.to('log', filter.game ? { game: filter.game } : undefined);
  const empty = filtered ? (
    <EmptyState emblem="journal" title={t.common.nothingFound} text={t.sessions.noMatch}>
      <Button label={t.sessions.showAll} onPress={() => setFilter({ search: '' })} />
    </EmptyState>
  ) : (
    <EmptyState emblem="journal" {...t.sessions.empty}>
      <Button look="primary" icon="play" label={t.play.start} onPress={() => go.to('play')} />
    </EmptyState>
  );
  return (
    <Screen
      layout="list"
      title={t.shell.more.journal}
      actions={<IconButton icon="plus" label={t.play.logPast} onPress={log} />}
    >
      <List
        pages={pages}
        keyExtractor={(session) => session.id}
        header={!blank && <JournalFilters filter={filter} onChange={setFilter} />}
        empty={empty}
        row={(session, index) => {
          const { year, month } = dayParts(session.day);
          const opensMonth = pages.items?.[index - 1]?.day.slice(0, 7) !== session.day.slice(0, 7);
          return (
            <Stack gap="xs" style={opensMonth && { paddingTop: space.m }}>
              {opensMonth && <Section title={`${t.format.month(month)} ${year}`} />}
              <SessionRow session={session} withinGame={session.game.id === filter.game} />
            </Stack>
          );
        }}
      />
    </Screen>
  );
}
