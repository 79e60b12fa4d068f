import { appointmentNotifications } from '../../components/Appointment/appointmentNotifications';
import { AppointmentScreen } from '../../screens/Appointment/AppointmentScreen';
import { FollowUpsScreen } from '../../screens/FollowUps/FollowUpsScreen';
import { MyBookingsScreen } from '../../screens/Schedule/MyBookingsScreen';
import { ReassignScreen } from '../../screens/Schedule/ReassignScreen';
import { ScheduleScreen } from '../../screens/Schedule/ScheduleScreen';
import { TodayTabBadge } from '../../screens/Today/components/TodayTabBadge';
import { TodayScreen } from '../../screens/Today/TodayScreen';
import { WeeklyHoursFormScreen } from '../../screens/WorkingHours/WeeklyHoursFormScreen';
import { WorkingHoursScreen } from '../../screens/WorkingHours/WorkingHoursScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type ScheduleRoutes = {
  Appointment: { appointmentId: string };
  /** `isBooking` opens the booking form. */
  MyBookings: { isBooking: boolean } | undefined;
  Reassign: undefined;
  FollowUps: undefined;
  WorkingHours: undefined;
  /** Without `dentistUserId`, the organisation's own hours. */
  WeeklyHoursForm: { dentistUserId?: string };
};

export const scheduleArea = {
  tabs: {
    Today: {
      component: TodayScreen,
      icon: 'home-outline',
      selectedIcon: 'home',
      Badge: TodayTabBadge,
    },
    MyBookings: {
      component: MyBookingsScreen,
      icon: 'time-outline',
      selectedIcon: 'time',
    },
    Schedule: {
      component: ScheduleScreen,
      icon: 'calendar-outline',
      selectedIcon: 'calendar',
    },
  },
  screens: (
    <>
      <Stack.Screen name="Appointment" component={AppointmentScreen} />
      <Stack.Screen name="MyBookings" component={MyBookingsScreen} />
      <Stack.Screen name="Reassign" component={ReassignScreen} />
      <Stack.Screen name="FollowUps" component={FollowUpsScreen} />
      <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
      <Stack.Screen name="WeeklyHoursForm" component={WeeklyHoursFormScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'dailyWork',
      titleKey: 'navigation.tabs.MyBookings',
      icon: 'time-outline',
      route: { name: 'MyBookings', params: undefined },
      isVisible: membership =>
        membership?.role === 'owner' && membership.treatsPatients,
    },
    {
      group: 'dailyWork',
      titleKey: 'followUps.title',
      icon: 'call-outline',
      route: { name: 'FollowUps', params: undefined },
      isVisible: membership => membership?.organisation.type === 'clinic',
    },
    {
      group: 'setup',
      titleKey: 'workingHours.title',
      icon: 'calendar-number-outline',
      route: { name: 'WorkingHours', params: undefined },
      isVisible: membership => membership !== undefined,
    },
  ],
  notifications: appointmentNotifications,
} satisfies Area;
