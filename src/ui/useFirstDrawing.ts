import { useDeferredValue } from 'react';

/** True until a component has been drawn once. What lies out of sight can wait for the second time. */
export function useFirstDrawing(): boolean {
  return useDeferredValue(false, true);
}
