import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DenseRow, ListCard, SectionTitle } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { getLocalDate, getToday } from '../../../utils/dates';
import { NEW_CHECKOUT_LINE, type CheckoutValues } from './checkoutForm';
import type { CheckoutTotals } from './checkoutTotals';
import { DiscountFields } from './DiscountFields';
import { WorkLine } from './WorkLine';

interface WorkSectionProps {
  values: CheckoutValues;
  totals: CheckoutTotals;
}

export function WorkSection({ values, totals }: WorkSectionProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const { setValue } = useFormContext<CheckoutValues>();
  const { offer, lines, isFreeOfCharge } = values;
  const isToday =
    offer.appointment !== null &&
    getLocalDate(offer.appointment.start, timeZone) === getToday(timeZone);
  const canAddLine =
    !isFreeOfCharge && lines.length < inputLimits.createCheckout.lines.maxItems;
  return (
    <>
      <SectionTitle
        title={isToday ? t('checkout.todaysWork') : t('checkout.visitWork')}
        action={
          canAddLine && {
            icon: 'add',
            label: t('common.add'),
            onPress: () =>
              setValue('lines', [...lines, NEW_CHECKOUT_LINE], {
                shouldDirty: true,
              }),
          }
        }
      />
      <ListCard>
        {lines.map((line, index) => (
          <WorkLine
            key={index}
            index={index}
            line={line}
            dentistName={line.performerName ?? offer.appointment?.dentistName}
            isFreeOfCharge={isFreeOfCharge}
          />
        ))}
        {lines.length === 0 && <DenseRow title={t('checkout.noWork')} />}
        {(isFreeOfCharge || lines.some(line => line.isSelected)) && (
          <DiscountFields values={values} discount={totals.discount} />
        )}
      </ListCard>
    </>
  );
}
