import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { findGame } from '@/journal/games/gameChoices';
import { deleteSession, restoreSession } from '@/journal/sessions/deleteSession';
import { readSession } from '@/journal/sessions/storedSession';
import { Avatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Panel, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { GameCover } from '../games/GameCover';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useStartSession } from '../play/timerActions';
import { usePlayers } from '../players/usePlayers';
import { ShareButton } from '../share/ShareButton';
import type { ScreenProps } from '../shell/routes';
import { PendingScreen, Screen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';
import { SavedSheet } from '../tools/sheet/SavedSheet';
import { SessionFacts } from './SessionFacts';
import { seatDetail } from './describe';

export function SessionScreen({ route }: ScreenProps<'session'>): ReactNode {
  const { id } = route.params;
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const start = useStartSession();
  const { sitter } = usePlayers();
  const stored = useRead(readSession, id);
  const game = useRead(findGame, stored?.session.gameId ?? '');
  if (!stored || !game)
    return <PendingScreen title={t.sessions.session} record={stored === null ? null : undefined} />;
  const { session, seats, moments, photos } = stored;

  const remove = async (): Promise<void> => {
    const deleted = (await run(deleteSession, id))?.value;
    if (!deleted) return;
    go.back();
    toast({ text: t.sessions.deleted, undo: () => run(restoreSession, deleted) });
  };

  return (
    <Screen
      title={t.sessions.session}
      actions={
        <>
          <ShareButton card="session" subject={id} />
          <IconButton
            icon="edit"
            label={t.common.edit}
            onPress={() => go.to('editSession', { id })}
          />
          <IconButton icon="trash" label={t.common.delete} onPress={remove} />
        </>
      }
      footer={
        <Inline wrap gap="xs">
          <Button
            fill
            label={t.sessions.logAnother}
            onPress={() => go.to('log', { game: game.id, like: id })}
          />
          <Button
            fill
            look="primary"
            label={t.sessions.playAgain}
            onPress={() => start({ gameId: game.id, tableOf: id })}
          />
        </Inline>
      }
    >
      <Row
        title={game.title}
        detail={t.common.kinds[game.kind]}
        lead={<GameCover game={game} size={72} />}
        onPress={() => go.to('game', { id: game.id })}
      />
      {session.leftOut && <Notice text={t.sessions.isLeftOut} />}
      <SessionFacts session={session} moments={moments} />
      {(seats.length > 1 || seats.some((seat) => seat.score !== null || seat.role !== null)) && (
        <Section title={t.common.modes[session.mode]}>
          <Stack gap="none">
            {seats.map((seat, index) => {
              const who = sitter(seat);
              const result = (
                <Inline>
                  {seat.winner && <Icon name="crown" colour="amber" label={t.sessions.winner} />}
                  {seat.score !== null && (
                    <Text variant="heading">{t.format.score(seat.score)}</Text>
                  )}
                </Inline>
              );
              return (
                <Row
                  key={index}
                  testID="seat"
                  title={who.name}
                  detail={seatDetail(seat, t)}
                  lead={<Avatar {...who} />}
                  trail={result}
                />
              );
            })}
          </Stack>
        </Section>
      )}
      {session.scoreSheet && <SavedSheet sheet={session.scoreSheet} />}
      {session.note !== null && (
        <Panel look="timber">
          <Inline align="flex-start" gap="m">
            <Emblem name="journal" />
            <Text selectable fill>
              {session.note}
            </Text>
          </Inline>
        </Panel>
      )}
      <PhotoStrip photos={photos} />
    </Screen>
  );
}
