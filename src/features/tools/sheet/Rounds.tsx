import { useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import {
  cellAfter,
  cellText,
  MOST_ROUNDS,
  withCell,
  withoutRound,
  withRound,
  withRoundNamed,
  type Cell,
} from '@/domain/tools/scoreSheet';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Field, ScoreField, type FieldHandle } from '@/ui/Field';
import { Inline, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useColumnWidth } from '@/ui/useColumnWidth';
import { useJournal } from '../../shell/useJournal';
import type { TableToolProps } from '../AtTheTable';
import { SheetLine } from './SheetLine';

type RoundsProps = Pick<TableToolProps, 'table' | 'change' | 'sitters'> & {
  /** Under the rounds. It scrolls with them, which leaves room for the keyboard. */
  children: ReactNode;
};

const keyOf = ({ round, seat }: Cell): string => `${round}:${seat}`;

export function Rounds({ table, change, sitters, children }: RoundsProps): ReactNode {
  const t = useT();
  const toast = useToast();
  const { clock } = useJournal();
  const [screenWidth] = useColumnWidth();
  const words = t.tools.sheet;
  const fields = useRef(new Map<string, FieldHandle | null>());
  const [added, setAdded] = useState<number | null>(null);
  const [edited, setEdited] = useState<number | null>(null);
  const nameOf = (round: number): string => table.rounds[round]?.trim() || words.round(round + 1);

  const addRound = (): void => {
    setAdded(table.rounds.length);
    change(withRound);
  };
  const moveOn = (cell: Cell): void => {
    const next = cellAfter(table, cell);
    if (next.round < table.rounds.length) fields.current.get(keyOf(next))?.focus();
    else addRound();
  };
  const remove = (round: number): void => {
    setEdited(null);
    change((current) => withoutRound(current, round));
    toast({ text: words.roundDeleted, undo: () => change(table) });
  };

  const field = (cell: Cell, player: string): ReactNode => (
    <ScoreField
      ref={(handle) => void fields.current.set(keyOf(cell), handle)}
      label={words.cell(player, nameOf(cell.round))}
      value={cellText(table, cell)}
      autoFocus={cell.round === added && cell.seat === 0}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => moveOn(cell)}
      onChange={(text) => change((current) => withCell(current, cell, text, clock.now()))}
    />
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {table.rounds.map((_, round) => (
        <SheetLine
          key={round}
          head={
            <Tap label={words.editRound(nameOf(round))} onPress={() => setEdited(round)}>
              <Text variant="small" colour="amberLight" numberOfLines={2}>
                {nameOf(round)}
              </Text>
            </Tap>
          }
          cells={sitters.map(({ name }, seat) => field({ round, seat }, name))}
        />
      ))}
      <Inline>
        <Button
          look="quiet"
          icon="plus"
          label={words.addRound}
          disabled={table.rounds.length >= MOST_ROUNDS}
          onPress={addRound}
        />
      </Inline>
      <Stack gap="xs" style={{ maxWidth: screenWidth }}>
        {children}
      </Stack>
      {edited !== null && (
        <Sheet title={words.round(edited + 1)} onClose={() => setEdited(null)}>
          <Field
            autoFocus
            label={words.roundName}
            placeholder={words.roundPlaceholder}
            value={table.rounds[edited] ?? ''}
            onChange={(name) => change((current) => withRoundNamed(current, edited, name))}
            onSubmitEditing={() => setEdited(null)}
          />
          <Inline gap="xs">
            <Button fill look="danger" label={t.common.delete} onPress={() => remove(edited)} />
            <Button fill look="primary" label={t.common.done} onPress={() => setEdited(null)} />
          </Inline>
        </Sheet>
      )}
    </ScrollView>
  );
}
