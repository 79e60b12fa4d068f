import { CoursesScreen } from '../../screens/Academy/CoursesScreen';
import { EnrolmentsScreen } from '../../screens/Academy/EnrolmentsScreen';
import type { Tab } from './tab';

export const academyTabs: Tab[] = [
  {
    name: 'Courses',
    component: CoursesScreen,
    icon: 'school-outline',
    selectedIcon: 'school',
  },
  {
    name: 'Enrolments',
    component: EnrolmentsScreen,
    icon: 'people-outline',
    selectedIcon: 'people',
  },
];
