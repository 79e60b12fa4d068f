import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common';
import type { BannerActionsProps } from '../../../components/Notification/notificationDefinition';
import { useAccount } from '../../../contexts/SessionContext';
import {
  useGetBookingRequestQuery,
  type Organisation,
} from '../../../services/api/generated';
import { AnswerButtons } from './AnswerButtons';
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
  if (request.status !== 'requested') {
    return (
      <AppText color="textSecondary">{t('requests.alreadyClosed')}</AppText>
    );
  }
  return (
    <>
      <Proposal request={request} timeZone={clinic.timeZone} />
      {request.patientId === null && (
        <AppText variant="badge" color="warning">
          {request.hasNamesake
            ? t('requests.hasNamesake')
            : t('requests.willCreateFile')}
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
