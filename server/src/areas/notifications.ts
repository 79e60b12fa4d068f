import { notificationRoutes } from '../modules/notifications/notifications.routes.js';
import type { Area } from './area.js';

export const notificationsArea: Area = {
  routes: [...notificationRoutes],
  jobs: [],
};
