import { useTranslation } from 'react-i18next';
import {
  PagedList,
  SegmentedControl,
  Toolbar,
} from '../../../components/common';
import type { Course } from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { AddParticipantSheet } from './AddParticipantSheet';
import { ParticipantRow } from './ParticipantRow';
import type { Participants } from './useParticipants';

interface ParticipantListProps {
  course: Course;
  participants: Participants;
}

export function ParticipantList({
  course,
  participants: { query, status, setStatus },
}: ParticipantListProps) {
  const { t } = useTranslation();
  const addSheet = useDisclosure();
  const isEnrolmentOpen = Date.parse(course.start) > useNow();
  const { enrolledCount, waitlistedCount } = course;

  return (
    <>
      <Toolbar>
        <SegmentedControl
          options={enumValues.EnrolmentStatus.map(value => ({
            value,
            label: t(`academy.segments.${value}`, {
              enrolledCount,
              waitlistedCount,
            }),
          }))}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedList
        query={query}
        isDense
        mainAction={
          isEnrolmentOpen && {
            label: t('academy.addParticipant'),
            onPress: addSheet.open,
          }
        }
        renderItem={participant => (
          <ParticipantRow course={course} participant={participant} />
        )}
        emptyState={{
          icon: 'people-outline',
          message: t(`academy.noParticipants.${status}`),
        }}
      />
      {addSheet.isOpen && (
        <AddParticipantSheet
          course={course}
          onAdded={setStatus}
          onClose={addSheet.close}
        />
      )}
    </>
  );
}
