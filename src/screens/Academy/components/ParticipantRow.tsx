import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow, DenseRow } from '../../../components/common';
import {
  formatCourseFee,
  isFreeCourse,
} from '../../../components/Course/courseText';
import type {
  Course,
  CourseParticipant,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatPhoneNumber } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';
import { ParticipantSheet } from './ParticipantSheet';
import { useParticipantActions } from './useParticipantActions';

interface ParticipantRowProps {
  course: Course;
  participant: CourseParticipant;
}

export function ParticipantRow({ course, participant }: ParticipantRowProps) {
  const { t } = useTranslation();
  const { setPaid } = useParticipantActions(course, participant);
  const sheet = useDisclosure();
  const {
    phone,
    email,
    status,
    waitlistPosition: position,
    paid,
  } = participant;
  // A cancelled enrolment keeps its mark until the academy has returned the fee.
  const hasPaidMark =
    paid || (status === 'enrolled' && !isFreeCourse(participant));

  return (
    <>
      <DenseRow
        title={formatUserName(participant.displayName)}
        subtitle={joinDetails(
          formatCourseFee(course, participant),
          phone ? formatPhoneNumber(phone) : email,
        )}
        value={
          position === null
            ? undefined
            : t('academy.positionNumber', { position })
        }
        valueColor="warning"
        action={
          hasPaidMark && (
            <View style={styles.paidMark}>
              <CheckboxRow
                label={t('academy.paid')}
                value={paid}
                onChange={setPaid}
              />
            </View>
          )
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ParticipantSheet
          course={course}
          participant={participant}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paidMark: { minWidth: 92 },
});
