import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import type { RootScreenProps } from '../../../routes/types';
import {
  useCreateCourseMutation,
  useUpdateCourseMutation,
  type Course,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getInstant, getLocalDate, getLocalTime } from '../../../utils/dates';

function getDefaultDates(course: Course | undefined) {
  if (!course) {
    return { startDate: '', startTime: '09:00', endDate: '', endTime: '17:00' };
  }
  const { start, end, timeZone } = course;
  return {
    startDate: getLocalDate(start, timeZone),
    startTime: getLocalTime(start, timeZone),
    endDate: getLocalDate(end, timeZone),
    endTime: getLocalTime(end, timeZone),
  };
}

type CourseValues = ReturnType<typeof getDefaultDates> &
  Record<'title' | 'description' | 'venue' | 'seats' | 'fee', string>;

/** Edits `course`, or creates a course that starts from `template` without its dates. */
export function useCourseForm(course: Course | undefined, template = course) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'CourseForm'>['navigation']>();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createCourse] = useCreateCourseMutation();
  const [updateCourse] = useUpdateCourseMutation();
  const { id: organisationId, timeZone } = organisation;

  function getBody({
    startDate,
    startTime,
    endDate,
    endTime,
    seats,
    ...fields
  }: CourseValues) {
    return {
      ...fields,
      start: getInstant(startDate, startTime, timeZone),
      end: getInstant(endDate, endTime, timeZone),
      seats: Number(seats),
    };
  }

  const form = useApiForm({
    record: course,
    defaultValues: {
      title: template?.title ?? '',
      description: template?.description ?? '',
      venue: template?.venue ?? organisation.address,
      seats: template?.seats.toString() ?? '',
      fee: template?.fee ?? '',
      ...getDefaultDates(course),
    },
    fieldNames: { start: 'startTime', end: 'endTime' },
    async onSubmit(values, idempotency) {
      if (course) {
        const changes = form.getChanges(getBody);
        // Without `end`, the server would move the end with the start.
        const end = changes.start ? getBody(values).end : changes.end;
        await updateCourse({
          organisationId,
          id: course.id,
          ...idempotency,
          body: { ...changes, end },
        }).unwrap();
        navigation.goBack();
      } else {
        await createCourse({
          ...idempotency,
          organisationId,
          body: getBody(values),
        }).unwrap();
        navigation.popTo('Home', { screen: 'Courses' });
      }
      showToast(t('academy.courseSaved'));
    },
  });

  return form;
}
