import { useTranslation } from 'react-i18next';
import { BottomSheet, InfoRow } from '../../../components/common';
import type {
  AccountAdjustment,
  PartnerAccount,
} from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

interface AdjustmentDetailSheetProps {
  account: PartnerAccount;
  adjustment: AccountAdjustment;
  onClose(): void;
}

/** Shows a clinic the whole reason of a charge or a credit, which only the provider can change. */
export function AdjustmentDetailSheet({
  account,
  adjustment: { type, amount, date, reason },
  onClose,
}: AdjustmentDetailSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t(`partnerAccounts.${type}.name`)} onClose={onClose}>
      <InfoRow
        icon="cash-outline"
        label={t('common.amount')}
        value={formatMoney(amount, account)}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('common.date')}
        value={formatDate(date)}
      />
      <InfoRow
        icon="chatbubble-outline"
        label={t('money.reason')}
        value={reason}
      />
      <InfoRow
        icon="create-outline"
        label={t('partnerAccounts.recordedBy')}
        value={account.partnerName}
      />
    </BottomSheet>
  );
}
