import { useTranslation } from 'react-i18next';
import {
  Banner,
  DenseRow,
  IconButton,
  InfoRow,
} from '../../../components/common';
import type {
  BookedVisit,
  BookingRequest,
  BookingRequestPerson,
} from '../../../services/api/generated';
import { formatInstantDateTime, formatInstantTime } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import {
  formatFileOutcome,
  getPersonFile,
  type FileChoices,
  type PatientFile,
} from './fileChoices';

const MAX_LISTED_VISIT_COUNT = 3;

/** Returns one line for each of the first visits, and a count of the rest. */
function formatVisitTimes(visits: BookedVisit[], timeZone: string): string {
  const lines = visits
    .slice(0, MAX_LISTED_VISIT_COUNT)
    .map(visit => formatInstantDateTime(visit.start, timeZone));
  const visitCount = visits.length - lines.length;
  if (visitCount > 0) {
    lines.push(i18n.t('requests.moreVisits', { visitCount }));
  }
  return lines.join('\n');
}

function formatFileName(file: PatientFile | null): string {
  return file
    ? i18n.t('requests.namedFile', { name: file.name })
    : i18n.t('requests.newLinkedFile');
}

interface PersonDetailsProps {
  request: BookingRequest;
  person: BookingRequestPerson;
  choices: FileChoices;
  timeZone: string;
  onChooseFile?(): void;
}

/** Says which file Accept books for one person, and what that file already holds. */
export function PersonDetails({
  request,
  person,
  choices,
  timeZone,
  onChooseFile,
}: PersonDetailsProps) {
  const { t } = useTranslation();
  const { proposedSlot } = person;
  const name = person.dependantName ?? request.requesterName;
  const isFamily = request.companions.length > 0;
  const canChangeFile = !person.isLinked && request.movedAppointmentId === null;
  const file = getPersonFile(person, choices);
  const otherVisits =
    file?.bookedVisits?.filter(
      visit => visit.id !== request.movedAppointmentId,
    ) ?? [];

  return (
    <>
      {isFamily && (
        <DenseRow
          title={name}
          subtitle={file === undefined ? undefined : formatFileName(file)}
          alert={file === undefined ? t('requests.hasCandidates') : undefined}
          value={
            proposedSlot
              ? formatInstantTime(proposedSlot.start, timeZone)
              : undefined
          }
          action={
            canChangeFile &&
            onChooseFile && (
              <IconButton
                icon="folder-outline"
                label={t('requests.whichFile', { name })}
                onPress={onChooseFile}
              />
            )
          }
        />
      )}
      {!isFamily && canChangeFile && (
        <Banner
          tone={file === undefined ? 'warning' : 'neutral'}
          message={formatFileOutcome(request, file)}
          action={
            onChooseFile && {
              label: t('requests.chooseFile'),
              onPress: onChooseFile,
            }
          }
        />
      )}
      {file?.archived && (
        <InfoRow
          icon="archive-outline"
          label={t('requests.file')}
          value={t('requests.archived')}
          valueColor="warning"
        />
      )}
      <InfoRow
        icon="time-outline"
        label={t('requests.alreadyBooked')}
        value={formatVisitTimes(otherVisits, timeZone)}
        valueColor="warning"
      />
    </>
  );
}
