import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Banner,
  Card,
  Columns,
  DateTimeField,
  FormScreen,
  IntegerField,
  LoadingScreen,
  TextField,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetCourseQuery, type Course } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { isAwaitingData } from '../../services/api/queryStatus';
import { getToday } from '../../utils/dates';
import { getMovedEnd, type CourseDates } from './components/courseDates';
import { useCourseForm } from './components/useCourseForm';

interface CourseFormProps {
  course: Course | undefined;
  template: Course | undefined;
}

function CourseForm({ course, template }: CourseFormProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const form = useCourseForm(course, template);
  const { control } = form;
  const [startDate, startTime] = form.watch(['startDate', 'startTime']);
  const today = getToday(organisation.timeZone);
  const enrolledCount = course?.enrolledCount ?? 0;

  function moveEnd(newStart: Partial<CourseDates>) {
    const { endDate, endTime } = getMovedEnd(
      { ...form.getValues(), startDate, startTime },
      newStart,
    );
    if (endDate !== '') {
      form.setValue('endDate', endDate, { shouldValidate: true });
      form.setValue('endTime', endTime, { shouldValidate: true });
    }
  }

  return (
    <FormScreen
      title={t(course ? 'academy.editCourse' : 'academy.newCourse')}
      form={form}
    >
      {enrolledCount > 0 && (
        <Banner
          tone="info"
          icon="notifications-outline"
          message={t('academy.changeNote')}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('academy.courseTitle')}
          isRequired
          maxLength={inputLimits.createCourse.title.maxLength}
        />
        <Columns>
          <DateTimeField
            control={control}
            name="startDate"
            mode="date"
            label={t('academy.startDate')}
            onSelect={value => moveEnd({ startDate: value })}
            minimumDate={today}
            isRequired
          />
          <DateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t('academy.startTime')}
            onSelect={value => moveEnd({ startTime: value })}
            isRequired
          />
        </Columns>
        <Columns>
          <DateTimeField
            control={control}
            name="endDate"
            mode="date"
            label={t('academy.endDate')}
            minimumDate={startDate || today}
            isRequired
          />
          <DateTimeField
            control={control}
            name="endTime"
            mode="time"
            label={t('academy.endTime')}
            isRequired
          />
        </Columns>
        <Columns>
          <IntegerField
            control={control}
            name="seats"
            label={t('academy.seats')}
            hint={
              enrolledCount > 0
                ? t('academy.seatsHint', { enrolledCount })
                : undefined
            }
            min={inputLimits.createCourse.seats.minimum}
            max={inputLimits.createCourse.seats.maximum}
            isRequired
          />
          <AmountField
            control={control}
            name="fee"
            label={t('academy.fee')}
            hint={t('academy.feeHint')}
            currencyFormat={organisation}
            isRequired
          />
        </Columns>
      </Card>
      <Card>
        <TextField
          control={control}
          name="venue"
          label={t('academy.venue')}
          maxLength={inputLimits.createCourse.venue.maxLength}
        />
        <TextField
          control={control}
          name="description"
          label={t('academy.description')}
          multiline
          maxLength={inputLimits.createCourse.description.maxLength}
        />
      </Card>
    </FormScreen>
  );
}

export function CourseFormScreen({ route }: RootScreenProps<'CourseForm'>) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const { courseId, templateId } = route.params;
  const id = courseId ?? templateId;
  const courseQuery = useGetCourseQuery(
    id ? { organisationId, id } : skipToken,
  );
  const { currentData } = courseQuery;
  return isAwaitingData(courseQuery) ? (
    <LoadingScreen
      title={t(courseId ? 'academy.editCourse' : 'academy.newCourse')}
      query={courseQuery}
    />
  ) : (
    <CourseForm
      course={courseId ? currentData : undefined}
      template={currentData}
    />
  );
}
