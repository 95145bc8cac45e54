/** Runs asynchronous jobs one at a time, in call order. */

export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** A rejected job rejects its own promise only; later jobs still run. */
export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = Promise.allSettled([result]);
    return result;
  };
}
