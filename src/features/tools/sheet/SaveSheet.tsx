import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SessionDraft } from '@/domain/sessions/draft';
import { MINUTE } from '@/domain/time/clock';
import { sheetLength } from '@/domain/tools/scoreSheet';
import { useT } from '@/i18n/useT';
import { finishWithSheet, logFromSheet, type NamedSheet } from '@/journal/tools/handOverSheet';
import { saveSheet } from '@/journal/tools/saveSheet';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Inline } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { sizes } from '@/ui/tokens';
import { GamePicker } from '../../games/GamePicker';
import { useRewardMoment } from '../../rewards/RewardMoment';
import { useCommand } from '../../shell/useCommand';
import { useGo } from '../../shell/useGo';
import { useJournal } from '../../shell/useJournal';
import { useOnce } from '../../shell/useOnce';

const LENGTHS_MS = [15, 30, 45, 60, 90, 120, 180].map((minutes) => minutes * MINUTE);

type Way = 'atOnce' | 'byForm';

/** Turns the sheet into the running session, or into one that has just ended. */
export function SaveSheet({
  sheet,
  disabled,
}: {
  sheet: NamedSheet;
  disabled: boolean;
}): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const celebrate = useRewardMoment();
  const { clock } = useJournal();
  // One line leaves the games room above a phone's keyboard, but a mouse cannot scroll it.
  const narrow = useWindowDimensions().width < sizes.column;
  const words = t.tools.sheet;
  const [asking, setAsking] = useState<{ way: Way; keptMs: number | null } | null>(null);
  const [lengthMs, setLengthMs] = useState<number | null>(null);

  const conclude = async (draft: SessionDraft, way: Way): Promise<void> => {
    const tried = way === 'atOnce' ? await run(saveSheet, draft, sheet.table) : null;
    if (tried?.value) {
      go.replace('session', { id: tried.value.sessionId });
      return celebrate(tried.value.rewards);
    }
    if (tried) toast({ text: words.checkFirst });
    if (draft.purpose === 'finish') go.replace('finish');
    else go.replace('log', { game: draft.gameId ?? '', from: 'sheet' });
  };
  const begin = useOnce(async (way: Way) => {
    const timed = await run(finishWithSheet, sheet);
    if (timed?.value) await conclude(timed.value, way);
    else if (timed) setAsking({ way, keptMs: sheetLength(sheet.table, clock.now()) });
  });
  const log = useOnce(async (game: string, way: Way, activeMs: number | null) => {
    const logged = await run(logFromSheet, sheet, game, activeMs);
    if (logged) await conclude(logged.value, way);
  });

  return (
    <Inline wrap gap="xs">
      <Button fill label={words.details} disabled={disabled} onPress={() => begin('byForm')} />
      <Button
        fill
        look="primary"
        label={t.common.save}
        disabled={disabled}
        onPress={() => begin('atOnce')}
      />
      {asking && (
        <GamePicker
          adds
          onPick={(game) => log(game, asking.way, lengthMs ?? asking.keptMs)}
          onClose={() => setAsking(null)}
        >
          <Choice
            scroll={narrow}
            label={words.length}
            options={[...new Set([asking.keptMs, ...LENGTHS_MS])].map((value) => ({
              value,
              label: value === null ? words.usualLength : t.format.duration(value),
            }))}
            value={lengthMs ?? asking.keptMs}
            onChange={setLengthMs}
          />
        </GamePicker>
      )}
    </Inline>
  );
}
