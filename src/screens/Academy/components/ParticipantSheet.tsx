import { useTranslation } from 'react-i18next';
import {
  Banner,
  BottomSheet,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { ContactButtons } from '../../../components/Contact/ContactButtons';
import { formatCourseFee } from '../../../components/Course/courseText';
import type {
  Course,
  CourseParticipant,
} from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { formatInstantDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';
import { useParticipantActions } from './useParticipantActions';

interface ParticipantSheetProps {
  course: Course;
  participant: CourseParticipant;
  onClose(): void;
}

export function ParticipantSheet({
  course,
  participant,
  onClose,
}: ParticipantSheetProps) {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  const { cancelEnrolment, deleteEnrolment } = useParticipantActions(
    course,
    participant,
  );
  const { phone, email, paid, requestedAt, allowedActions } = participant;

  return (
    <BottomSheet
      title={formatUserName(participant.displayName)}
      onClose={onClose}
    >
      <InfoRow
        icon="cash-outline"
        label={t('academy.fee')}
        value={joinDetails(
          formatCourseFee(course, participant),
          paid && t('academy.paid'),
        )}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('academy.signedUp')}
        value={formatInstantDate(requestedAt, course.timeZone)}
      />
      <InfoRow
        icon="call-outline"
        label={t('common.phone')}
        value={phone && formatPhoneNumber(phone)}
      />
      {participant.userId === null && (
        <Banner tone="neutral" message={t('academy.guestNote')} />
      )}
      {phone !== null && <ContactButtons phone={phone} />}
      {email !== null && (
        <ListRow
          icon="mail-outline"
          title={t('academy.sendEmail')}
          subtitle={email}
          onPress={() => openUrl(`mailto:${email}`)}
        />
      )}
      {allowedActions.includes('cancel') && (
        <ListRow
          icon="close-circle-outline"
          title={t('academy.cancelEnrolment')}
          isDestructive
          onPress={cancelEnrolment}
        />
      )}
      {allowedActions.includes('delete') && (
        <ListRow
          icon="trash-outline"
          title={t('academy.deleteEnrolment')}
          isDestructive
          onPress={deleteEnrolment}
        />
      )}
    </BottomSheet>
  );
}
