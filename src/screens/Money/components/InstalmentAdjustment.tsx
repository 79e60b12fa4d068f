import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, CheckboxField } from '../../../components/common';
import {
  calculateRunningTotal,
  type InvoiceContentValues,
} from '../../../components/Invoice/invoiceForm';
import { useOrganisation } from '../../../contexts/SessionContext';
import { InstalmentFields } from './InstalmentFields';

/** Lets the correction of an invoice replace its instalments in the same save. */
export function InstalmentAdjustment({ paidTotal }: { paidTotal: string }) {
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
          total={calculateRunningTotal({ lines, discount }, organisation)}
          paidTotal={paidTotal}
        />
      )}
    </>
  );
}
