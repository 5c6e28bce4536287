import { useMemo } from 'react';
import { ME, type PlayerColour } from '@/domain/players/player';
import { fold } from '@/domain/text/fold';
import { useT } from '@/i18n/useT';
import { listPlayers, type Player } from '@/journal/players/playerQueries';
import { useRead } from '../shell/useRead';

export interface Sitter {
  name: string;
  /** Null for a guest. */
  colour: PlayerColour | null;
}

export interface Players {
  /** Me first, then by how often they play. Undefined while loading. */
  all: Player[] | undefined;
  /** Who is in a seat. */
  sitter(seat: { playerId: string | null; guestName?: string | null }): Sitter;
  /** A player who already has this name. */
  namesake(name: string, exceptId?: string): Player | undefined;
}

export function usePlayers(): Players {
  const { me, guest } = useT().common;
  const stored = useRead(listPlayers);
  return useMemo(() => {
    const all = stored?.map((player) => (player.id === ME ? { ...player, name: me } : player));
    const byId = new Map(all?.map((player) => [player.id, player]));
    return {
      all,
      sitter: ({ playerId, guestName }) =>
        byId.get(playerId ?? '') ?? { name: guestName?.trim() || guest, colour: null },
      namesake(name, exceptId) {
        const key = fold(name);
        // Me has no stored name, and would be the namesake of an empty one.
        return all?.find(({ id, searchKey }) => id !== ME && id !== exceptId && searchKey === key);
      },
    };
  }, [stored, me, guest]);
}
