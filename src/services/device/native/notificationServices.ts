import type { NotificationServices } from '../notificationServices';

export const notificationServices: NotificationServices = {};
