import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useTakeAppointmentPaymentMutation,
  type Appointment,
  type PaymentMethod,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { AmountField, ChipField, Divider, FormSheet } from '../common';
import { getPaymentMethodOptions } from '../Payment/paymentMethods';
import { useOverpaymentConfirmation } from '../Payment/useOverpaymentConfirmation';
import { useListedPrice } from '../PriceList/useListedPrice';
import { InvoiceContentFields } from './InvoiceContentFields';
import {
  calculateRunningTotal,
  getInvoiceContentBody,
  getLineValues,
  type InvoiceContentValues,
} from './invoiceForm';
import { UnbilledTreatments } from './UnbilledTreatments';

interface TakePaymentSheetProps {
  appointment: Appointment;
  onClose(): void;
}

export function TakePaymentSheet({
  appointment,
  onClose,
}: TakePaymentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const confirmOverpayment = useOverpaymentConfirmation();
  const [takePayment] = useTakeAppointmentPaymentMutation();

  const form = useApiForm<
    InvoiceContentValues & { amount: string; method: PaymentMethod }
  >({
    defaultValues: {
      lines: [getLineValues({ description: appointment.reason })],
      discount: '',
      amount: '',
      method: 'cash',
    },
    async onSubmit(values, idempotency) {
      const total = calculateRunningTotal(values, organisation);
      if (values.amount && !(await confirmOverpayment(values.amount, total))) {
        return;
      }
      await takePayment({
        organisationId: organisation.id,
        id: appointment.id,
        ...idempotency,
        body: {
          ...getInvoiceContentBody(values),
          amount: values.amount || undefined,
          method: values.method,
        },
      }).unwrap();
      showToast(t('money.paymentRecorded'));
      onClose();
    },
  });

  const { getValues, setValue } = form;
  const listedPrice = useListedPrice(appointment.reason);
  useEffect(() => {
    if (listedPrice && getValues('lines.0.unitPrice') === '') {
      setValue('lines.0.unitPrice', listedPrice);
    }
  }, [listedPrice, getValues, setValue]);

  return (
    <FormSheet
      title={t('money.takePayment')}
      form={form}
      isLongForm
      submitLabel={t('money.recordPayment')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <UnbilledTreatments appointment={appointment} />
        <InvoiceContentFields />
      </FormProvider>
      <Divider />
      <ChipField
        control={form.control}
        name="method"
        label={t('money.method')}
        options={getPaymentMethodOptions()}
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t('money.paidNow')}
        placeholder={t('money.wholeTotal')}
        currencyFormat={organisation}
      />
    </FormSheet>
  );
}
