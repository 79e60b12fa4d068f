import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Divider,
  FormSheet,
  InfoRow,
} from '../../../components/common';
import {
  formatCourseDates,
  formatCourseFee,
  isFreeCourse,
} from '../../../components/Course/courseText';
import { useAccount } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateEnrolmentMutation,
  type Course,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatPhoneNumber } from '../../../utils/phone';

interface EnrolSheetProps {
  course: Course;
  isFull: boolean;
  onClose(): void;
}

export function EnrolSheet({ course, isFull, onClose }: EnrolSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { displayName, phone, email } = useAccount();
  const [createEnrolment] = useCreateEnrolmentMutation();

  const form = useApiForm({
    record: course,
    defaultValues: {},
    async onSubmit(_values, idempotency) {
      const { status } = await createEnrolment({
        ...idempotency,
        body: { courseId: course.id, version: form.loadedVersion },
      }).unwrap();
      // The last seat can go while the sheet is open, so the response words the toast.
      showToast(
        t(
          status === 'enrolled'
            ? 'academy.nowEnrolled'
            : 'academy.nowWaitlisted',
        ),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(isFull ? 'academy.joinWaitlist' : 'academy.enrol')}
      submitLabel={t(
        isFull ? 'academy.joinWaitlist' : 'academy.confirmEnrolment',
      )}
      form={form}
      onClose={onClose}
    >
      <AppText variant="heading">{course.title}</AppText>
      <InfoRow
        icon="calendar-outline"
        label={t('common.date')}
        value={formatCourseDates(course)}
      />
      <InfoRow
        icon="cash-outline"
        label={t('academy.fee')}
        value={formatCourseFee(course)}
      />
      {!isFreeCourse(course) && (
        <AppText variant="caption" color="textSecondary">
          {t('academy.paymentNote')}
        </AppText>
      )}
      {isFull && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t('academy.fullNote', {
            position: course.waitlistedCount + 1,
          })}
        />
      )}
      <Divider />
      <AppText variant="label">
        {t('academy.privacyNote', { academyName: course.academyName })}
      </AppText>
      <InfoRow
        icon="person-outline"
        label={t('common.name')}
        value={displayName}
      />
      <InfoRow
        icon="call-outline"
        label={t('common.phone')}
        value={phone && formatPhoneNumber(phone)}
      />
      <InfoRow icon="mail-outline" label={t('common.email')} value={email} />
    </FormSheet>
  );
}
