import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ME } from '@/domain/players/player';
import { rankedSides } from '@/domain/sessions/result';
import { useT } from '@/i18n/useT';
import { findGame } from '@/journal/games/gameChoices';
import { readSession } from '@/journal/sessions/storedSession';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { GameCover } from '../../games/GameCover';
import { usePlayers } from '../../players/usePlayers';
import { momentEmblem } from '../../sessions/describe';
import { useRead } from '../../shell/useRead';
import { BlankCard, Card, Inked, plate, type CardProps } from '../Card';

const MOST_SEATS = 4;

/** A page of the diary with a snapshot stuck in. */
export function SessionCard({ subject, showNote, hideNames }: CardProps): ReactNode {
  const t = useT();
  const { sitter } = usePlayers();
  const stored = useRead(readSession, subject);
  const game = useRead(findGame, stored?.session.gameId ?? '');
  if (!stored || !game) return stored === null && <BlankCard />;
  const { session, seats, moments, photos } = stored;
  const note = showNote && session.note;
  const sides = seats.length > 1 ? rankedSides(session.mode, session.scoring, seats) : [];
  const ranked = sides.flatMap(({ members }) => members);
  const size = ranked.length > 0 ? (note ? 96 : 144) : note ? 168 : 240;
  return (
    <Card ground="f" mark="n" backdrop={<View style={[plate('r'), { width: 10, flex: 1 }]} />}>
      <View style={[plate('w', 'e'), { alignSelf: 'center', padding: 6 }]}>
        <GameCover game={{ ...game, coverPath: photos[0]?.path ?? game.coverPath }} size={size} />
      </View>
      <Stack gap="none">
        <Inked variant="title" ink="k" align="center" numberOfLines={ranked.length > 2 ? 1 : 2}>
          {game.title}
        </Inked>
        <Inked variant="button" ink="a" align="center">
          {[t.format.day(session.day), session.activeMs && t.format.duration(session.activeMs)]
            .filter(Boolean)
            .join(' · ')}
        </Inked>
      </Stack>
      <Stack gap="none" style={{ paddingHorizontal: 20 }}>
        {ranked.slice(0, MOST_SEATS).map((seat) => (
          <Inline key={seats.indexOf(seat)}>
            <View style={{ width: 24 }}>
              {seat.winner && <Icon name="crown" colour="amberDeep" scale={1.5} />}
            </View>
            <Inked variant="strong" ink="m" fill numberOfLines={1}>
              {hideNames && seat.playerId !== ME
                ? t.stats.cards.player(seats.indexOf(seat) + 1)
                : sitter(seat).name}
            </Inked>
            <Inked variant="strong" ink="k">
              {seat.score === null ? '' : t.format.score(seat.score)}
            </Inked>
          </Inline>
        ))}
        {ranked.length > MOST_SEATS && (
          <Inked variant="small" ink="n" align="center">
            {t.stats.year.andMore(ranked.length - MOST_SEATS)}
          </Inked>
        )}
        {note && (
          <Inked
            variant="small"
            ink="n"
            align="center"
            numberOfLines={3}
            style={{ fontStyle: 'italic' }}
          >
            {note}
          </Inked>
        )}
      </Stack>
      <Inline justify="center">
        {session.outcome !== 'none' && <Emblem name={session.outcome} />}
        {session.outcome !== 'none' && (
          <Inked variant="heading" ink="a">
            {t.common.outcomes[session.outcome]}
          </Inked>
        )}
        {session.mood !== null && <Emblem name={`mood${session.mood}`} />}
        {moments.slice(0, 3).map((moment, at) => (
          <Emblem key={at} name={momentEmblem(moment)} />
        ))}
      </Inline>
    </Card>
  );
}
