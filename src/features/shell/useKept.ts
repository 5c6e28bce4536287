import { useCallback, useRef, useState } from 'react';

export type Change<T> = (change: Partial<T> | ((current: T) => Partial<T>)) => void;

/** A form's state, handed to `keep` on every change so that it can be stored as it is typed. */
export function useKept<T extends object>(initial: T, keep: (value: T) => unknown): [T, Change<T>] {
  const [value, setValue] = useState(initial);
  const latest = useRef(initial);
  const change = useCallback<Change<T>>(
    (next) => {
      latest.current = {
        ...latest.current,
        ...(typeof next === 'function' ? next(latest.current) : next),
      };
      setValue(latest.current);
      keep(latest.current);
    },
    [keep],
  );
  return [value, change];
}
