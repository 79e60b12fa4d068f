import { useTranslation } from 'react-i18next';
import { AppText, InfoRow } from '../../../components/common';
import type { BannerActionsProps } from '../../../components/Notification/notificationDefinition';
import { useAccount } from '../../../contexts/SessionContext';
import {
  useGetBookingRequestQuery,
  type Organisation,
} from '../../../services/api/generated';
import { AnswerButtons } from './AnswerButtons';
import { getNewFileMessage } from './newFileMessage';
import { Proposal } from './Proposal';

function RequestAnswer({
  clinic,
  notification,
  onDone,
}: BannerActionsProps & { clinic: Organisation }) {
  const { t } = useTranslation();
  const { currentData: request } = useGetBookingRequestQuery({
    organisationId: clinic.id,
    id: notification.recordId,
  });

  if (!request) {
    return null;
  }
  if (!request.allowedActions.includes('accept')) {
    return (
      <AppText color="textSecondary">{t('requests.alreadyClosed')}</AppText>
    );
  }
  return (
    <>
      <InfoRow
        label={t('schedule.reason')}
        value={request.reason}
        maxLineCount={2}
      />
      <Proposal request={request} timeZone={clinic.timeZone} />
      {request.patientId === null && (
        <AppText variant="badge" color="warning">
          {getNewFileMessage(request)}
        </AppText>
      )}
      <AnswerButtons
        request={request}
        timeZone={clinic.timeZone}
        patientId={request.patientId}
        onAnswered={onDone}
      />
    </>
  );
}

export function RequestBannerActions(props: BannerActionsProps) {
  const membership = useAccount().memberships.find(
    ({ orgId }) => orgId === props.notification.organisationId,
  );
  return (
    membership && <RequestAnswer {...props} clinic={membership.organisation} />
  );
}
