import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { startsStill } from '@/platform/page';

const listeners = new Set<() => void>();
let reduced = startsStill;
let watching = false;

function set(value: boolean): void {
  reduced = value;
  listeners.forEach((listener) => listener());
}

/** The system is asked once, however many sprites want to know. */
function subscribe(listener: () => void): () => void {
  if (!watching) {
    watching = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(set);
    AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
