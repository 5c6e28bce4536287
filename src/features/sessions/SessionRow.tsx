import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '@/i18n/useT';
import type { SessionSummary } from '@/journal/sessions/listSessions';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { sizes, space } from '@/ui/tokens';
import { GameCover } from '../games/GameCover';
import { useGo } from '../shell/useGo';
import { useToday } from '../shell/useJournal';
import { describeStart, sessionMarks } from './describe';

export interface SessionRowProps {
  session: SessionSummary;
  /** Among one game's sessions, where its title and cover would only repeat. */
  withinGame?: boolean;
}

function Marks({ session }: SessionRowProps): ReactNode {
  const t = useT();
  const { leftOut, photoCount } = session;
  const marks = sessionMarks(session, t);
  if (marks.length === 0 && photoCount === 0 && !leftOut) return null;
  return (
    <Inline wrap gap="xs" justify="flex-end" style={[styles.side, styles.marks]}>
      {leftOut && <Icon name="eyeOff" colour="muted" scale={1.5} label={t.sessions.isLeftOut} />}
      {photoCount > 0 && (
        <Icon name="image" colour="muted" scale={1.5} label={t.common.photos(photoCount)} />
      )}
      {marks.reverse().map(({ emblem, label }, index) => (
        <Emblem key={index} name={emblem} scale={1.5} label={label} />
      ))}
    </Inline>
  );
}

/** The passage that a search found, or else how the note begins. */
function Words({ session: { excerpt, note } }: SessionRowProps): ReactNode {
  if (!excerpt && !note) return null;
  return (
    <Text variant="small" numberOfLines={excerpt ? 2 : 1}>
      {excerpt?.map(({ text, found }, index) =>
        found ? (
          <Text key={index} variant="small" colour="amber" style={styles.found}>
            {text}
          </Text>
        ) : (
          text
        ),
      ) ?? note}
    </Text>
  );
}

export const SessionRow = memo(function SessionRow({
  session,
  withinGame,
}: SessionRowProps): ReactNode {
  const t = useT();
  const go = useGo();
  const { id, game, activeMs, company, leftOut } = session;
  const when = describeStart(session, useToday(), t);
  const names = company.map((name) => name ?? t.common.guest).join(', ');
  const [title, detail, more] = withinGame ? [when, names] : [game.title, when, names];
  return (
    <Tap
      label={null}
      testID="session-row"
      onPress={() => go.to('session', { id })}
      style={styles.row}
    >
      {!withinGame && <GameCover game={game} size={48} />}
      <Stack fill gap="none">
        <Inline align="flex-start">
          <Text variant="strong" numberOfLines={2} fill>
            {title}
          </Text>
          {activeMs !== null && (
            <Text
              variant="button"
              colour={leftOut ? 'muted' : 'amberLight'}
              align="right"
              style={styles.side}
            >
              {t.format.duration(activeMs)}
            </Text>
          )}
        </Inline>
        <Inline>
          <Text variant="small" colour="muted" numberOfLines={withinGame ? 1 : undefined} fill>
            {detail}
          </Text>
          <Marks session={session} />
        </Inline>
        {Boolean(more) && (
          <Text variant="small" colour="muted" numberOfLines={1}>
            {more}
          </Text>
        )}
        <Words session={session} />
      </Stack>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m, paddingVertical: space.s },
  side: { maxWidth: '50%' },
  // They are taller than their line of text.
  marks: { marginVertical: -sizes.pixel },
  found: { fontWeight: '700' },
});
