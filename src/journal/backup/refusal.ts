export type RefusalCause =
  | 'notBackup'
  | 'damaged'
  | 'newer'
  | 'badPath'
  | 'tooLarge'
  | 'noSpace'
  | 'timerRunning'
  | 'cancelled';

/** Why a backup was not made or restored. Nothing has been changed. */
export class Refusal extends Error {
  constructor(
    readonly why: RefusalCause,
    readonly detail = '',
  ) {
    super(`${why} ${detail}`);
  }
}

/** Follows long work, and can stop it. */
export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

/** Gives a function that reports so many more bytes as done, and stops there if it has been asked to. */
export function progressOver(
  totalBytes: number,
  { signal, onProgress }: Watcher,
): (bytes: number) => void {
  let done = 0;
  return (bytes) => {
    done += bytes;
    onProgress?.(done / (totalBytes || 1));
    if (signal?.aborted) throw new Refusal('cancelled');
  };
}
