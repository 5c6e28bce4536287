import { useEffect, useEffectEvent, useState } from 'react';
import { feel } from '@/platform/haptics';
import { useReducedMotion } from '@/ui/useReducedMotion';

interface Countdown {
  /** How many steps are still to come. Zero is at rest. */
  left: number;
  /** Takes how long each step lasts, in milliseconds. */
  start(stepsMs: readonly number[]): void;
}

/** The suspense before a result, felt as a tick a step. With reduced motion it ends at once. */
export function useCountdown(onEnd: () => void): Countdown {
  const still = useReducedMotion();
  const [steps, setSteps] = useState<readonly number[] | null>(null);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!steps) return;
    if (steps.length === 0) return end();
    feel('tick');
    const timeout = setTimeout(() => setSteps(steps.slice(1)), steps[0]);
    return () => clearTimeout(timeout);
  }, [steps]);
  return { left: steps?.length ?? 0, start: (stepsMs) => setSteps(still ? [] : [...stepsMs]) };
}
