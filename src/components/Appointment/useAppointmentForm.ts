import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useMembership,
  useOrganisation,
} from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type {
  Appointment,
  AppointmentDetail,
} from '../../services/api/generated';
import type { IdempotencyHeader } from '../../services/api/idempotency';
import { useApiForm, type ApiForm } from '../../shared/hooks/useApiForm';
import {
  getAppointmentBody,
  getAppointmentFormValues,
  type AppointmentFormValues,
} from './appointmentForm';
import { useBookingWrites } from './useBookingWrites';
import { useDentists } from './useDentists';

/** With an `id`, `appointment` is the one to edit. Without one, it holds the known fields of a new booking. */
export function useAppointmentForm(
  appointment: Partial<AppointmentDetail>,
  onSaved: (appointment: Appointment) => void,
): ApiForm<AppointmentFormValues> {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timeZone } = useOrganisation();
  const { id: userId } = useAccount();
  const { currentData: dentists } = useDentists();
  const { bookVisit, bookSeries, editVisit } = useBookingWrites();
  const { id, isWalkIn } = appointment;
  const isOwnBooking = useMembership()?.role === 'dentist' && !id;

  function saveValues(
    values: AppointmentFormValues,
    idempotency: IdempotencyHeader,
  ): Promise<Appointment | undefined> {
    if (id) {
      const changes = form.getChanges(edited =>
        getAppointmentBody(edited, timeZone),
      );
      return editVisit({ id, isWalkIn }, values, changes, idempotency);
    }
    return values.repeat === 'none'
      ? bookVisit(values, idempotency)
      : bookSeries(values, values.repeat, idempotency);
  }

  const form = useApiForm({
    record: appointment,
    defaultValues: getAppointmentFormValues(
      {
        ...appointment,
        dentistUserId:
          appointment.dentistUserId ?? (isOwnBooking ? userId : null),
      },
      timeZone,
    ),
    fieldNames: { start: 'date', durationMin: 'duration' },
    async onSubmit(values, idempotency) {
      const savedAppointment = await saveValues(values, idempotency);
      if (savedAppointment) {
        const bookedMessage =
          values.repeat === 'none'
            ? t('schedule.booked')
            : t('schedule.series.booked');
        showToast(id ? t('common.saved') : bookedMessage);
        onSaved(savedAppointment);
      }
    },
  });

  // A saved visit keeps a dentist who has left. Otherwise the selection must be bookable, and defaults to the only dentist.
  const { setValue } = form;
  const selectedId = form.watch('dentistUserId');
  const isSavedDentist =
    id !== undefined && selectedId === appointment.dentistUserId;
  const needsDefault =
    !isSavedDentist &&
    dentists?.every(dentist => dentist.userId !== selectedId);
  const onlyDentistId =
    dentists?.length === 1 ? dentists[0]?.userId : undefined;
  useEffect(() => {
    if (needsDefault) {
      setValue('dentistUserId', onlyDentistId ?? '');
    }
  }, [needsDefault, onlyDentistId, setValue]);

  return form;
}
