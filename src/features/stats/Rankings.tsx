import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tally } from '@/domain/stats/timeline';
import { useT } from '@/i18n/useT';
import { gameStats, hIndex, type Ranking } from '@/journal/stats/gameStats';
import { results, tableMates } from '@/journal/stats/tableStats';
import { moods } from '@/domain/sessions/session';
import { Avatar } from '@/ui/Avatar';
import { Figure, Figures } from '@/ui/Figure';
import { Emblem } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { GameCover } from '../games/GameCover';
import { useRead } from '../shell/useRead';
import { describeTally, valueOf, type StatsView } from './view';

interface Ranked extends Tally {
  id: string;
  name: string;
  lead?: ReactNode;
  open: () => void;
}

/** Holds a part's place while it is read, or the list would go on to read every part below. */
const unread = <View style={{ height: 320 }} />;

function Top({ title, rows, by }: { title: string; rows: Ranked[]; by: Ranking }): ReactNode {
  const t = useT();
  const [first] = rows;
  if (!first) return null;
  return (
    <Section title={title}>
      <Stack gap="none">
        {rows.map((row) => (
          <Row
            key={row.id}
            testID="top-row"
            title={row.name}
            detail={describeTally(row, t)}
            lead={row.lead}
            onPress={row.open}
          >
            <Stack aria-hidden>
              <ProgressBar label={row.name} value={valueOf(row, by)} max={valueOf(first, by)} />
            </Stack>
          </Row>
        ))}
      </Stack>
    </Section>
  );
}

export function TopGames({ scope, by, open }: StatsView): ReactNode {
  const t = useT();
  const games = useRead(gameStats, scope, by)?.games;
  if (!games) return unread;
  return (
    <Top
      title={t.stats.topGames}
      by={by}
      rows={games.map((game) => ({
        ...game,
        name: game.title,
        lead: <GameCover game={game} size={48} />,
        open: () => open({ game: game.id }),
      }))}
    />
  );
}

export function Tastes({ scope, by, open }: StatsView): ReactNode {
  const t = useT();
  const stats = useRead(gameStats, scope, by);
  if (!stats) return unread;
  const index = hIndex(stats.plays);
  return (
    <>
      <Top
        title={t.stats.topGenres}
        by={by}
        rows={stats.genres.map((it) => ({
          ...it,
          name: t.common.genres[it.id],
          open: () => open({ genre: it.id }),
        }))}
      />
      <Top
        title={t.stats.topPlatforms}
        by={by}
        rows={stats.platforms.map((it) => ({
          ...it,
          name: it.id,
          open: () => open({ platform: it.id }),
        }))}
      />
      <Section title={t.stats.depth}>
        <Stack gap="xs">
          <Figures>
            <Figure label={t.stats.games} value={t.format.number(stats.plays.length)} />
            <Figure label={t.stats.hIndex} value={String(index)} />
          </Figures>
          <Figures>
            {[5, 10, 25].map((times) => (
              <Figure
                key={times}
                label={t.stats.playedTimes(times)}
                value={t.format.number(stats.plays.filter((count) => count >= times).length)}
              />
            ))}
          </Figures>
        </Stack>
        <Text
          variant="small"
          colour="muted"
        >{`${t.stats.hIndex}: ${t.stats.hIndexHint(index)}`}</Text>
      </Section>
    </>
  );
}

export function Company({ scope, open }: StatsView): ReactNode {
  const t = useT();
  const mates = useRead(tableMates, scope);
  if (!mates) return unread;
  return (
    <Top
      title={t.stats.company}
      by="plays"
      rows={mates.map((mate) => ({
        ...mate,
        lead: <Avatar {...mate} />,
        open: () => open({ player: mate.id }),
      }))}
    />
  );
}

export function Outcomes({ scope, open }: StatsView): ReactNode {
  const t = useT();
  const counts = useRead(results, scope);
  if (!counts) return unread;
  return (
    <>
      {counts.win + counts.loss + counts.draw > 0 && (
        <Section title={t.stats.results}>
          <Figures>
            {(['win', 'loss', 'draw'] as const).map((outcome) => (
              <Figure
                key={outcome}
                label={t.stats.outcomes[outcome]}
                colour={({ win: 'good', loss: 'danger', draw: 'info' } as const)[outcome]}
                value={t.format.number(counts[outcome])}
                onPress={() => open({ outcome })}
              />
            ))}
          </Figures>
        </Section>
      )}
      {counts.moods.some(Boolean) && (
        <Section title={t.stats.mood}>
          <Inline justify="space-around" gap="none">
            {moods.map((mood) => (
              <Tap
                key={mood}
                label={`${t.common.moods[mood]}: ${counts.moods[mood - 1]}`}
                onPress={() => open({ mood: String(mood) })}
                style={{ alignItems: 'center' }}
              >
                <Emblem name={`mood${mood}`} scale={3} />
                <Text variant="strong">{t.format.number(counts.moods[mood - 1] ?? 0)}</Text>
              </Tap>
            ))}
          </Inline>
        </Section>
      )}
    </>
  );
}
