import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Banner,
  Card,
  Columns,
  DateTimeField,
  FormScreen,
  IntegerField,
  TextField,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useCreateCourseMutation,
  useUpdateCourseMutation,
  type Course,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import {
  getInstant,
  getLocalDate,
  getLocalTime,
  getToday,
} from '../../utils/dates';

const MAX_SEAT_COUNT = 10_000;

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

export function CourseFormScreen({
  navigation,
  route,
}: RootScreenProps<'CourseForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createCourse] = useCreateCourseMutation();
  const [updateCourse] = useUpdateCourseMutation();
  const { id: organisationId, timeZone } = organisation;
  const { course, template = course } = route.params;

  const form = useApiForm({
    defaultValues: {
      title: template?.title ?? '',
      description: template?.description ?? '',
      venue: template?.venue ?? organisation.address,
      seats: template?.seats.toString() ?? '',
      fee: template?.fee ?? '',
      ...getDefaultDates(course),
    },
    fieldNames: { start: 'startTime', end: 'endTime' },
    async onSubmit(
      { startDate, startTime, endDate, endTime, seats, ...fields },
      idempotency,
    ) {
      const body = {
        ...fields,
        start: getInstant(startDate, startTime, timeZone),
        end: getInstant(endDate, endTime, timeZone),
        seats: Number(seats),
      };
      if (course) {
        await updateCourse({ organisationId, id: course.id, body }).unwrap();
        navigation.goBack();
      } else {
        await createCourse({ ...idempotency, organisationId, body }).unwrap();
        navigation.popTo('Home', { screen: 'Courses' });
      }
      showToast(t('academy.courseSaved'));
    },
  });
  const { control, getValues, setValue } = form;
  const startDate = form.watch('startDate');
  const today = getToday(timeZone);
  const enrolledCount = course?.enrolledCount ?? 0;

  // Most courses last one day, so the end follows the start unless it is already later.
  useEffect(() => {
    if (getValues('endDate') < startDate) {
      setValue('endDate', startDate, { shouldValidate: true });
    }
  }, [startDate, getValues, setValue]);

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
          maxLength={120}
        />
        <Columns>
          <DateTimeField
            control={control}
            name="startDate"
            mode="date"
            label={t('academy.startDate')}
            minimumDate={today}
            isRequired
          />
          <DateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t('academy.startTime')}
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
            min={1}
            max={MAX_SEAT_COUNT}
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
          maxLength={300}
        />
        <TextField
          control={control}
          name="description"
          label={t('academy.description')}
          multiline
          maxLength={4000}
        />
      </Card>
    </FormScreen>
  );
}
