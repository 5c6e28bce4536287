import { useState, type ReactNode } from 'react';
import type { Mood } from '@/domain/sessions/session';
import type { Dictionary } from '@/i18n/dictionary';
import { useT } from '@/i18n/useT';
import type { SessionFilter } from '@/journal/sessions/sessionFilter';
import { Chips } from '@/ui/Chip';
import { SearchField } from '@/ui/Field';
import { FilterChip } from '@/ui/FilterChip';
import { Stack } from '@/ui/layout';
import { GameFilter } from '../games/GameFilter';
import { PlayerPicker } from '../players/PlayerPicker';
import { usePlayers } from '../players/usePlayers';
import { PeriodFilter } from './PeriodFilter';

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
  const { sitter } = usePlayers();
  const [picking, setPicking] = useState(false);
  const { search = '', game, player, from, to, ...narrowed } = filter;
  const change = (part: SessionFilter): void => onChange({ ...filter, ...part });
  const widen = (): void => onChange({ search, game, player, from, to });

  return (
    <Stack gap="xs">
      <SearchField
        value={search}
        placeholder={t.sessions.searchHint}
        onChange={(text) => change({ search: text })}
      />
      <Chips bare label={t.sessions.filters}>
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
        <PeriodFilter from={from} to={to} onChange={change} />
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
