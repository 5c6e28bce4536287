import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { Reader } from '@/journal/journal';
import { listSessions, type SessionSummary } from '@/journal/sessions/listSessions';
import type { SessionFilter } from '@/journal/sessions/sessionFilter';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { useScreenFocus } from '../shell/screenFocus';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';
import { SessionRow } from './SessionRow';

export function latestSessions(reader: Reader, filter: SessionFilter): Promise<SessionSummary[]> {
  return listSessions(reader, filter, { offset: 0, limit: 3 });
}

/** The last few sessions that match, and the way to the rest. Nothing when there are none. */
export function LatestSessions({ filter }: { filter: SessionFilter }): ReactNode {
  const t = useT();
  const go = useGo();
  const sessions = useRead(latestSessions, filter);
  if (!useScreenFocus() || !sessions?.length) return null;
  return (
    <Section
      title={t.play.latest}
      action={
        <Button look="quiet" label={t.play.wholeJournal} onPress={() => go.to('journal', filter)} />
      }
    >
      <Stack gap="none">
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </Stack>
    </Section>
  );
}
