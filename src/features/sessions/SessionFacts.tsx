import type { ReactNode } from 'react';
import { timeOfDayAt } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import type { StoredSession } from '@/journal/sessions/storedSession';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToday } from '../shell/useJournal';
import { describeStart, sessionMarks } from './describe';

/** When and where it was played, and how it went. */
export function SessionFacts({
  session,
  moments,
}: Pick<StoredSession, 'session' | 'moments'>): ReactNode {
  const t = useT();
  const { activeMs, endedAt, endUtcOffset, location, variant, expansions } = session;
  const end = endedAt === null ? '' : `–${t.format.time(timeOfDayAt(endedAt, endUtcOffset))}`;
  const [headline, ...lines] = [
    activeMs !== null && t.format.duration(activeMs),
    describeStart(session, useToday(), t) + end,
    location,
    variant && `${t.sessions.variant}: ${variant}`,
    expansions?.length && `${t.sessions.expansions}: ${expansions.join(', ')}`,
  ].filter(Boolean);
  const marks = sessionMarks({ ...session, moments }, t);
  return (
    <Panel>
      <Text variant="display" colour="amberLight">
        {headline}
      </Text>
      {lines.length > 0 && <Text colour="muted">{lines.join('\n')}</Text>}
      {marks.length > 0 && (
        <Inline wrap gap="m">
          {marks.map(({ emblem, label }, index) => (
            <Inline key={index} style={{ maxWidth: '100%' }}>
              <Emblem name={emblem} />
              <Text variant="strong">{label}</Text>
            </Inline>
          ))}
        </Inline>
      )}
    </Panel>
  );
}
