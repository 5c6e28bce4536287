import { useEffect, useState } from 'react';
import { useScreenFocus } from './screenFocus';
import { useJournal } from './useJournal';

/** The time, redrawn every so often while the screen is shown. Null stops it. Use it in a leaf. */
export function useNow(everyMs: number | null): number {
  const { clock } = useJournal();
  const shown = useScreenFocus();
  const [, setTick] = useState(0);
  useEffect(() => {
    if (everyMs === null || !shown) return;
    const interval = setInterval(() => setTick((tick) => tick + 1), everyMs);
    return () => clearInterval(interval);
  }, [everyMs, shown]);
  return clock.now();
}
