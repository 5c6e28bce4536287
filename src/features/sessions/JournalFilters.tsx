import { useState, type ReactNode } from 'react';
import { periodRange, periods } from '@/domain/time/periods';
import type { Mood } from '@/domain/sessions/session';
import type { Dictionary } from '@/i18n/dictionary';
import { useT } from '@/i18n/useT';
import type { SessionFilter } from '@/journal/sessions/sessionFilter';
import { Chips, optionsOf } from '@/ui/Chip';
import { SearchField } from '@/ui/Field';
import { FilterChip, OptionFilter } from '@/ui/FilterChip';
import { Stack } from '@/ui/layout';
import { GameFilter } from '../games/GameFilter';
import { PlayerPicker } from '../players/PlayerPicker';
import { usePlayers } from '../players/usePlayers';
import { useToday } from '../shell/useJournal';

/** The filters that only a link from the statistics sets. */
function describeNarrowing(
  { kind, outcome, genre, platform, mood, weekday }: SessionFilter,
  t: Dictionary,
): string {
  const { kinds, outcomes, genres, moods } = t.common;
  const names = [
    kind && kinds[kind],
    outcome && outcomes[outcome],
    genre && genres[genre],
    platform,
    mood && moods[Number(mood) as Mood],
    weekday && t.format.weekday(Number(weekday)),
  ];
  return names.filter(Boolean).join(', ') || t.sessions.narrowed;
}

export function JournalFilters({
  filter,
  onChange,
}: {
  filter: SessionFilter;
  onChange: (filter: SessionFilter) => void;
}): ReactNode {
  const t = useT();
  const today = useToday();
  const { sitter } = usePlayers();
  const [picking, setPicking] = useState(false);
  const { search = '', game, player, from, to, ...narrowed } = filter;
  const change = (part: SessionFilter): void => onChange({ ...filter, ...part });
  const days = [...new Set([from, to])]
    .map((day) => (day ? t.format.day(day, today) : '…'))
    .join(' – ');
  const widen = (): void => onChange({ search, game, player, from, to });

  return (
    <Stack gap="xs">
      <SearchField
        value={search}
        placeholder={t.sessions.searchHint}
        onChange={(text) => change({ search: text })}
      />
      <Chips bare scroll label={t.sessions.filters}>
        {Object.values(narrowed).some(Boolean) && (
          <FilterChip
            label=""
            chosen={describeNarrowing(narrowed, t)}
            onOpen={widen}
            onRemove={widen}
          />
        )}
        <GameFilter value={game} onChange={(id) => change({ game: id })} />
        <FilterChip
          label={t.players.player}
          chosen={player && sitter({ playerId: player }).name}
          onOpen={() => setPicking(true)}
          onRemove={() => change({ player: undefined })}
        />
        <OptionFilter
          label={t.sessions.period}
          options={optionsOf(
            periods.filter((period) => period !== 'all'),
            t.common.periods,
          )}
          value={undefined}
          chosen={(from ?? to) && days}
          onChange={(period) =>
            change(period ? periodRange(period, today) : { from: undefined, to: undefined })
          }
        />
      </Chips>
      {picking && (
        <PlayerPicker
          title={t.players.player}
          offers={() => true}
          onPick={(id) => change({ player: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
