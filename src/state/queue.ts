export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time. A failed job rejects for its own caller alone. */
export function createQueue(): Queue {
  let previous: Promise<unknown> = Promise.resolve();
  return job => {
    const result = previous.then(job);
    previous = Promise.allSettled([result]);
    return result;
  };
}
