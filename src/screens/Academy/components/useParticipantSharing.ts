import { useShareDownload } from '../../../components/File/useShareDownload';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { Course } from '../../../services/api/generated';
import { getLocalDate } from '../../../utils/dates';
import { getLanguage } from '../../../utils/language/i18n';

/** Returns a function that shares a course's participants as a spreadsheet. */
export function useParticipantSharing(): (course: Course) => Promise<void> {
  const shareDownload = useShareDownload();
  return ({ id, academyId, start, timeZone }) =>
    shareDownload({
      path: buildApiPath('downloadCourseParticipants', {
        organisationId: academyId,
        id,
        locale: getLanguage(),
      }),
      fileName: `participants-${getLocalDate(start, timeZone)}.xlsx`,
    });
}
