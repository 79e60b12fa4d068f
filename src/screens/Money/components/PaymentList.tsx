import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import { PAYMENT_METHOD_ICONS } from '../../../components/Invoice/paymentMethods';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Payment } from '../../../services/api/generated';
import { formatInstantDate, formatInstantTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function PaymentList({ payments }: { payments: Payment[] }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { timeZone } = organisation;
  return (
    <>
      <SectionTitle title={t('money.payments')} />
      <ListCard>
        {payments.map(({ id, method, amount, paidAt }) => (
          <ListRow
            key={id}
            icon={PAYMENT_METHOD_ICONS[method]}
            title={t(`money.methods.${method}`)}
            subtitle={joinDetails(
              formatInstantDate(paidAt, timeZone),
              formatInstantTime(paidAt, timeZone),
            )}
            trailing={
              <AppText variant="value">
                {formatMoney(amount, organisation)}
              </AppText>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
