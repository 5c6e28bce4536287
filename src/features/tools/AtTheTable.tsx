import { useState, type ComponentType, type ReactNode } from 'react';
import { withSitter, type Table } from '@/domain/tools/table';
import { useT } from '@/i18n/useT';
import { getTable, keepTable } from '@/journal/tools/table';
import { IconButton } from '@/ui/Button';
import { SeatOffers } from '../players/SeatOffers';
import type { Sitter } from '../players/usePlayers';
import { useSitters } from '../players/useSitters';
import { PendingScreen } from '../shell/Screen';
import { useScreenFocus } from '../shell/screenFocus';
import { useCommand } from '../shell/useCommand';
import { useKept, type Change } from '../shell/useKept';
import { useReadOnce } from '../shell/useRead';
import { Seating } from './Seating';

export interface TableToolProps {
  title: string;
  table: Table;
  change: Change<Table>;
  sitters: Sitter[];
  /** The header's button that opens the seating. */
  seating: ReactNode;
  /** Chips that seat someone in one tap. */
  offers: ReactNode;
}

interface AtTheTableProps {
  title: string;
  tool: ComponentType<TableToolProps>;
}

function Laid({ title, tool: Tool, initial }: AtTheTableProps & { initial: Table }): ReactNode {
  const t = useT();
  const run = useCommand();
  const [table, change] = useKept(initial, (typed) => run(keepTable, typed));
  const [open, setOpen] = useState(false);
  const sitters = useSitters(table.seats);
  const seat = (playerId: string | null): void =>
    change((current) => withSitter(current, { playerId, guestName: null }));
  const offers = <SeatOffers seated={table.seats} onSeat={seat} />;
  const shared = { table, change, sitters, offers };
  const seating = (
    <IconButton icon="people" label={t.tools.table.title} onPress={() => setOpen(true)} />
  );
  return (
    <>
      <Tool {...shared} title={title} seating={seating} />
      {open && <Seating {...shared} onClose={() => setOpen(false)} />}
    </>
  );
}

function Reading(props: AtTheTableProps): ReactNode {
  const table = useReadOnce(getTable);
  return table ? <Laid {...props} initial={table} /> : <PendingScreen {...props} record={table} />;
}

/** Gives a tool the shared table, read afresh on return because another tool may have changed it. */
export function AtTheTable(props: AtTheTableProps): ReactNode {
  return <Reading key={String(useScreenFocus())} {...props} />;
}
