import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { Player } from '@/journal/players/playerQueries';
import { Chip, Chips } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { PlayerPicker } from './PlayerPicker';
import { usePlayers } from './usePlayers';

const REGULARS = 4;

export interface SeatOffersProps {
  seated: readonly { playerId: string | null }[];
  /** Null seats a guest. */
  onSeat: (playerId: string | null) => unknown;
}

/** One tap for a regular or a guest, and a picker for anyone else. */
export function SeatOffers({ seated, onSeat }: SeatOffersProps): ReactNode {
  const t = useT();
  const { all = [] } = usePlayers();
  const [picking, setPicking] = useState(false);
  const free = (player: Player): boolean => !seated.some((seat) => seat.playerId === player.id);
  const chip = (key: string, label: string, onPress: () => unknown): ReactNode => (
    <Chip
      key={key}
      label={label}
      spoken={t.sessions.seatPlayer(label)}
      lead={<Icon name="plus" colour="amber" scale={1} />}
      onPress={onPress}
    />
  );
  return (
    <>
      <Chips bare label={t.sessions.addPlayers}>
        {all
          .filter((player) => free(player) && !player.archived)
          .slice(0, REGULARS)
          .map((player) => chip(player.id, player.name, () => onSeat(player.id)))}
        {chip('player', t.sessions.someoneElse, () => setPicking(true))}
        {chip('guest', t.common.guest, () => onSeat(null))}
      </Chips>
      {picking && (
        <PlayerPicker
          adds
          title={t.sessions.addPlayers}
          offers={free}
          onPick={onSeat}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
