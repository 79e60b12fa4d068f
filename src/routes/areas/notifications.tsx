import type { Area } from './area';

export type NotificationRoutes = {};

export const notificationsArea: Area = {
  screens: <></>,
};
