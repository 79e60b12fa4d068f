import { useTranslation } from 'react-i18next';
import {
  getPreferenceBody,
  type PreferenceValues,
} from '../../../components/BookingRequest/preference';
import {
  getDependantId,
  SELF,
} from '../../../components/Family/FamilyMemberField';
import { useToast } from '../../../contexts/ToastContext';
import { useCreateBookingRequestMutation } from '../../../services/api/generated';
import { useApiForm, type ApiForm } from '../../../shared/hooks/useApiForm';

export interface BookAgainValues extends PreferenceValues {
  clinicId: string;
  familyMember: string;
}

export function useBookAgainForm(
  initialClinicId: string,
  onSent: () => void,
): ApiForm<BookAgainValues> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createRequest] = useCreateBookingRequestMutation();

  const form = useApiForm<BookAgainValues>({
    defaultValues: {
      clinicId: initialClinicId,
      familyMember: SELF,
      reason: '',
      preferredDate: '',
      preferredStart: '',
    },
    async onSubmit(values, idempotency) {
      const body = {
        clinicId: values.clinicId,
        dependantId: getDependantId(values.familyMember),
        ...getPreferenceBody(values),
      };
      await createRequest({ ...idempotency, body }).unwrap();
      showToast(t('patientView.requestSent'));
      onSent();
      form.reset();
    },
  });
  return form;
}
