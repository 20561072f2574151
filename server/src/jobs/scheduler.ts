import { Cron } from 'croner';
import type { AppContext } from '../context.js';
import { applyDeadlines } from '../features/deadlines/deadlines.js';
import { deliverOutboxMail } from '../mail/mailOutbox.js';
import { purgeExpiredData } from './purge.js';

const EVERY_5_SECONDS = '*/5 * * * * *';
const EVERY_10_MINUTES = '*/10 * * * *';

interface Job {
  name: string;
  pattern: string;
  /** Every server process runs every job, so concurrent runs must be safe. */
  run(context: AppContext, signal: AbortSignal): Promise<void>;
}

const JOBS: Job[] = [
  {
    name: 'deadlines',
    pattern: EVERY_5_SECONDS,
    run: context => applyDeadlines(context, {}),
  },
  { name: 'mailOutbox', pattern: EVERY_5_SECONDS, run: deliverOutboxMail },
  { name: 'purge', pattern: EVERY_10_MINUTES, run: purgeExpiredData },
];

/** Runs each job now and then on its schedule. */
export function startJobs(context: AppContext): { stop(): Promise<void> } {
  const abortController = new AbortController();
  const activeRuns = new Map<Job, Promise<void>>();

  function runUnlessActive(job: Job): void {
    if (activeRuns.has(job)) return;
    const run = job
      .run(context, abortController.signal)
      .catch((error: unknown) =>
        context.logger.error({ err: error, jobName: job.name }, 'Job failed'),
      )
      .finally(() => activeRuns.delete(job));
    activeRuns.set(job, run);
  }

  JOBS.forEach(runUnlessActive);
  const schedules = JOBS.map(
    job => new Cron(job.pattern, () => runUnlessActive(job)),
  );

  return {
    async stop() {
      for (const schedule of schedules) schedule.stop();
      abortController.abort();
      await Promise.all(activeRuns.values());
    },
  };
}
