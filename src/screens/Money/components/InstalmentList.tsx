import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionTitle } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Instalment } from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { formatAmount, formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { InstalmentBadge } from './InstalmentBadge';

function InstalmentRow({ instalment }: { instalment: Instalment }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { amount, amountDue, dueDate, paidAt } = instalment;
  const isPartlyPaid = paidAt === null && amountDue !== amount;
  return (
    <ListRow
      title={formatMoney(amount, organisation)}
      subtitle={joinDetails(
        formatDate(dueDate),
        isPartlyPaid &&
          t('instalments.amountLeft', {
            amount: formatAmount(amountDue, organisation),
          }),
      )}
      trailing={<InstalmentBadge instalment={instalment} />}
    />
  );
}

export function InstalmentList({ instalments }: { instalments: Instalment[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('money.sections.instalments')} />
      <ListCard>
        {instalments.map(instalment => (
          <InstalmentRow key={instalment.id} instalment={instalment} />
        ))}
      </ListCard>
    </>
  );
}
