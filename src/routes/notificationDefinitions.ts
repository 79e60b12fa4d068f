import type { NotificationDefinitions } from '../components/Notification/notificationDefinition';
import { areas } from './areas';

export const notificationDefinitions: NotificationDefinitions =
  Object.fromEntries(
    areas.flatMap(area => Object.entries(area.notifications ?? {})),
  );
