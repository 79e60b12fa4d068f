import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useMembership,
  useOrganisation,
} from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useCreateAppointmentMutation,
  useUpdateAppointmentMutation,
  type AppointmentDetail,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { FormSheet } from '../common';
import { PatientField } from '../Patient/PatientField';
import { AppointmentFields } from './AppointmentFields';
import {
  getAppointmentBody,
  getAppointmentFormValues,
  type AppointmentFormValues,
} from './appointmentForm';
import { ConflictBanner } from './ConflictBanner';
import { useDentists } from './useDentists';

interface AppointmentSheetProps {
  /** With an `id`, the appointment to edit. Without one, the known fields of a new booking. */
  appointment: Partial<AppointmentDetail>;
  onSaved?(appointment: AppointmentDetail): void;
  onClose(): void;
}

export function AppointmentSheet({
  appointment,
  onSaved,
  onClose,
}: AppointmentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const { currentData: dentists } = useDentists();
  const [createAppointment] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const { id } = appointment;
  const { id: userId } = useAccount();
  const isOwnBooking = useMembership()?.role === 'dentist' && !id;
  const dentistUserId =
    appointment.dentistUserId ?? (isOwnBooking ? userId : null);

  function getBody(values: AppointmentFormValues) {
    return getAppointmentBody(values, timeZone);
  }

  const form = useApiForm({
    record: appointment,
    defaultValues: getAppointmentFormValues(
      { ...appointment, dentistUserId },
      timeZone,
    ),
    fieldNames: { start: 'date', durationMin: 'duration' },
    async onSubmit(values, idempotency) {
      const request = id
        ? updateAppointment({
            organisationId,
            id,
            ...idempotency,
            body: form.getChanges(getBody),
          })
        : createAppointment({
            organisationId,
            ...idempotency,
            body: { ...getBody(values), patientId: values.patient.id },
          });
      const savedAppointment = await request.unwrap();
      showToast(id ? t('common.saved') : t('schedule.booked'));
      onSaved?.(savedAppointment);
      onClose();
    },
  });

  const { setValue } = form;
  const onlyDentistId =
    dentists?.length === 1 ? dentists[0]?.userId : undefined;
  useEffect(() => {
    if (onlyDentistId && !appointment.dentistUserId) {
      setValue('dentistUserId', onlyDentistId);
    }
  }, [onlyDentistId, appointment.dentistUserId, setValue]);

  const nextFreeStart = form.submitError?.params?.nextFreeStart;
  return (
    <FormSheet
      title={id ? t('schedule.edit') : t('schedule.bookAppointment')}
      form={form}
      isLongForm
      errorBanner={
        typeof nextFreeStart === 'string' && (
          <ConflictBanner form={form} nextFreeStart={nextFreeStart} />
        )
      }
      onClose={onClose}
    >
      {!id && <PatientField control={form.control} name="patient" />}
      <AppointmentFields control={form.control} />
    </FormSheet>
  );
}
