import { useTranslation } from 'react-i18next';
import { usePermission } from '../../contexts/SessionContext';
import {
  useListLinkedAccountsQuery,
  useRevokePatientLinkCodesMutation,
  type Patient,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import {
  AppText,
  Banner,
  BottomSheet,
  QueryView,
  SectionTitle,
} from '../common';
import { InviteButton } from './InviteButton';
import { LinkedAccountRow } from './LinkedAccountRow';

interface PatientLinksSheetProps {
  patient: Patient;
  onClose(): void;
}

/** Any member sees the linked accounts. Inviting and unlinking need `operations.manage`. */
export function PatientLinksSheet({
  patient,
  onClose,
}: PatientLinksSheetProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const canManage = usePermission('operations.manage');
  const patientArgs = { organisationId: patient.clinicId, id: patient.id };
  const accountsQuery = useListLinkedAccountsQuery(patientArgs);
  const [revokeCodes] = useRevokePatientLinkCodesMutation();
  const { name } = patient;

  function handleRevoke() {
    return runAction({
      confirmation: {
        title: t('patientLinks.revokeTitle'),
        message: t('patientLinks.revokeMessage', { name }),
        confirmLabel: t('patientLinks.revoke'),
        isDestructive: true,
      },
      run: () => revokeCodes(patientArgs).unwrap(),
      successMessage: t('patientLinks.revoked'),
    });
  }

  return (
    <BottomSheet
      title={t('patientLinks.title')}
      footer={canManage && <InviteButton patient={patient} />}
      onClose={onClose}
    >
      <AppText>{t('patientLinks.explanation', { name })}</AppText>
      <SectionTitle title={t('patientLinks.linkedAccounts')} />
      <QueryView query={accountsQuery}>
        {({ items, unusedCodeCount }) => (
          <>
            {items.map(account => (
              <LinkedAccountRow
                key={account.id}
                patient={patient}
                account={account}
              />
            ))}
            {items.length === 0 && (
              <AppText>{t('patientLinks.nobodyLinked')}</AppText>
            )}
            {canManage && unusedCodeCount > 0 && (
              <Banner
                tone="info"
                message={t('patientLinks.unusedCodes', {
                  count: unusedCodeCount,
                })}
                action={{
                  label: t('patientLinks.revoke'),
                  onPress: handleRevoke,
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}
