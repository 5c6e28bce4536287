import { playerColours } from '@/domain/players/player';
import type { Seat } from '@/domain/sessions/result';
import { useT } from '@/i18n/useT';
import { usePlayers, type Sitter } from './usePlayers';

/** By seat. Guests borrow the spare colours and, when unnamed, are numbered, to be told apart. */
export function useSitters(seats: readonly Pick<Seat, 'playerId' | 'guestName'>[]): Sitter[] {
  const t = useT();
  const { sitter } = usePlayers();
  const guests = seats.filter((seat) => seat.playerId === null);
  const unnamed = guests.filter((seat) => !seat.guestName?.trim());
  const spare = playerColours.filter((colour) =>
    seats.every((seat) => sitter(seat).colour !== colour),
  );
  return seats.map((seat) => {
    const { name, colour } = sitter(seat);
    const numbered = unnamed.length > 1 && unnamed.includes(seat);
    return {
      name: numbered ? t.tools.table.guest(unnamed.indexOf(seat) + 1) : name,
      colour: colour ?? spare[guests.indexOf(seat)] ?? null,
    };
  });
}
