import { InboxScreen } from '../../screens/Notifications/InboxScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type NotificationRoutes = {
  Inbox: undefined;
};

export const notificationsArea = {
  screens: <Stack.Screen name="Inbox" component={InboxScreen} />,
} satisfies Area;
