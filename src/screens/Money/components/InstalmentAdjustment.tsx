import Big from 'big.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, CheckboxField } from '../../../components/common';
import {
  calculateRunningTotal,
  type InvoiceContentValues,
} from '../../../components/Invoice/invoiceForm';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Invoice } from '../../../services/api/generated';
import {
  getLesserAmount,
  getRemainder,
  type CurrencyFormat,
} from '../../../utils/money';
import { InstalmentFields } from './InstalmentFields';

/** Lowering the lines uses up the invoice's write-offs first, and the rest of them still reduces the total. */
function calculateCorrectedTotal(
  invoice: Invoice,
  content: InvoiceContentValues,
  currencyFormat: CurrencyFormat,
): Big {
  const subtotal = calculateRunningTotal(
    { ...content, discount: '' },
    currencyFormat,
  );
  const netAmount = calculateRunningTotal(content, currencyFormat);
  const reduction = getLesserAmount(
    getRemainder(invoice.subtotal, subtotal),
    getRemainder(new Big(invoice.subtotal).minus(invoice.discount), netAmount),
  );
  return getRemainder(
    netAmount,
    getRemainder(invoice.writeOffTotal, reduction),
  );
}

/** Lets the correction of an invoice replace its instalments in the same save. */
export function InstalmentAdjustment({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control } = useFormContext<
    InvoiceContentValues & { isRescheduled: boolean }
  >();
  const [lines, discount, isRescheduled] = useWatch({
    control,
    name: ['lines', 'discount', 'isRescheduled'],
  });
  return (
    <>
      <Card>
        <CheckboxField
          control={control}
          name="isRescheduled"
          label={t('instalments.reschedule')}
          hint={t('instalments.rescheduleHint')}
        />
      </Card>
      {isRescheduled && (
        <InstalmentFields
          total={calculateCorrectedTotal(
            invoice,
            { lines, discount },
            organisation,
          )}
          paidTotal={invoice.paidTotal}
        />
      )}
    </>
  );
}
