import { useState, type ReactNode } from 'react';
import {
  MOST_SEATS,
  withGuestNamed,
  withoutSitter,
  withSeatEarlier,
  type Table,
} from '@/domain/tools/table';
import { useT } from '@/i18n/useT';
import { Avatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import type { Sitter } from '../players/usePlayers';
import type { Change } from '../shell/useKept';

interface SeatingProps {
  table: Table;
  change: Change<Table>;
  sitters: Sitter[];
  offers: ReactNode;
  onClose: () => void;
}

export function Seating({ table, change, sitters, offers, onClose }: SeatingProps): ReactNode {
  const t = useT();
  const words = t.tools.table;
  const [leaving, setLeaving] = useState<number | null>(null);
  const remove = (seat: number): void => change((current) => withoutSitter(current, seat));
  const askToRemove = (seat: number): void =>
    table.seats[seat]?.cells.some(Boolean) ? setLeaving(seat) : remove(seat);
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={<Button look="primary" label={t.common.done} onPress={onClose} />}
    >
      <Text variant="small" colour="muted">
        {words.hint}
      </Text>
      {sitters.map((who, seat) => (
        <Inline key={seat} gap="xs">
          <Avatar {...who} />
          {table.seats[seat]?.playerId === null ? (
            <Field
              bare
              fill
              label={words.guestName(seat + 1)}
              placeholder={who.name}
              autoCapitalize="words"
              value={table.seats[seat].guestName ?? ''}
              onChange={(name) => change((current) => withGuestNamed(current, seat, name))}
            />
          ) : (
            <Text variant="strong" numberOfLines={2} fill>
              {who.name}
            </Text>
          )}
          <IconButton
            icon="up"
            label={words.earlier(who.name)}
            disabled={seat === 0}
            onPress={() => change((current) => withSeatEarlier(current, seat))}
          />
          <IconButton
            icon="close"
            label={words.remove(who.name)}
            onPress={() => askToRemove(seat)}
          />
        </Inline>
      ))}
      {sitters.length < MOST_SEATS ? offers : <Notice text={words.full(MOST_SEATS)} />}
      {leaving !== null && (
        <Dialog
          danger
          title={words.remove(sitters[leaving]?.name ?? '')}
          text={words.removeQuestion(sitters[leaving]?.name ?? '')}
          action={t.common.delete}
          onConfirm={() => remove(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Sheet>
  );
}
