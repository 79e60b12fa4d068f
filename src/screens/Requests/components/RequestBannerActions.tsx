import { useTranslation } from 'react-i18next';
import { AppText, InfoRow } from '../../../components/common';
import type { BannerActionsProps } from '../../../components/Notification/notificationDefinition';
import { useNotifications } from '../../../contexts/NotificationContext';
import { useAccount } from '../../../contexts/SessionContext';
import {
  useGetBookingRequestQuery,
  type BookingRequest,
  type BookingRequestPerson,
  type Organisation,
} from '../../../services/api/generated';
import { formatInstantDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { AnswerButtons } from './AnswerButtons';
import { findUndecidedPerson, listRequestPeople } from './fileChoices';
import { PersonDetails } from './PersonDetails';
import { Proposal } from './Proposal';
import { useRequestAcceptance } from './useRequestAcceptance';

interface ClinicActionsProps extends BannerActionsProps {
  clinic: Organisation;
}

function RequestAnswer({
  request,
  clinic: { timeZone },
  notification,
  onDone,
}: ClinicActionsProps & { request: BookingRequest }) {
  const { t } = useTranslation();
  const { openNotification } = useNotifications();
  const { acceptProposal } = useRequestAcceptance(request, timeZone, onDone);
  const needsChoice = findUndecidedPerson(request, {}) !== undefined;

  function openRequest() {
    onDone();
    openNotification(notification);
  }

  /** One line for each person keeps the banner of a family within the screen. */
  function renderFamilyMember(person: BookingRequestPerson) {
    const { id, patientId, patientName, hasNamesake, archived, bookedVisits } =
      person;
    return (
      <AppText key={id} variant="caption" numberOfLines={2}>
        {joinDetails(
          patientName,
          hasNamesake
            ? t('requests.hasCandidates')
            : t(
                patientId === null
                  ? 'requests.newFileShort'
                  : 'requests.existingFile',
              ),
          archived && t('requests.archived'),
          bookedVisits.length > 0 && t('requests.alreadyBooked'),
        )}
      </AppText>
    );
  }

  return (
    <>
      <InfoRow
        label={
          request.isNewPatient ? t('requests.newPatient') : t('schedule.reason')
        }
        value={request.reason}
        maxLineCount={2}
      />
      <InfoRow
        label={t('requests.bookedFor')}
        value={
          request.bookedStart &&
          formatInstantDateTime(request.bookedStart, timeZone)
        }
      />
      <Proposal request={request} timeZone={timeZone} />
      {request.companions.length > 0 ? (
        listRequestPeople(request).map(renderFamilyMember)
      ) : (
        <PersonDetails
          request={request}
          person={request}
          choices={{}}
          timeZone={timeZone}
        />
      )}
      <AnswerButtons
        request={request}
        acceptLabel={needsChoice ? t('requests.chooseFile') : undefined}
        onAccept={needsChoice ? openRequest : () => acceptProposal({})}
        onDeclined={onDone}
      />
    </>
  );
}

function ClinicActions(props: ClinicActionsProps) {
  const { t } = useTranslation();
  const { currentData: request } = useGetBookingRequestQuery({
    organisationId: props.clinic.id,
    id: props.notification.recordId,
  });

  if (!request) {
    return null;
  }
  return request.allowedActions.includes('accept') ? (
    <RequestAnswer {...props} request={request} />
  ) : (
    <AppText color="textSecondary">{t('requests.alreadyClosed')}</AppText>
  );
}

export function RequestBannerActions(props: BannerActionsProps) {
  const membership = useAccount().memberships.find(
    ({ orgId }) => orgId === props.notification.organisationId,
  );
  return (
    membership && <ClinicActions {...props} clinic={membership.organisation} />
  );
}
