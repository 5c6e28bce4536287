import { useT } from '@/i18n/useT';
import { discardTimer, restoreTimer, startTimer, type Start } from '@/journal/timer/timerCommands';
import { useToast } from '@/ui/Toast';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useOnce } from '../shell/useOnce';

/** Starts the timer and shows it. If one is already running it says so, and shows that one. */
export function useStartSession(): (start: Start) => Promise<void> {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  return useOnce(async (start: Start) => {
    const started = await run(startTimer, start);
    if (started?.value === false) toast({ text: t.play.busy });
    if (started) go.to('play');
  });
}

/** Discards the timer, with undo. */
export function useDiscardTimer(): () => Promise<void> {
  const t = useT();
  const run = useCommand();
  const toast = useToast();
  return async () => {
    const discarded = (await run(discardTimer))?.value;
    if (!discarded) return;
    const undo = async (): Promise<void> => {
      if ((await run(restoreTimer, discarded))?.value === false) toast({ text: t.play.busy });
    };
    toast({ text: t.play.discarded, undo });
  };
}
