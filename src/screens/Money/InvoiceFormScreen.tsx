import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, FormScreen } from '../../components/common';
import { InvoiceContentFields } from '../../components/Invoice/InvoiceContentFields';
import {
  getInvoiceContentBody,
  getLineValues,
} from '../../components/Invoice/invoiceForm';
import {
  NO_PATIENT,
  PatientField,
} from '../../components/Patient/PatientField';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useCreateInvoiceMutation,
  useUpdateInvoiceMutation,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { InstalmentAdjustment } from './components/InstalmentAdjustment';
import { getScheduleValues } from './components/instalmentSchedule';
import { InvoiceErrorBanner } from './components/InvoiceErrorBanner';
import { TreatingDentistField } from './components/TreatingDentistField';

function InvoiceForm({ route, navigation }: RootScreenProps<'InvoiceForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [createInvoice] = useCreateInvoiceMutation();
  const [updateInvoice] = useUpdateInvoiceMutation();
  const { invoice, patient = NO_PATIENT } = route.params;
  const isCorrection = invoice !== undefined && invoice.status !== 'draft';
  const editTitle = isCorrection
    ? t('money.correctInvoice')
    : t('money.editInvoice');

  const form = useApiForm({
    defaultValues: {
      patient,
      dentistUserId: invoice?.dentistUserId ?? '',
      lines: invoice?.lines.map(getLineValues) ?? [getLineValues({})],
      discount: invoice?.discount ?? '',
      isRescheduled: false,
      schedule: getScheduleValues(invoice?.instalments ?? []),
    },
    // A line's plan item has no field of its own.
    fieldNames: Object.fromEntries(
      (invoice?.lines ?? []).map((_line, index) => [
        `lines.${index}.planItemId`,
        `lines.${index}.description` as const,
      ]),
    ),
    async onSubmit(values, idempotency) {
      const body = {
        ...getInvoiceContentBody(values),
        dentistUserId: values.dentistUserId || null,
      };
      if (invoice) {
        const instalments = values.isRescheduled ? values.schedule : undefined;
        await updateInvoice({
          organisationId,
          id: invoice.id,
          body: { ...body, instalments, version: invoice.version },
        }).unwrap();
        navigation.goBack();
      } else {
        const draft = await createInvoice({
          organisationId,
          ...idempotency,
          body: { ...body, patientId: values.patient.id },
        }).unwrap();
        navigation.replace('InvoiceDetail', { invoiceId: draft.id });
      }
      showToast(t('common.saved'));
    },
  });

  return (
    <FormScreen
      title={invoice ? editTitle : t('money.newInvoice')}
      subtitle={invoice?.patientName ?? undefined}
      form={form}
      submitLabel={
        isCorrection ? t('money.saveCorrection') : t('money.saveDraft')
      }
      errorBanner={
        invoice &&
        form.submitError && (
          <InvoiceErrorBanner
            invoiceId={invoice.id}
            error={form.submitError}
            onReload={latest => navigation.setParams({ invoice: latest })}
          />
        )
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
          <InstalmentAdjustment paidTotal={invoice.paidTotal} />
        )}
      </FormProvider>
    </FormScreen>
  );
}

/** Loading another version of the invoice restarts the form. */
export function InvoiceFormScreen(props: RootScreenProps<'InvoiceForm'>) {
  return <InvoiceForm key={props.route.params.invoice?.version} {...props} />;
}
