import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen } from '../../../components/common';
import { useOverpaymentConfirmation } from '../../../components/Payment/useOverpaymentConfirmation';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useCreateCheckoutMutation,
  type Checkout,
  type CheckoutResult,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { i18n } from '../../../utils/language/i18n';
import { formatAmount, type CurrencyFormat } from '../../../utils/money';
import {
  getCheckoutValues,
  hasWorkToBill,
  listBilledLines,
  type CheckoutValues,
} from './checkoutForm';
import {
  calculateCheckoutTotals,
  canPayLater,
  getCheckoutBody,
  isPaymentDeferred,
  type CheckoutTotals,
} from './checkoutTotals';
import { DuesSection } from './DuesSection';
import { PaymentCard } from './PaymentCard';
import { WorkSection } from './WorkSection';

interface CheckoutFormProps {
  /** From a live query. */
  offer: Checkout;
  /** Called when `offer` changes before the user has entered anything, or when they choose to start again. */
  onOutdated(): void;
  onDone(result: CheckoutResult): void;
}

function getSubmitLabel(
  values: CheckoutValues,
  { paidAmount }: CheckoutTotals,
  currencyFormat: CurrencyFormat,
): string {
  if (paidAmount.gt(0)) {
    return i18n.t('checkout.take', {
      amount: formatAmount(paidAmount, currencyFormat),
    });
  }
  if (
    values.offer.appointment &&
    listBilledLines(values).every(line => line.unitPrice !== '')
  ) {
    return i18n.t('checkout.finishVisit');
  }
  return values.isDepositUsed
    ? i18n.t('patientAccount.useDeposit')
    : i18n.t('money.takePayment');
}

export function CheckoutForm({
  offer: latestOffer,
  onOutdated,
  onDone,
}: CheckoutFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const confirmOverpayment = useOverpaymentConfirmation();
  const [createCheckout] = useCreateCheckoutMutation();

  const form = useApiForm({
    record: latestOffer.account,
    defaultValues: getCheckoutValues(latestOffer),
    fieldNames: { discountPercent: 'discount', payments: 'amount' },
    async onSubmit(submittedValues, idempotency) {
      const submittedTotals = calculateCheckoutTotals(
        submittedValues,
        organisation,
      );
      const { paidAmount, amountToPay, unselectedAmount } = submittedTotals;
      if (
        !isPaymentDeferred(submittedValues, submittedTotals) &&
        !(await confirmOverpayment(
          paidAmount.toFixed(),
          amountToPay.plus(unselectedAmount),
        ))
      ) {
        return;
      }
      const body = getCheckoutBody(submittedValues, submittedTotals);
      onDone(
        await createCheckout({
          organisationId: organisation.id,
          id: latestOffer.account.patientId,
          ...idempotency,
          body,
        }).unwrap(),
      );
    },
  });

  const { isDirty, isSubmitting, isSubmitted } = form.formState;
  const isOutdated =
    latestOffer !== form.loadedValues.offer &&
    !isDirty &&
    !isSubmitting &&
    !isSubmitted;
  useEffect(() => {
    if (isOutdated) {
      onOutdated();
    }
  }, [isOutdated, onOutdated]);

  const values = form.watch();
  const totals = calculateCheckoutTotals(values, organisation);
  const { appointment, patientName, dues, draftInvoiceId } = values.offer;
  // The server refuses only a changed line that is billed, not newly offered work.
  const hasWorkChanged =
    !isOutdated &&
    hasWorkToBill(latestOffer) &&
    !isEqual(latestOffer.suggestedLines, values.offer.suggestedLines);

  return (
    <FormScreen
      title={appointment ? t('checkout.title') : t('money.takePayment')}
      subtitle={patientName}
      form={form}
      submitLabel={getSubmitLabel(values, totals, organisation)}
      secondarySubmit={
        canPayLater(values, totals) && {
          label: t('checkout.payLater'),
          name: 'isPaidLater',
        }
      }
    >
      {hasWorkChanged && (
        <Banner
          tone="warning"
          message={t('checkout.workChanged')}
          action={{ label: t('checkout.startAgain'), onPress: onOutdated }}
        />
      )}
      {appointment?.checkedOutAt && (
        <Banner
          tone="info"
          icon="checkmark-done-outline"
          message={t('checkout.alreadyCheckedOut')}
        />
      )}
      {!appointment && dues.length === 0 && (
        <Banner tone="info" message={t('checkout.nothingDue')} />
      )}
      {draftInvoiceId && (
        <Banner
          tone="warning"
          message={t('checkout.draftInvoice')}
          action={{
            label: t('checkout.openDraft'),
            onPress: () =>
              navigation.navigate('InvoiceDetail', {
                invoiceId: draftInvoiceId,
              }),
          }}
        />
      )}
      <FormProvider {...form}>
        {hasWorkToBill(values.offer) && (
          <WorkSection values={values} totals={totals} />
        )}
        {dues.length > 0 && <DuesSection values={values} />}
        <PaymentCard values={values} totals={totals} />
      </FormProvider>
    </FormScreen>
  );
}
