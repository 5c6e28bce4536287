import { use, useCallback, useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';
import { useReducedMotion } from '@/ui/useReducedMotion';
import { ScreenFocus, whileShown } from '../shell/screenFocus';

const BEAT_MS = 160;

const listeners = new Set<() => void>();
let beat = 0;
let interval: ReturnType<typeof setInterval> | undefined;
let foreground: NativeEventSubscription | undefined;

function runOrStop(): void {
  clearInterval(interval);
  if (listeners.size === 0 || AppState.currentState === 'background') return;
  interval = setInterval(() => {
    beat++;
    listeners.forEach((listener) => listener());
  }, BEAT_MS);
}

function follow(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) {
    foreground = AppState.addEventListener('change', runOrStop);
    runOrStop();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    foreground?.remove();
    runOrStop();
  };
}

/**
 * The frame to show, by the one clock that everything in the tavern moves to. The component draws
 * again only when its frame changes, and never off screen. Under reduced motion it is the first frame.
 */
export function useIdleFrame(frameAt: ((beat: number) => number) | null): number {
  const focus = use(ScreenFocus);
  const moving = !useReducedMotion() && frameAt;
  const still = !moving;
  const subscribe = useCallback(
    (listener: () => void) => (still ? () => undefined : whileShown(focus, () => follow(listener))),
    [focus, still],
  );
  return useSyncExternalStore(subscribe, () => (moving ? frameAt(beat) : 0));
}
