import { useState } from 'react';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { EnrolmentStatus } from '../../../services/api/generated';
import { useListCourseParticipantsPages } from '../../../services/api/generatedPages';

export type Participants = ReturnType<typeof useParticipants>;

/** Loads the participants of a course who have the selected status. */
export function useParticipants(
  courseId: string,
  initialStatus: EnrolmentStatus = 'enrolled',
) {
  const [status, setStatus] = useState(initialStatus);
  const query = useListCourseParticipantsPages({
    organisationId: useOrganisation().id,
    id: courseId,
    status,
  });
  return { query, status, setStatus };
}
