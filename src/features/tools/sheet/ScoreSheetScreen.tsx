import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  firstInvalidCell,
  hasScores,
  standings,
  wiped,
  withScoring,
} from '@/domain/tools/scoreSheet';
import { useT } from '@/i18n/useT';
import { getTimer } from '@/journal/timer/storedTimer';
import { IconButton } from '@/ui/Button';
import { Choice, optionsOf } from '@/ui/Chip';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { space } from '@/ui/tokens';
import { useRead } from '../../shell/useRead';
import { AtTheTable, type TableToolProps } from '../AtTheTable';
import { ToolScreen } from '../ToolScreen';
import { Rounds } from './Rounds';
import { SaveSheet } from './SaveSheet';
import { SheetPaper, widthFor } from './SheetLine';
import { SMALLEST_TOTAL, Standings } from './Standings';

function ScoreSheet({ title, table, change, sitters, seating, offers }: TableToolProps): ReactNode {
  const t = useT();
  const toast = useToast();
  const words = t.tools.sheet;
  const timer = useRead(getTimer);
  const sheet = { table, names: sitters.map(({ name }) => name) };
  const totals = standings(table).map(({ total }) => total);
  const scored = hasScores(table);
  const invalid = firstInvalidCell(table);
  const invalidName =
    invalid &&
    words.cell(
      sheet.names[invalid.seat] ?? '',
      table.rounds[invalid.round]?.trim() || words.round(invalid.round + 1),
    );

  const wipe = (): void => {
    change(wiped);
    toast({ text: words.wiped, undo: () => change(table) });
  };

  return (
    <ToolScreen
      layout="list"
      title={title}
      actions={
        <>
          {scored && <IconButton icon="trash" label={words.wipe} onPress={wipe} />}
          {seating}
        </>
      }
      footer={
        <>
          {invalidName && <Notice tone="problem" text={words.invalid(invalidName)} />}
          <SaveSheet sheet={sheet} disabled={!scored || invalid !== null} />
        </>
      }
    >
      <Stack fill gap="xs" style={styles.page}>
        <SheetPaper columns={sitters.length} least={widthFor(totals, SMALLEST_TOTAL)}>
          <Standings table={table} sitters={sitters} />
          <Rounds table={table} change={change} sitters={sitters}>
            <Choice
              bare
              label={t.sessions.scoring}
              options={optionsOf(['high', 'low'] as const, t.common.scorings)}
              value={table.scoring}
              onChange={(scoring) => change((current) => withScoring(current, scoring))}
            />
            {!scored && offers}
            {scored && timer && (
              <Text variant="small" colour="muted">
                {words.finishes(timer.game.title)}
              </Text>
            )}
          </Rounds>
        </SheetPaper>
      </Stack>
    </ToolScreen>
  );
}

export function ScoreSheetScreen(): ReactNode {
  return <AtTheTable title={useT().tools.names.scoreSheet} tool={ScoreSheet} />;
}

const styles = StyleSheet.create({ page: { paddingHorizontal: space.m, paddingTop: space.s } });
