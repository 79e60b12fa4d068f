import type { NotificationServices } from '../../src/services/device/notificationServices';

export const notificationServices: NotificationServices = {};
