import type { ReactNode } from 'react';
import { ME } from '@/domain/players/player';
import { hasOpponents, rankedSides, type Seat } from '@/domain/sessions/result';
import { useT } from '@/i18n/useT';
import type { StoredSession } from '@/journal/sessions/storedSession';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { Inline, Panel, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useSitters } from '../players/useSitters';
import { useGo } from '../shell/useGo';

function Result({ winner, score }: Pick<Seat, 'winner' | 'score'>): ReactNode {
  const t = useT();
  return (
    <Inline>
      {winner && <Icon name="crown" colour="amber" label={t.sessions.winner} />}
      {score !== null && <Text variant="heading">{t.format.score(score)}</Text>}
    </Inline>
  );
}

/** Who played: the winners first, and each team together. Nothing when there is only a bare name. */
export function SessionTable({
  session: { mode, scoring },
  seats,
}: Pick<StoredSession, 'session' | 'seats'>): ReactNode {
  const t = useT();
  const go = useGo();
  const sitters = useSitters(seats);
  if (seats.every(({ playerId, score, role }) => playerId === ME && score === null && !role))
    return null;

  const row = (seat: Seat, result: Pick<Seat, 'winner' | 'score'> = seat): ReactNode => {
    const { playerId: id, guestName, role } = seat;
    const index = seats.indexOf(seat);
    const who = sitters[index]!;
    return (
      <Row
        key={index}
        testID="seat"
        title={who.name}
        detail={[id === null && guestName && t.common.guest, role].filter(Boolean).join(' · ')}
        lead={<Avatar {...who} />}
        trail={<Result {...result} />}
        onPress={id === null || id === ME ? undefined : () => go.to('player', { id })}
      />
    );
  };
  // A team's score is often written against just one of its members.
  const teamRows = (members: Seat[]): ReactNode => {
    const summed = members.filter(({ score }) => score !== null).length > 1;
    return members.map((seat) => row(seat, { winner: false, score: summed ? seat.score : null }));
  };
  const lowWins = hasOpponents(mode) && scoring === 'low';
  return (
    <Section title={t.common.modes[mode]}>
      {lowWins && (
        <Text variant="small" colour="muted">
          {t.common.scorings.low}
        </Text>
      )}
      <Stack gap={mode === 'teams' ? 'xs' : 'none'}>
        {rankedSides(mode, scoring, seats).map(({ team, members, ...result }) =>
          team === null ? (
            members.map((seat) => row(seat))
          ) : (
            <Panel key={team} testID="team" look={result.winner ? 'lit' : 'panel'} gap="none">
              <Inline>
                <Text variant="button" colour="amberLight" fill>
                  {t.sessions.teamNumber(team)}
                </Text>
                <Result {...result} />
              </Inline>
              {teamRows(members)}
            </Panel>
          ),
        )}
      </Stack>
    </Section>
  );
}
