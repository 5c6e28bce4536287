import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { firstInvalidCell, hasScores, wiped, withScoring } from '@/domain/tools/scoreSheet';
import { useT } from '@/i18n/useT';
import { finishWithSheet, logFromSheet } from '@/journal/tools/handOverSheet';
import { Button, IconButton } from '@/ui/Button';
import { Choice, optionsOf } from '@/ui/Chip';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/states';
import { useToast } from '@/ui/Toast';
import { space } from '@/ui/tokens';
import { GamePicker } from '../../games/GamePicker';
import { useCommand } from '../../shell/useCommand';
import { useGo } from '../../shell/useGo';
import { useOnce } from '../../shell/useOnce';
import { AtTheTable, type TableToolProps } from '../AtTheTable';
import { ToolScreen } from '../ToolScreen';
import { Rounds } from './Rounds';
import { SheetPaper } from './SheetLine';
import { Standings } from './Standings';

function ScoreSheet({ title, table, change, sitters, seating, offers }: TableToolProps): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const words = t.tools.sheet;
  const [pickingGame, setPickingGame] = useState(false);
  const sheet = { table, names: sitters.map(({ name }) => name) };
  const scored = hasScores(table);
  const invalid = firstInvalidCell(table);
  const invalidName =
    invalid &&
    words.cell(
      sheet.names[invalid.seat] ?? '',
      table.rounds[invalid.round]?.trim() || words.round(invalid.round + 1),
    );

  const save = useOnce(async () => {
    const timed = await run(finishWithSheet, sheet);
    if (timed?.value) go.replace('finish');
    else if (timed) setPickingGame(true);
  });
  const log = async (game: string): Promise<void> => {
    if (await run(logFromSheet, sheet, game)) go.replace('log', { game, from: 'sheet' });
  };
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
          <Button
            look="primary"
            icon="check"
            label={t.common.save}
            disabled={!scored || invalid !== null}
            onPress={save}
          />
        </>
      }
    >
      <Stack fill gap="xs" style={styles.page}>
        <SheetPaper columns={sitters.length}>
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
          </Rounds>
        </SheetPaper>
      </Stack>
      {pickingGame && <GamePicker adds onPick={log} onClose={() => setPickingGame(false)} />}
    </ToolScreen>
  );
}

export function ScoreSheetScreen(): ReactNode {
  return <AtTheTable title={useT().tools.names.scoreSheet} tool={ScoreSheet} />;
}

const styles = StyleSheet.create({ page: { paddingHorizontal: space.m, paddingTop: space.s } });
