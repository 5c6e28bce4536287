import type { ReactNode } from 'react';
import type { EmblemName } from '@/art/emblems';
import type { Dictionary } from '@/i18n/dictionary';
import type { YearReview } from '@/journal/stats/yearReview';
import type { DatedGame } from '@/journal/stats/yearStats';
import { Avatar } from '@/ui/Avatar';
import { Bars } from '@/ui/Bars';
import { Figure, Figures } from '@/ui/Figure';
import { Emblem } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { colours } from '@/ui/tokens';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { GameCover } from '../games/GameCover';
import { momentEmblem } from '../sessions/describe';
import type { Go } from '../shell/useGo';
import { describeTally } from '../stats/view';

export interface YearPage {
  title: string;
  emblem: EmblemName;
  body: ReactNode;
}

const MOST_LISTED = 5;

export function monthBars(
  { months, activeMs }: YearReview,
  t: Dictionary,
): { label: string; value: number }[] {
  return months.map((month, at) => ({
    label: t.format.month(at + 1).charAt(0),
    value: activeMs > 0 ? month.activeMs : month.sessions,
  }));
}

/** A page that the year has nothing for is left out. */
export function yearPages(review: YearReview, t: Dictionary, go: Go): YearPage[] {
  const words = t.stats.year;
  const { games, firsts, finished, longest, mates, moments, arrivals } = review;
  const bars = monthBars(review, t);
  const best = bars.findIndex(({ value }) => value === Math.max(...bars.map((it) => it.value)));
  const page = (title: string, emblem: EmblemName, body: ReactNode): YearPage => ({
    title,
    emblem,
    body,
  });
  const gameRow = (game: Omit<DatedGame, 'day'>, detail: string, size = 48): ReactNode => (
    <Row
      key={game.id}
      title={game.title}
      detail={detail}
      lead={<GameCover game={game} size={size} />}
      onPress={() => go.to('game', { id: game.id })}
    />
  );
  const dated = (list: DatedGame[]): ReactNode => (
    <Stack gap="none">
      {list.slice(0, MOST_LISTED).map((game) => gameRow(game, t.format.day(game.day)))}
      {list.length > MOST_LISTED && (
        <Text colour="muted" align="center">
          {words.andMore(list.length - MOST_LISTED)}
        </Text>
      )}
    </Stack>
  );
  return [
    page(
      words.totals,
      'tavern',
      <Stack gap="xs">
        {review.activeMs > 0 && (
          <Figure
            label={t.stats.played}
            value={t.format.duration(review.activeMs)}
            colour="amber"
          />
        )}
        <Figures>
          <Figure label={t.stats.sessions} value={t.format.number(review.sessions)} />
          <Figure label={t.stats.games} value={t.format.number(games.plays.length)} />
        </Figures>
        <Figures>
          <Figure label={t.stats.playDays} value={t.format.number(review.playDays)} />
          {review.wins > 0 && (
            <Figure label={t.stats.outcomes.win} value={t.format.number(review.wins)} />
          )}
        </Figures>
      </Stack>,
    ),
    page(
      t.stats.topGames,
      'win',
      <Stack gap="none">
        {games.games.map((game, rank) =>
          gameRow(game, describeTally(game, t), rank === 0 ? 96 : 48),
        )}
      </Stack>,
    ),
    firsts.length > 0 && page(words.firsts(firsts.length), 'sunrise', dated(firsts)),
    finished.length > 0 && page(words.finished(finished.length), 'credits', dated(finished)),
    longest &&
      page(
        words.longest,
        'play',
        <Stack>
          <Figure
            label={t.format.day(longest.day)}
            value={t.format.duration(longest.activeMs ?? 0)}
            colour="amber"
            onPress={() => go.to('session', { id: longest.id })}
          />
          {gameRow(longest.game, t.common.kinds[longest.game.kind], 96)}
        </Stack>,
      ),
    page(
      words.bestMonth,
      'stats',
      <Stack gap="l">
        <Figure
          value={t.format.month(best + 1)}
          label={describeTally(review.months[best] ?? review, t)}
          colour="amber"
        />
        <Bars
          bars={bars}
          height={160}
          inks={{ bar: colours.amberDeep, best: colours.amber, label: colours.muted }}
        />
      </Stack>,
    ),
    mates.length > 0 &&
      page(
        t.stats.company,
        'players',
        <Stack gap="none">
          {mates.map((mate) => (
            <Row
              key={mate.id}
              title={mate.name}
              detail={describeTally(mate, t)}
              lead={<Avatar {...mate} size={48} />}
              onPress={() => go.to('player', { id: mate.id })}
            />
          ))}
        </Stack>,
      ),
    moments.length > 0 &&
      page(
        words.moments,
        'moment',
        <Stack gap="none">
          {moments.map(({ id, day, game, moment, photo }) => (
            <Row
              key={id}
              title={moment ? (moment.label ?? t.common.moments[moment.kind]) : t.common.moods[5]}
              detail={`${game.title} · ${t.format.day(day)}`}
              lead={<GameCover game={{ ...game, coverPath: photo ?? game.coverPath }} size={72} />}
              trail={<Emblem name={moment ? momentEmblem(moment) : 'mood5'} />}
              onPress={() => go.to('session', { id })}
            />
          ))}
        </Stack>,
      ),
    arrivals.length > 0 &&
      page(
        words.creatures,
        'bestiary',
        <Inline wrap justify="center">
          {arrivals.map((id) => (
            <CreatureSprite
              key={id}
              species={id}
              stage={1}
              scale={arrivals.length > 6 ? 2 : 3}
              label={t.species[id].name}
            />
          ))}
        </Inline>,
      ),
  ].filter((it): it is YearPage => Boolean(it));
}
