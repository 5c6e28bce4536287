import type { ReactNode } from 'react';
import type { EmblemName } from '@/art/emblems';
import { timeOfDayAt } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import type { StoredSession } from '@/journal/sessions/storedSession';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToday } from '../shell/useJournal';
import { describeLength, describeStart, momentEmblem } from './describe';

/** When and where it was played, and how it went. */
export function SessionFacts({
  session,
  moments,
}: Pick<StoredSession, 'session' | 'moments'>): ReactNode {
  const t = useT();
  const { endedAt, endUtcOffset, outcome, mood, location, variant, expansions } = session;
  const end = endedAt === null ? '' : `–${t.format.time(timeOfDayAt(endedAt, endUtcOffset))}`;
  const lines = [
    describeStart(session, useToday(), t) + end,
    location,
    variant && `${t.sessions.variant}: ${variant}`,
    expansions?.length && `${t.sessions.expansions}: ${expansions.join(', ')}`,
  ].filter(Boolean);
  const marks: [EmblemName, string][] = moments.map((moment) => [
    momentEmblem(moment),
    moment.label ?? t.common.moments[moment.kind],
  ]);
  if (mood !== null) marks.unshift([`mood${mood}`, t.common.moods[mood]]);
  if (outcome !== 'none') marks.unshift([outcome, t.common.outcomes[outcome]]);
  return (
    <Panel>
      <Text variant="display" colour="amberLight">
        {describeLength(session.activeMs, t)}
      </Text>
      <Text colour="muted">{lines.join('\n')}</Text>
      {marks.length > 0 && (
        <Inline wrap gap="m">
          {marks.map(([emblem, label], index) => (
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
