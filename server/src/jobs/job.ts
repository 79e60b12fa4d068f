import type { Context } from '../context.js';

export interface Job {
  name: string;
  /** A crontab pattern in UTC. One instance runs each occurrence. */
  cron?: string;
  /** A failed job is retried, so a second call must not repeat the effect of the first. */
  run(context: Context, payload?: unknown): Promise<void>;
}
