import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getPreferredTimeBody,
  type PreferredTimeValues,
} from '../../../components/BookingRequest/preference';
import { PreferredTimeFields } from '../../../components/BookingRequest/PreferredTimeFields';
import { Banner, FormSheet } from '../../../components/common';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateMoveRequestMutation,
  type MyAppointment,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatInstantDateTime } from '../../../utils/dates';

interface MoveRequestSheetProps {
  appointment: MyAppointment;
  onClose(): void;
}

export function MoveRequestSheet({
  appointment,
  onClose,
}: MoveRequestSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createMoveRequest] = useCreateMoveRequestMutation();
  const { id, clinic, start, dentistUserId, durationMin } = appointment;

  const form = useApiForm<PreferredTimeValues>({
    record: appointment,
    defaultValues: { preferredDate: '', preferredStart: '' },
    async onSubmit(values, idempotency) {
      const body = {
        ...getPreferredTimeBody(values),
        version: form.loadedVersion,
      };
      await createMoveRequest({ id, ...idempotency, body }).unwrap();
      showToast(t('patientView.requestSent'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('patientView.askToMove')}
      form={form}
      submitLabel={t('patientView.sendRequest')}
      isLongForm
      onClose={onClose}
    >
      <Banner
        tone="info"
        message={t('patientView.moveHint', {
          dateTime: formatInstantDateTime(start, clinic.timeZone),
        })}
      />
      <FormProvider {...form}>
        <PreferredTimeFields
          clinic={clinic}
          filter={{
            dentistUserId: dentistUserId ?? undefined,
            durationMin,
            movedAppointmentId: id,
          }}
        />
      </FormProvider>
    </FormSheet>
  );
}
