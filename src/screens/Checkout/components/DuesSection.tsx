import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionTitle } from '../../../components/common';
import {
  formatOverdue,
  formatUpcomingDueDate,
} from '../../../components/Invoice/invoiceText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { CheckoutDue } from '../../../services/api/generated';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { ChargeRow } from './ChargeRow';
import { getDueKey, hasWorkToBill, type CheckoutValues } from './checkoutForm';

/** What the patient already owes, and then what those with the same phone number do. */
export function DuesSection({
  values: { offer, selectedDueKeys },
}: {
  values: CheckoutValues;
}) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { setValue } = useFormContext<CheckoutValues>();
  const { timeZone } = organisation;

  function selectDue(key: string, isSelected: boolean) {
    const otherKeys = selectedDueKeys.filter(otherKey => otherKey !== key);
    setValue('selectedDueKeys', isSelected ? [...otherKeys, key] : otherKeys, {
      shouldDirty: true,
    });
  }

  function renderDue(due: CheckoutDue) {
    const { instalmentNumber: number, instalmentCount, dueDate } = due;
    const key = getDueKey(due);
    const isOwn = due.patientId === offer.account.patientId;
    const subject = number
      ? t('instalments.position', { number, instalmentCount })
      : due.description;
    return (
      <ChargeRow
        key={key}
        title={isOwn ? subject : due.patientName}
        subtitle={joinDetails(
          !isOwn && t('checkout.samePhone'),
          t('money.invoiceNumber', { number: due.invoiceNumber }),
          number !== null && formatUpcomingDueDate(dueDate, timeZone),
        )}
        alert={formatOverdue(dueDate, timeZone)}
        value={formatAmount(due.amount, organisation)}
        isSelected={selectedDueKeys.includes(key)}
        onChange={isSelected => selectDue(key, isSelected)}
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={hasWorkToBill(offer) ? t('checkout.earlier') : t('money.due')}
      />
      <ListCard>{offer.dues.map(renderDue)}</ListCard>
    </>
  );
}
