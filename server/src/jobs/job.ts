import type { Context } from '../context.js';

export interface Job {
  name: string;
  /** A crontab pattern in UTC. One instance runs each occurrence. */
  cron?: string;
  /** Gives a slow job one worker of its own on each instance, so that it delays no other kind of job. */
  hasOwnWorker?: boolean;
  /**
   * A failed job is retried, so a second call must not repeat the effect of the
   * first. A job that a crash interrupts stays locked for 4 hours, so keep its
   * state in a table, from which a `cron` job continues the unfinished work.
   */
  run(context: Context, payload?: unknown): Promise<void>;
}
