import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import {
  useUpdateBookingRequestMutation,
  type MyBookingRequest,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { FormSheet } from '../common';
import { getPreferenceBody, type PreferenceValues } from './preference';
import { PreferenceFields } from './PreferenceFields';
import { PreferredTimeFields } from './PreferredTimeFields';

interface ChangeRequestSheetProps {
  request: MyBookingRequest;
  onClose(): void;
}

export function ChangeRequestSheet({
  request,
  onClose,
}: ChangeRequestSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateRequest] = useUpdateBookingRequestMutation();

  const form = useApiForm<PreferenceValues>({
    record: request,
    defaultValues: {
      reason: request.reason,
      dentistUserId: request.dentistUserId ?? '',
      preferredDate: request.preferredDate,
      preferredStart: request.preferredStart ?? '',
    },
    async onSubmit(_values, idempotency) {
      await updateRequest({
        id: request.id,
        ...idempotency,
        body: form.getChanges(getPreferenceBody),
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('patientView.changeRequest')}
      form={form}
      isLongForm
      onClose={onClose}
    >
      <FormProvider {...form}>
        {request.movedAppointmentId === null ? (
          <PreferenceFields
            clinic={request.clinic}
            personCount={request.companions.length + 1}
          />
        ) : (
          <PreferredTimeFields
            clinic={request.clinic}
            filter={{
              dentistUserId: request.dentistUserId ?? undefined,
              durationMin: request.durationMin,
              movedAppointmentId: request.movedAppointmentId,
            }}
          />
        )}
      </FormProvider>
    </FormSheet>
  );
}
