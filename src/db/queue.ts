export type Enqueue = <T>(job: () => Promise<T>) => Promise<T>;

/**
 * Runs jobs one after another. Transactions on one connection would otherwise interleave, and
 * the rollback of one would take another caller's finished write with it.
 */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
