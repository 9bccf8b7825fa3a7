type Job = { done: Promise<void>; controller: AbortController; callers: number };

const cancelled = () => Object.assign(new Error('Cancelled'), { name: 'AbortError' });

/** Runs `work` once for callers who ask for the same key at once. It is aborted only when they have all given up. */
export function shareWork(work: (key: string, signal: AbortSignal) => Promise<void>) {
  const jobs = new Map<string, Job>();

  function start(key: string): Job {
    const controller = new AbortController();
    const done = work(key, controller.signal).finally(() => jobs.get(key) === job && jobs.delete(key));
    const job: Job = { done, controller, callers: 0 };
    jobs.set(key, job);
    return job;
  }

  return {
    run(key: string, signal?: AbortSignal): Promise<void> {
      if (signal?.aborted) return Promise.reject(cancelled());
      const running = jobs.get(key);
      const job = running && !running.controller.signal.aborted ? running : start(key);
      job.callers++;
      return new Promise((resolve, reject) => {
        function giveUp() {
          if (--job.callers === 0) job.controller.abort();
          reject(cancelled());
        }
        signal?.addEventListener('abort', giveUp);
        void job.done.then(resolve, reject).finally(() => signal?.removeEventListener('abort', giveUp));
      });
    },
    abortAll() {
      for (const job of jobs.values()) job.controller.abort();
    },
  };
}
