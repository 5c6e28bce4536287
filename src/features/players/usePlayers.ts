import { useMemo } from 'react';
import type { PlayerColour } from '@/domain/players/player';
import { ME } from '@/domain/players/player';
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
    };
  }, [stored, me, guest]);
}
