import type { Job } from '../../jobs/job.js';
import { addTime } from '../../shared/time.js';
import { deleteNotificationsBefore } from './notifications.repository.js';

const RETENTION_DAYS = 90;

export const deleteOldNotificationsJob: Job = {
  name: 'deleteOldNotifications',
  cron: '41 2 * * *',
  run: ({ db, now }) =>
    deleteNotificationsBefore(db, addTime(now, { days: -RETENTION_DAYS })),
};
