import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  CheckboxRow,
  IconButton,
  ListCard,
  ListRow,
  MenuButton,
  Row,
  StatusBadge,
} from '../../../components/common';
import { ContactIcons } from '../../../components/Contact/ContactIcons';
import { isFreeCourse } from '../../../components/Course/courseText';
import type {
  Course,
  CourseParticipant,
} from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { layout } from '../../../styles';
import { formatInstantDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phone';
import { formatUserName } from '../../../utils/userNames';
import { useParticipantActions } from './useParticipantActions';

interface ParticipantCardProps {
  course: Course;
  participant: CourseParticipant;
}

export function ParticipantCard({ course, participant }: ParticipantCardProps) {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  const { setPaid, cancelEnrolment, deleteEnrolment } = useParticipantActions(
    course,
    participant,
  );
  const { phone, email, status, waitlistPosition, paid, allowedActions } =
    participant;
  const displayName = formatUserName(participant.displayName);
  // A cancelled enrolment keeps its mark until the academy has returned the fee.
  const hasPaidMark = paid || (status === 'enrolled' && !isFreeCourse(course));

  const menu = (
    <MenuButton
      title={displayName}
      items={[
        allowedActions.includes('cancel') && {
          icon: 'close-circle-outline',
          title: t('academy.cancelEnrolment'),
          isDestructive: true,
          onPress: cancelEnrolment,
        },
        allowedActions.includes('delete') && {
          icon: 'trash-outline',
          title: t('academy.deleteEnrolment'),
          isDestructive: true,
          onPress: deleteEnrolment,
        },
      ]}
    />
  );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={formatPhoneNumber(phone ?? email ?? '')}
        trailing={
          <Row>
            {waitlistPosition !== null && (
              <StatusBadge
                tone="warning"
                label={t('academy.positionNumber', {
                  position: waitlistPosition,
                })}
              />
            )}
            {menu}
          </Row>
        }
      />
      <Row>
        <View style={layout.fill}>
          {hasPaidMark ? (
            <CheckboxRow
              label={t('academy.paid')}
              value={paid}
              onChange={setPaid}
            />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t('academy.requestedOn', {
                date: formatInstantDate(
                  participant.requestedAt,
                  course.timeZone,
                  'dayAndMonth',
                ),
              })}
            </AppText>
          )}
        </View>
        {email !== null && (
          <IconButton
            icon="mail-outline"
            label={t('academy.sendEmail')}
            onPress={() => openUrl(`mailto:${email}`)}
          />
        )}
        <ContactIcons phone={phone} />
      </Row>
    </ListCard>
  );
}
