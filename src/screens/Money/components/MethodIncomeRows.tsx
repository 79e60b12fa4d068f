import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../../components/common';
import { PAYMENT_METHOD_ICONS } from '../../../components/Payment/paymentMethods';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { MethodIncome } from '../../../services/api/generated';
import { formatAmount } from '../../../utils/money';

export function MethodIncomeRows({
  incomeByMethod,
}: {
  incomeByMethod: MethodIncome[];
}) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  return incomeByMethod.map(({ method, amount }) => (
    <InfoRow
      key={method}
      icon={PAYMENT_METHOD_ICONS[method]}
      label={t(`money.methods.${method}`)}
      value={formatAmount(amount, organisation)}
    />
  ));
}
