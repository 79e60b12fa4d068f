import { useTranslation } from 'react-i18next';
import {
  Banner,
  FormSheet,
  PhoneField,
  TextField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useAddCourseParticipantMutation,
  type Course,
  type EnrolmentStatus,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface AddParticipantSheetProps {
  course: Course;
  onAdded(status: EnrolmentStatus): void;
  onClose(): void;
}

export function AddParticipantSheet({
  course,
  onAdded,
  onClose,
}: AddParticipantSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, country } = useOrganisation();
  const [addParticipant] = useAddCourseParticipantMutation();

  const form = useApiForm({
    defaultValues: { name: '', phone: '' },
    async onSubmit(body, idempotency) {
      const { status, displayName: name } = await addParticipant({
        organisationId,
        id: course.id,
        ...idempotency,
        body,
      }).unwrap();
      showToast(
        t(
          status === 'enrolled'
            ? 'academy.guestEnrolled'
            : 'academy.guestWaitlisted',
          { name },
        ),
      );
      onAdded(status);
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('academy.addParticipant')}
      form={form}
      onClose={onClose}
    >
      {course.enrolledCount >= course.seats && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t('academy.guestFullNote')}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        maxLength={inputLimits.addCourseParticipant.name.maxLength}
        autoCapitalize="words"
        isRequired
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('common.mobileNumber')}
        hint={t('academy.guestNote')}
        defaultCountry={country}
        isRequired
      />
    </FormSheet>
  );
}
