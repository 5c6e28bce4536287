import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { activeMs, isRunning } from '@/domain/sessions/timer';
import type { Dictionary } from '@/i18n/dictionary';
import { useT } from '@/i18n/useT';
import { askOnce } from '@/journal/breaks/askOnce';
import { settleBreak, type BreakStep } from '@/journal/breaks/settleBreak';
import type { ActiveTimer } from '@/journal/timer/storedTimer';
import { openNotifications } from '@/platform/notifications';
import type { TimerNotice } from '@/platform/notifications/Notifications';
import { useSettings } from '../settings/useSettings';
import { useJournal } from '../shell/useJournal';

function timerNotice(timer: ActiveTimer, now: number, t: Dictionary): TimerNotice {
  const played = activeMs(timer, now);
  const stopped =
    timer.finishedAt === null
      ? t.phone.breaks.pausedAt(t.format.stopwatch(played))
      : t.play.unsaved;
  return {
    title: timer.game.title,
    channelName: t.phone.breaks.timerChannel,
    body: isRunning(timer) ? t.play.running : stopped,
    countsFrom: isRunning(timer) ? now - played : null,
  };
}

/** Keeps the system's notifications in step with the timer, and calls back when the pet should speak. */
export function useSessionNotices(
  timer: ActiveTimer | null | undefined,
  onPrompt: (sessionId: string) => void,
): void {
  const t = useT();
  const journal = useJournal();
  const reminds = useSettings()[0]?.breakReminder;
  const [notifications] = useState(openNotifications);

  const settle = useEffectEvent(async (): Promise<BreakStep> => {
    const { title, text: body, section: channelName } = t.phone.breaks;
    const notice = { title, body, channelName };
    const inFront = AppState.currentState !== 'background';
    // The timer and the pet work without notifications, so a failure there only turns them off.
    await notifications
      ?.showTimer(timer ? timerNotice(timer, journal.clock.now(), t) : null)
      .catch(() => undefined);
    const next = await settleBreak(journal, notifications, notice, inFront).catch(() =>
      settleBreak(journal, null, notice, inFront),
    );
    if (next.step === 'prompt') onPrompt(next.sessionId);
    return next;
  });

  // One at a time, so that a slow post cannot bring back a notification that a later one removed.
  const line = useRef(Promise.resolve());
  useEffect(() => {
    if (timer === undefined || reminds === undefined) return;
    let current = true;
    let alarm: ReturnType<typeof setTimeout> | undefined;
    const look = (): void => {
      line.current = line.current
        .then(async () => {
          const next = current ? await settle() : null;
          clearTimeout(alarm);
          if (current && next?.step === 'wait')
            alarm = setTimeout(look, next.dueAt - journal.clock.now());
        })
        // Whatever fails here is simply done at the next change or return.
        .catch(() => undefined);
    };
    look();
    if (timer && notifications)
      askOnce(journal, notifications).then((asked) => asked && look(), look);
    const returns = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => {
      current = false;
      clearTimeout(alarm);
      returns.remove();
    };
  }, [timer, reminds, t, journal, notifications]);
}
