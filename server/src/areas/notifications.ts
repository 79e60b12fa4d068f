import { deviceRoutes } from '../modules/devices/devices.routes.js';
import { deleteOldNotificationsJob } from '../modules/notifications/notifications.job.js';
import { notificationRoutes } from '../modules/notifications/notifications.routes.js';
import type { Area } from './area.js';

export const notificationsArea: Area = {
  routes: [...notificationRoutes, ...deviceRoutes],
  jobs: [deleteOldNotificationsJob],
};
