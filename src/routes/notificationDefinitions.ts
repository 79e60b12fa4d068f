import type { NotificationDefinitions } from '../components/Notification/notificationDefinition';
import { academyArea } from './areas/academy';
import { accountsArea } from './areas/accounts';
import { casesArea } from './areas/cases';
import { organisationsArea } from './areas/organisations';
import { patientViewArea } from './areas/patientView';
import { scheduleArea } from './areas/schedule';
import { settingsArea } from './areas/settings';
import { storeArea } from './areas/store';

/** `Required` fails the type check when a code of openapi.json has no definition. */
export const notificationDefinitions: Required<NotificationDefinitions> = {
  ...academyArea.notifications,
  ...accountsArea.notifications,
  ...casesArea.notifications,
  ...organisationsArea.notifications,
  ...patientViewArea.notifications,
  ...scheduleArea.notifications,
  ...settingsArea.notifications,
  ...storeArea.notifications,
};
