import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../../components/common';
import { getSaving } from '../../../components/GroupBuy/groupBuyState';
import { getLineTotal } from '../../../components/Order/cart';
import type { GroupBuy } from '../../../services/api/generated';
import { formatMoney } from '../../../utils/money';

interface JoinTotalsProps {
  groupBuy: GroupBuy;
  qty: number;
}

/** What `qty` units cost a clinic at the group price, and what it saves. */
export function JoinTotals({ groupBuy, qty }: JoinTotalsProps) {
  const { t } = useTranslation();
  const saving = getSaving(groupBuy);
  const total = getLineTotal({ qty, unitPrice: groupBuy.unitPrice });
  return (
    <>
      <InfoRow
        icon="cash-outline"
        label={t('orders.total')}
        value={formatMoney(total, groupBuy)}
      />
      <InfoRow
        icon="trending-down-outline"
        label={t('groupBuys.ownSaving')}
        value={saving && formatMoney(saving.amount.times(qty), groupBuy)}
        valueColor="success"
      />
    </>
  );
}
