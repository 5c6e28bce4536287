import type { ReactNode } from 'react';
import { firstInvalidCell, hasScores } from '@/domain/tools/scoreSheet';
import { useT } from '@/i18n/useT';
import { handOverSheet } from '@/journal/tools/handOverSheet';
import { getTable } from '@/journal/tools/table';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/states';
import { useSitters } from '../../players/useSitters';
import type { FieldsProps } from '../../sessions/form/fields';
import { useCommand } from '../../shell/useCommand';
import { useOnce } from '../../shell/useOnce';
import { useRead } from '../../shell/useRead';

/** For whoever kept score and then pressed Finish, and not Save on the sheet. */
export function SheetOffer({ draft, change }: FieldsProps): ReactNode {
  const words = useT().tools.sheet;
  const run = useCommand();
  const table = useRead(getTable);
  const names = useSitters(table?.seats ?? []).map(({ name }) => name);
  const take = useOnce(async () => {
    const scored = table && (await run(handOverSheet, { table, names }, draft));
    if (scored) change(scored.value);
  });
  if (!table || !hasScores(table) || firstInvalidCell(table)) return null;
  if (table.handedTo === draft.sessionId) return null;
  return (
    <Notice text={words.unsaved}>
      <Button label={words.use} onPress={take} />
    </Notice>
  );
}
