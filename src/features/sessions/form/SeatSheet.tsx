import type { ReactNode } from 'react';
import { modeOf } from '@/domain/sessions/draft';
import { MOST_TEAMS, withoutSeat, withSeatChanged } from '@/domain/sessions/seating';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { usePlayers } from '../../players/usePlayers';
import type { FieldsProps } from './fields';

export function SeatSheet({
  draft,
  change,
  index,
  onClose,
}: FieldsProps & { index: number; onClose: () => void }): ReactNode {
  const t = useT();
  const { sitter } = usePlayers();
  const seat = draft.seats[index];
  if (!seat) return null;
  const set = (part: Partial<typeof seat>): void =>
    change((table) => withSeatChanged(table, index, part));
  const teams = Array.from({ length: Math.min(MOST_TEAMS, draft.seats.length) }, (_, value) => ({
    value,
    label: t.sessions.teamNumber(value),
  }));
  const leave = (): void => {
    onClose();
    change((table) => withoutSeat(table, index));
  };
  return (
    <Sheet
      title={sitter(seat).name}
      onClose={onClose}
      footer={<Button look="primary" label={t.common.done} onPress={onClose} />}
    >
      {seat.playerId === null && (
        <Field
          label={t.sessions.guestName}
          value={seat.guestName ?? ''}
          autoCapitalize="words"
          onChange={(guestName) => set({ guestName })}
        />
      )}
      {modeOf(draft) === 'teams' && (
        <Choice
          label={t.sessions.team}
          options={teams}
          value={seat.team}
          onChange={(team) => set({ team })}
        />
      )}
      <Field
        label={t.sessions.role}
        placeholder={t.sessions.roleHint}
        value={seat.role ?? ''}
        onChange={(role) => set({ role })}
      />
      <Button look="danger" label={t.sessions.leaveTable} onPress={leave} />
    </Sheet>
  );
}
