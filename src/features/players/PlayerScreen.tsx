import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { findCompanion, hasRecord, sharedGames } from '@/journal/players/company';
import { Avatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { Figure, Figures } from '@/ui/Figure';
import { Inline, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { GameCover } from '../games/GameCover';
import { LatestSessions, latestSessions } from '../sessions/LatestSessions';
import { ShareButton } from '../share/ShareButton';
import type { ScreenProps } from '../shell/routes';
import { PendingScreen, Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { useRead, useReadAhead } from '../shell/useRead';
import { describeTally } from '../stats/view';
import { PlayerActions } from './PlayerActions';
import { PlayerSheet } from './PlayerSheet';

export function PlayerScreen({ route }: ScreenProps<'player'>): ReactNode {
  const { id } = route.params;
  const t = useT();
  const go = useGo();
  const player = useRead(findCompanion, id);
  const games = useRead(sharedGames, id) ?? [];
  useReadAhead(latestSessions, { player: id });
  const [editing, setEditing] = useState(false);
  if (!player) return <PendingScreen title={t.players.player} record={player} />;
  return (
    <Screen
      title={t.players.player}
      actions={
        <>
          <ShareButton card="rivalry" subject={id} />
          <IconButton icon="edit" label={t.players.edit} onPress={() => setEditing(true)} />
        </>
      }
    >
      <Inline wrap gap="m">
        <Avatar name={player.name} colour={player.colour} size={64} />
        <Text variant="title">{player.name}</Text>
      </Inline>
      {player.archived && <Notice text={t.players.archivedNote} />}
      <Stack gap="xs">
        <Figures>
          {player.activeMs > 0 && (
            <Figure label={t.players.together} value={t.format.duration(player.activeMs)} />
          )}
          <Figure
            label={t.players.sessionsTogether}
            value={t.format.number(player.sessions)}
            onPress={() => go.to('journal', { player: id })}
          />
          {hasRecord(player) && (
            <Figure
              label={t.players.record}
              value={t.players.recordOf(player.wins, player.losses, player.draws)}
            />
          )}
        </Figures>
        {hasRecord(player) && (
          <Text variant="small" colour="muted">
            {t.players.recordHint}
          </Text>
        )}
      </Stack>
      {games.length > 0 && (
        <Section title={t.players.sharedGames}>
          <Stack gap="none">
            {games.map((game) => (
              <Row
                key={game.id}
                title={game.title}
                detail={describeTally(game, t)}
                lead={<GameCover game={game} size={48} />}
                onPress={() => go.to('game', { id: game.id })}
              />
            ))}
          </Stack>
        </Section>
      )}
      <LatestSessions filter={{ player: id }} />
      <PlayerActions player={player} />
      {editing && <PlayerSheet player={player} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
