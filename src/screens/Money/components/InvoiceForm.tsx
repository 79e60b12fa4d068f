import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, FormScreen } from '../../../components/common';
import { InvoiceContentFields } from '../../../components/Invoice/InvoiceContentFields';
import {
  getInvoiceContentBody,
  getLineValues,
} from '../../../components/Invoice/invoiceForm';
import {
  NO_PATIENT,
  PatientField,
  type PatientReference,
} from '../../../components/Patient/PatientField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import type { RootScreenProps } from '../../../routes/types';
import {
  useCreateInvoiceMutation,
  useUpdateInvoiceMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { isPositiveAmount } from '../../../utils/money';
import { InstalmentAdjustment } from './InstalmentAdjustment';
import { getScheduleValues } from './instalmentSchedule';
import { InvoiceErrorBanner } from './InvoiceErrorBanner';
import { TreatingDentistField } from './TreatingDentistField';

interface InvoiceFormProps {
  /** The invoice to edit; omitted for a new one. */
  invoice?: InvoiceDetail;
  patient?: PatientReference;
}

function getInvoiceValues({ invoice, patient = NO_PATIENT }: InvoiceFormProps) {
  return {
    patient: { id: patient.id, name: patient.name },
    dentistUserId: invoice?.dentistUserId ?? '',
    lines: invoice?.lines.map(getLineValues) ?? [getLineValues({})],
    discount:
      invoice && isPositiveAmount(invoice.discount) ? invoice.discount : '',
    isRescheduled: false,
    schedule: getScheduleValues(invoice?.instalments ?? []),
    isDraft: false,
  };
}

function getInvoiceBody(values: ReturnType<typeof getInvoiceValues>) {
  return {
    ...getInvoiceContentBody(values),
    dentistUserId: values.dentistUserId || null,
    instalments: values.isRescheduled ? values.schedule : undefined,
  };
}

export function InvoiceForm({ invoice, patient }: InvoiceFormProps) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'InvoiceForm'>['navigation']>();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [createInvoice] = useCreateInvoiceMutation();
  const [updateInvoice] = useUpdateInvoiceMutation();
  const isCorrection = invoice !== undefined && invoice.status !== 'draft';
  const editTitle = isCorrection
    ? t('money.correctInvoice')
    : t('money.editInvoice');
  const editLabel = isCorrection
    ? t('money.saveCorrection')
    : t('money.saveDraft');

  const form = useApiForm({
    record: invoice,
    defaultValues: getInvoiceValues({ invoice, patient }),
    // A line's plan item has no field of its own.
    fieldNames: Object.fromEntries(
      (invoice?.lines ?? []).map((_line, index) => [
        `lines.${index}.planItemId`,
        `lines.${index}.description` as const,
      ]),
    ),
    async onSubmit(values, idempotency) {
      if (invoice) {
        await updateInvoice({
          organisationId,
          id: invoice.id,
          ...idempotency,
          body: form.getChanges(getInvoiceBody),
        }).unwrap();
        navigation.goBack();
      } else {
        const { id: invoiceId } = await createInvoice({
          organisationId,
          ...idempotency,
          body: {
            ...getInvoiceBody(values),
            patientId: values.patient.id,
            issue: !values.isDraft,
          },
        }).unwrap();
        navigation.replace('InvoiceDetail', { invoiceId });
      }
      showToast(
        invoice || values.isDraft ? t('common.saved') : t('money.issued'),
      );
    },
  });

  return (
    <FormScreen
      title={invoice ? editTitle : t('money.newInvoice')}
      subtitle={invoice?.patientName ?? undefined}
      form={form}
      submitLabel={invoice ? editLabel : t('money.issue')}
      secondarySubmit={
        !invoice && { label: t('money.saveDraft'), name: 'isDraft' }
      }
      errorBanner={
        form.submitError && <InvoiceErrorBanner error={form.submitError} />
      }
    >
      {isCorrection && (
        <Banner
          tone="info"
          message={t('money.correctionNote', { number: invoice.number })}
        />
      )}
      <FormProvider {...form}>
        <Card>
          {!invoice && <PatientField control={form.control} name="patient" />}
          <TreatingDentistField invoice={invoice} />
        </Card>
        <Card>
          <InvoiceContentFields />
        </Card>
        {invoice && invoice.instalments.length > 0 && (
          <InstalmentAdjustment invoice={invoice} />
        )}
      </FormProvider>
    </FormScreen>
  );
}
