import { deviceRoutes } from '../accounts/devices/devices.routes.js';
import { deleteOldNotificationsJob } from '../accounts/notifications/notifications.job.js';
import { notificationRoutes } from '../accounts/notifications/notifications.routes.js';
import type { Area } from './area.js';

export const notificationsArea: Area = {
  routes: [...notificationRoutes, ...deviceRoutes],
  jobs: [deleteOldNotificationsJob],
};
