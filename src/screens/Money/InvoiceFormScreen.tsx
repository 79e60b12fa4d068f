import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../components/common';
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

export function InvoiceFormScreen({
  route,
  navigation,
}: RootScreenProps<'InvoiceForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [createInvoice] = useCreateInvoiceMutation();
  const [updateInvoice] = useUpdateInvoiceMutation();
  const { invoice, patient = NO_PATIENT } = route.params;

  const form = useApiForm({
    defaultValues: {
      patient,
      lines: invoice?.lines.map(getLineValues) ?? [getLineValues({})],
      discount: invoice?.discount ?? '',
    },
    async onSubmit(values, idempotency) {
      const body = getInvoiceContentBody(values);
      if (invoice) {
        await updateInvoice({ organisationId, id: invoice.id, body }).unwrap();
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
      title={invoice ? t('money.editInvoice') : t('money.newInvoice')}
      subtitle={invoice?.patientName ?? undefined}
      form={form}
      submitLabel={t('money.saveDraft')}
    >
      {!invoice && (
        <Card>
          <PatientField control={form.control} name="patient" />
        </Card>
      )}
      <Card>
        <FormProvider {...form}>
          <InvoiceContentFields />
        </FormProvider>
      </Card>
    </FormScreen>
  );
}
