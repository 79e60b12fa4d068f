import { courseNotifications } from '../../components/Course/courseNotifications';
import { CourseFormScreen } from '../../screens/Academy/CourseFormScreen';
import { CourseManagementScreen } from '../../screens/Academy/CourseManagementScreen';
import { CoursesScreen } from '../../screens/Academy/CoursesScreen';
import { EnrolmentsScreen } from '../../screens/Academy/EnrolmentsScreen';
import { AcademyCoursesScreen } from '../../screens/Courses/AcademyCoursesScreen';
import { CourseDetailScreen } from '../../screens/Courses/CourseDetailScreen';
import { MyCoursesScreen } from '../../screens/Courses/MyCoursesScreen';
import type { EnrolmentStatus } from '../../services/api/generated';
import { Stack } from '../Stack';
import type { Area } from './area';

export type AcademyRoutes = {
  /** Edits `courseId`, or creates one that starts from `templateId` without its dates. */
  CourseForm: { courseId?: string; templateId?: string };
  /** Opens on the enrolments with `enrolmentStatus` when that is given. */
  CourseManagement: { courseId: string; enrolmentStatus?: EnrolmentStatus };
  /** Without `academyId`, the courses of every academy in the user's country. */
  AcademyCourses: { academyId?: string };
  CourseDetail: { courseId: string };
  MyCourses: undefined;
};

export const academyArea = {
  tabs: {
    Courses: {
      component: CoursesScreen,
      icon: 'school-outline',
      selectedIcon: 'school',
    },
    Enrolments: {
      component: EnrolmentsScreen,
      icon: 'people-outline',
      selectedIcon: 'people',
    },
  },
  screens: (
    <>
      <Stack.Screen name="CourseForm" component={CourseFormScreen} />
      <Stack.Screen
        name="CourseManagement"
        component={CourseManagementScreen}
      />
      <Stack.Screen name="AcademyCourses" component={AcademyCoursesScreen} />
      <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
      <Stack.Screen name="MyCourses" component={MyCoursesScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'dailyWork',
      titleKey: 'academy.myCourses',
      icon: 'school-outline',
      route: { name: 'MyCourses', params: undefined },
      isVisible: () => true,
    },
  ],
  notifications: courseNotifications,
} satisfies Area;
