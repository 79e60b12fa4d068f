import { BookAgainFormScreen } from '../../screens/BookAgain/BookAgainFormScreen';
import { BookAgainScreen } from '../../screens/BookAgain/BookAgainScreen';
import { MyRequestsScreen } from '../../screens/BookAgain/MyRequestsScreen';
import { FamilyScreen } from '../../screens/Family/FamilyScreen';
import { MyRecordScreen } from '../../screens/MyRecords/MyRecordScreen';
import { MyRecordsScreen } from '../../screens/MyRecords/MyRecordsScreen';
import { MyAppointmentScreen } from '../../screens/MyVisit/MyAppointmentScreen';
import { MyVisitScreen } from '../../screens/MyVisit/MyVisitScreen';
import { bookingRequestNotifications } from '../../screens/Requests/components/bookingRequestNotifications';
import { RequestScreen } from '../../screens/Requests/RequestScreen';
import { RequestsScreen } from '../../screens/Requests/RequestsScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type PatientViewRoutes = {
  MyAppointment: { id: string };
  /** `dependantIds` preselects family members; null stands for the user. */
  BookAgainForm: { clinicId: string; dependantIds?: (string | null)[] };
  MyRequests: undefined;
  MyRecords: undefined;
  MyRecord: { linkId: string };
  Requests: undefined;
  Request: { id: string };
};

export const patientViewArea = {
  tabs: {
    MyVisit: {
      component: MyVisitScreen,
      icon: 'home-outline',
      selectedIcon: 'home',
    },
    BookAgain: {
      component: BookAgainScreen,
      icon: 'calendar-outline',
      selectedIcon: 'calendar',
    },
    Family: {
      component: FamilyScreen,
      icon: 'people-outline',
      selectedIcon: 'people',
    },
  },
  screens: (
    <>
      <Stack.Screen name="MyAppointment" component={MyAppointmentScreen} />
      <Stack.Screen name="BookAgainForm" component={BookAgainFormScreen} />
      <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
      <Stack.Screen name="MyRecords" component={MyRecordsScreen} />
      <Stack.Screen name="MyRecord" component={MyRecordScreen} />
      <Stack.Screen name="Requests" component={RequestsScreen} />
      <Stack.Screen name="Request" component={RequestScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'dailyWork',
      titleKey: 'requests.title',
      icon: 'mail-unread-outline',
      route: { name: 'Requests', params: undefined },
      isVisible: membership => membership?.role === 'dentist',
    },
    {
      group: 'dailyWork',
      titleKey: 'patientView.myRecords',
      icon: 'folder-open-outline',
      route: { name: 'MyRecords', params: undefined },
      isVisible: membership => membership === undefined,
    },
    {
      group: 'dailyWork',
      titleKey: 'patientView.myRequests',
      icon: 'file-tray-outline',
      route: { name: 'MyRequests', params: undefined },
      isVisible: membership => membership === undefined,
    },
  ],
  notifications: bookingRequestNotifications,
} satisfies Area;
