import type { Table } from '@/domain/tools/table';
import { useT } from '@/i18n/useT';
import { usePlayers, type Sitter } from '../players/usePlayers';

/** By seat. Guests with no name are numbered, so that the tools can tell them apart. */
export function useSitters(seats: Table['seats']): Sitter[] {
  const t = useT();
  const { sitter } = usePlayers();
  const unnamed = seats.filter((seat) => seat.playerId === null && !seat.guestName?.trim());
  return seats.map((seat) =>
    unnamed.length > 1 && unnamed.includes(seat)
      ? { name: t.tools.table.guest(unnamed.indexOf(seat) + 1), colour: null }
      : sitter(seat),
  );
}
