import { useTranslation } from 'react-i18next';
import {
  getPreferenceBody,
  type PreferenceValues,
} from '../../../components/BookingRequest/preference';
import { getDependantId, SELF } from '../../../components/Family/familyMembers';
import { useToast } from '../../../contexts/ToastContext';
import { useCreateBookingRequestMutation } from '../../../services/api/generated';
import { useApiForm, type ApiForm } from '../../../shared/hooks/useApiForm';

export interface BookAgainValues extends PreferenceValues {
  clinicId: string;
  /** SELF and the ids of dependants, with SELF first. Empty stands for a user who has no dependants. */
  familyMembers: string[];
}

export function useBookAgainForm(
  initialValues: Pick<BookAgainValues, 'clinicId' | 'familyMembers'>,
  onSent: () => void,
): ApiForm<BookAgainValues> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createRequest] = useCreateBookingRequestMutation();

  const form = useApiForm<BookAgainValues>({
    defaultValues: {
      ...initialValues,
      reason: '',
      dentistUserId: '',
      preferredDate: '',
      preferredStart: '',
    },
    async onSubmit(values, idempotency) {
      const [firstMember = SELF, ...companionDependantIds] =
        values.familyMembers;
      const body = {
        clinicId: values.clinicId,
        dependantId: getDependantId(firstMember),
        companionDependantIds,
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
