import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { addTime } from '../../shared/time.js';
import { claimReminders } from './appointments.repository.js';
import { notifyViewers } from './viewers.service.js';

const REMINDER_LEAD_TIME = { hours: 24 };

export const sendAppointmentRemindersJob: Job = {
  name: 'sendAppointmentReminders',
  cron: '*/5 * * * *',
  run: context =>
    runInTransaction(context, async transaction => {
      const { db, now } = transaction;
      const ids = await claimReminders(db, {
        start: now,
        end: addTime(now, REMINDER_LEAD_TIME),
      });
      await notifyViewers(transaction, ids, 'appointment_reminder');
    }),
};
