import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { SessionSummary } from '@/journal/sessions/listSessions';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { GameCover } from '../games/GameCover';
import { useGo } from '../shell/useGo';
import { useToday } from '../shell/useJournal';
import { describeStart } from './describe';

export interface SessionRowProps {
  session: SessionSummary;
  /** On the game's own screen, where its title and cover would only repeat. */
  withinGame?: boolean;
}

export function SessionRow({ session, withinGame }: SessionRowProps): ReactNode {
  const t = useT();
  const go = useGo();
  const { game, activeMs, outcome, mood, note, company, photoCount, leftOut } = session;
  const when = describeStart(session, useToday(), t);
  const names = company.map((name) => name ?? t.common.guest).join(', ');
  const marks = (
    <Stack gap="xs" align="flex-end">
      {activeMs !== null && (
        <Text variant="button" colour={leftOut ? 'muted' : 'amberLight'}>
          {t.format.duration(activeMs)}
        </Text>
      )}
      <Inline gap="xs">
        {leftOut && <Icon name="eyeOff" colour="muted" scale={1.5} label={t.sessions.isLeftOut} />}
        {photoCount > 0 && (
          <Icon name="image" colour="muted" scale={1.5} label={t.common.photos(photoCount)} />
        )}
        {mood !== null && <Emblem name={`mood${mood}`} scale={1.5} label={t.common.moods[mood]} />}
        {outcome !== 'none' && (
          <Emblem name={outcome} scale={1.5} label={t.common.outcomes[outcome]} />
        )}
      </Inline>
    </Stack>
  );
  return (
    <Row
      testID="session-row"
      title={withinGame ? when : game.title}
      detail={withinGame ? null : when}
      lead={!withinGame && <GameCover game={game} size={48} />}
      trail={marks}
      onPress={() => go.to('session', { id: session.id })}
    >
      {[names, note].map(
        (line, index) =>
          Boolean(line) && (
            <Text
              key={index}
              variant="small"
              colour={index === 0 ? 'muted' : 'text'}
              numberOfLines={1}
            >
              {line}
            </Text>
          ),
      )}
    </Row>
  );
}
