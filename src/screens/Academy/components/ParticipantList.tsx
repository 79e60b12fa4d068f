import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PagedList,
  SegmentedControl,
  Toolbar,
} from '../../../components/common';
import type { Course, EnrolmentStatus } from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useListCourseParticipantsPages } from '../../../services/api/generatedPages';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { AddParticipantSheet } from './AddParticipantSheet';
import { ParticipantRow } from './ParticipantRow';

interface ParticipantListProps {
  course: Course;
  initialStatus?: EnrolmentStatus;
}

export function ParticipantList({
  course,
  initialStatus = 'enrolled',
}: ParticipantListProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(initialStatus);
  const addSheet = useDisclosure();
  const isEnrolmentOpen = Date.parse(course.start) > useNow();
  const { id, academyId, enrolledCount, waitlistedCount } = course;
  const participantsQuery = useListCourseParticipantsPages({
    organisationId: academyId,
    id,
    status,
  });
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
        query={participantsQuery}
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
