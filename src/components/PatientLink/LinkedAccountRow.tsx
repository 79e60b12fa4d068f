import { useTranslation } from 'react-i18next';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import {
  useUnlinkAccountMutation,
  type LinkedAccount,
  type Patient,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { formatInstantDate } from '../../utils/dates';
import { formatPhoneNumber } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import { Avatar, IconButton, ListRow } from '../common';

interface LinkedAccountRowProps {
  patient: Patient;
  account: LinkedAccount;
}

export function LinkedAccountRow({ patient, account }: LinkedAccountRowProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId, timeZone } = useOrganisation();
  const canManage = usePermission('operations.manage');
  const [unlinkAccount] = useUnlinkAccountMutation();
  const { displayName } = account;
  const roleText = joinDetails(
    account.relation === null
      ? t('patients.patient')
      : t('patientLinks.guardian'),
    t('patientLinks.since', {
      date: formatInstantDate(account.createdAt, timeZone),
    }),
  );

  function handleUnlink() {
    return runAction({
      confirmation: {
        title: t('patientLinks.end'),
        message: t('patientLinks.endAccountMessage', {
          accountName: displayName,
          patientName: patient.name,
        }),
        confirmLabel: t('patientLinks.end'),
        isDestructive: true,
      },
      run: () =>
        unlinkAccount({
          organisationId,
          id: patient.id,
          linkId: account.id,
        }).unwrap(),
      successMessage: t('patientLinks.ended'),
    });
  }

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={`${roleText}\n${formatPhoneNumber(account.destination)}`}
      trailing={
        canManage && (
          <IconButton
            icon="person-remove-outline"
            color="danger"
            label={t('patientLinks.endNamed', { name: displayName })}
            onPress={handleUnlink}
          />
        )
      }
    />
  );
}
