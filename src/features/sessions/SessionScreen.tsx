import type { ReactNode } from 'react';
import { hasOpponents } from '@/domain/sessions/result';
import { useT } from '@/i18n/useT';
import { findGame, type Game } from '@/journal/games/gameChoices';
import type { Reader } from '@/journal/journal';
import { listPlayers } from '@/journal/players/playerQueries';
import { deleteSession, restoreSession } from '@/journal/sessions/deleteSession';
import { placeInGame, type PlaceInGame } from '@/journal/sessions/placeInGame';
import { readSession, type StoredSession } from '@/journal/sessions/storedSession';
import { Button, IconButton } from '@/ui/Button';
import { Inline, Panel, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { GameCover } from '../games/GameCover';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useStartSession } from '../play/timerActions';
import { ShareButton } from '../share/ShareButton';
import type { ScreenProps } from '../shell/routes';
import { PendingScreen, Screen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useRead, useReadAhead } from '../shell/useRead';
import { SavedSheet } from '../tools/sheet/SavedSheet';
import { SessionFacts } from './SessionFacts';
import { SessionPager } from './SessionPager';
import { SessionTable } from './SessionTable';

async function sessionPage(
  reader: Reader,
  id: string,
): Promise<(StoredSession & { game: Game; place: PlaceInGame }) | null> {
  const [stored, place] = await Promise.all([readSession(reader, id), placeInGame(reader, id)]);
  const game = stored && (await findGame(reader, stored.session.gameId));
  return stored && game && place && { ...stored, game, place };
}

export function SessionScreen({ route }: ScreenProps<'session'>): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const start = useStartSession();
  const page = useRead(sessionPage, route.params.id);
  useReadAhead(listPlayers);
  if (!page) return <PendingScreen title={t.sessions.session} record={page} />;
  const { session, seats, moments, photos, game, place } = page;
  const { id } = session;
  const contest = hasOpponents(session.mode);
  const table = (
    <>
      <SessionTable session={session} seats={seats} />
      {session.scoreSheet && <SavedSheet sheet={session.scoreSheet} />}
    </>
  );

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
      <Stack gap="xs">
        <Row
          title={game.title}
          detail={t.common.kinds[game.kind]}
          lead={<GameCover game={game} size={72} />}
          onPress={() => go.to('game', { id: game.id })}
        />
        <SessionPager {...place} />
      </Stack>
      {session.leftOut && <Notice text={t.sessions.isLeftOut} />}
      <SessionFacts session={session} moments={moments} />
      <PhotoStrip photos={photos} />
      {/* A contest is opened for its result, and a campaign's evening for its story. */}
      {contest && table}
      {session.note !== null && (
        <Panel look="timber">
          <Text selectable>{session.note}</Text>
        </Panel>
      )}
      {!contest && table}
    </Screen>
  );
}
