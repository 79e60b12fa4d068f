import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, type IconName } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { AuditAction, AuditEntry } from '../../../services/api/generated';
import { layout, spacing } from '../../../styles';
import { formatInstantTime } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import { formatMoney, type CurrencyFormat } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';

const ACTION_ICONS: Record<AuditAction, IconName> = {
  health_file_read: 'eye-outline',
  health_file_changed: 'create-outline',
  visit_deleted: 'trash-outline',
  visit_note_removed: 'trash-outline',
  consent_signed: 'document-text-outline',
  consent_deleted: 'trash-outline',
  account_linked: 'link-outline',
  account_unlinked: 'unlink-outline',
  patient_deleted: 'trash-outline',
  patients_merged: 'git-merge-outline',
  payment_corrected: 'cash-outline',
  payment_deleted: 'trash-outline',
  payment_refunded: 'arrow-undo-outline',
  invoice_corrected: 'receipt-outline',
  invoice_voided: 'ban-outline',
  debt_written_off: 'cash-outline',
  write_off_corrected: 'cash-outline',
  write_off_deleted: 'cash-outline',
  expense_changed: 'wallet-outline',
  expense_deleted: 'trash-outline',
  expense_removed_by_partner: 'trash-outline',
  member_invited: 'mail-outline',
  invitation_revoked: 'close-circle-outline',
  member_joined: 'person-add-outline',
  member_changed: 'key-outline',
  member_removed: 'person-remove-outline',
  member_left: 'exit-outline',
  organisation_deleted: 'trash-outline',
  organisation_restored: 'refresh-outline',
  records_imported: 'cloud-upload-outline',
  organisation_exported: 'cloud-download-outline',
  user_data_exported: 'cloud-download-outline',
};

interface Detail {
  label: string;
  value: string | null;
}

/** Returns a before and an after row for a change, and one row for a single value. */
function describeChange(
  label: string,
  [oldValue, newValue]: (string | null)[],
): Detail[] {
  if (oldValue && newValue && oldValue !== newValue) {
    return [
      { label: i18n.t('auditLog.before'), value: oldValue },
      { label: i18n.t('auditLog.after'), value: newValue },
    ];
  }
  return [{ label, value: newValue ?? oldValue ?? null }];
}

function listDetails(
  entry: AuditEntry,
  currencyFormat: CurrencyFormat,
): Detail[] {
  const { patientId, patientName, memberName, actorName, invoiceNumber } =
    entry;
  const amounts = [entry.oldAmount, entry.newAmount].map(
    amount => amount && formatMoney(amount, currencyFormat),
  );
  const roles = [entry.oldRole, entry.newRole].map(
    role => role && i18n.t(`team.roles.${role}`),
  );
  const details: Detail[] = [
    {
      label: i18n.t('auditLog.patient'),
      value: patientId && (patientName ?? i18n.t('money.deletedPatient')),
    },
    {
      label: i18n.t('auditLog.person'),
      value:
        memberName === null || memberName === actorName
          ? null
          : formatUserName(memberName),
    },
    {
      label: i18n.t('auditLog.invoice'),
      value: invoiceNumber?.toString() ?? null,
    },
    ...describeChange(i18n.t('common.amount'), amounts),
    ...describeChange(i18n.t('team.role'), roles),
  ];
  return details.filter(detail => detail.value);
}

export function AuditEntryRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const details = listDetails(entry, organisation);
  return (
    <Row accessible style={styles.row}>
      <Icon name={ACTION_ICONS[entry.action]} size={24} />
      <View style={layout.fill}>
        <AppText variant="label">
          {t(`auditLog.actions.${entry.action}`)}
        </AppText>
        <Row style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              entry.actorName !== null && formatUserName(entry.actorName),
              formatInstantTime(entry.createdAt, organisation.timeZone),
            )}
          </AppText>
          {details.map(({ label, value }) => (
            <Row key={label} style={styles.detail}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="badge" style={layout.shrink}>
                {value}
              </AppText>
            </Row>
          ))}
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.xs },
  details: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: 0 },
  detail: { flexShrink: 1, gap: spacing.xs },
});
