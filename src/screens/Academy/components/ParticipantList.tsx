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
import { ParticipantCard } from './ParticipantCard';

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
        renderItem={participant => (
          <ParticipantCard course={course} participant={participant} />
        )}
        emptyState={{
          icon: 'people-outline',
          message: t(`academy.noParticipants.${status}`),
        }}
      />
    </>
  );
}
