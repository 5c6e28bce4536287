import type { ReactNode } from 'react';
import { modeOf } from '@/domain/sessions/draft';
import { MOST_TEAMS, withoutSeat, withSeatChanged, withTeam } from '@/domain/sessions/seating';
import { useT } from '@/i18n/useT';
import { addPlayer } from '@/journal/players/playerCommands';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { usePlayers } from '../../players/usePlayers';
import { useCommand } from '../../shell/useCommand';
import { useOnce } from '../../shell/useOnce';
import type { FieldsProps } from './fields';

/** Gives a named guest's seat to the player of that name, who is added if there is none. */
function KeepGuest({ draft, change, index }: FieldsProps & { index: number }): ReactNode {
  const t = useT();
  const run = useCommand();
  const name = draft.seats[index]?.guestName?.trim() ?? '';
  const known = usePlayers().namesake(name);
  const keep = useOnce(async () => {
    const playerId = known?.id ?? (await run(addPlayer, { name }))?.value;
    if (playerId) change((table) => withSeatChanged(table, index, { playerId, guestName: null }));
  });
  return (
    <Button
      icon={known ? 'person' : 'plus'}
      label={known ? t.sessions.knownGuest : t.sessions.keepGuest}
      disabled={name === '' || draft.seats.some((seat) => seat.playerId === known?.id)}
      onPress={keep}
    />
  );
}

export function SeatSheet({
  draft,
  change,
  index,
  name,
  onClose,
}: FieldsProps & { index: number; name: string; onClose: () => void }): ReactNode {
  const t = useT();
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
      title={name}
      onClose={onClose}
      footer={<Button look="primary" label={t.common.done} onPress={onClose} />}
    >
      {seat.playerId === null && (
        <Field
          label={t.sessions.guestName}
          value={seat.guestName ?? ''}
          autoFocus={!seat.guestName}
          autoCapitalize="words"
          onSubmitEditing={onClose}
          onChange={(guestName) => set({ guestName })}
        />
      )}
      {seat.playerId === null && <KeepGuest draft={draft} change={change} index={index} />}
      {modeOf(draft) === 'teams' && (
        <Choice
          label={t.sessions.team}
          options={teams}
          value={seat.team}
          onChange={(team) => change((table) => withTeam(table, index, team))}
        />
      )}
      <Field
        label={t.sessions.role}
        placeholder={t.sessions.roleHint}
        value={seat.role ?? ''}
        onSubmitEditing={onClose}
        onChange={(role) => set({ role })}
      />
      <Button look="danger" label={t.sessions.leaveTable} onPress={leave} />
    </Sheet>
  );
}
