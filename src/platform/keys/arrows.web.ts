import { useEffect, useEffectEvent } from 'react';

export function useArrowKeys(turn: (by: -1 | 1) => void): void {
  const pressed = useEffectEvent(({ key, altKey, metaKey }: KeyboardEvent) => {
    // With these the arrows are the browser's Back and Forward.
    if (altKey || metaKey) return;
    if (key === 'ArrowLeft') turn(-1);
    if (key === 'ArrowRight') turn(1);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => pressed(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
