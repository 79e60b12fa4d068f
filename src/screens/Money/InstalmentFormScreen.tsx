import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, LoadingScreen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetInvoiceQuery,
  useReplaceInstalmentsMutation,
  type InvoiceDetail,
} from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { getToday } from '../../utils/dates';
import { InstalmentFields } from './components/InstalmentFields';
import {
  getScheduleValues,
  splitIntoInstalments,
} from './components/instalmentSchedule';
import { InvoiceErrorBanner } from './components/InvoiceErrorBanner';

const DEFAULT_PART_COUNT = 3;

function InstalmentForm({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [replaceInstalments] = useReplaceInstalmentsMutation();

  const form = useApiForm({
    record: invoice,
    defaultValues: {
      schedule:
        invoice.instalments.length > 0
          ? getScheduleValues(invoice.instalments)
          : splitIntoInstalments(
              {
                total: invoice.total,
                partCount: DEFAULT_PART_COUNT,
                firstDueDate: getToday(organisation.timeZone),
              },
              organisation,
            ),
    },
    async onSubmit({ schedule }, idempotency) {
      await replaceInstalments({
        organisationId: organisation.id,
        id: invoice.id,
        ...idempotency,
        body: { version: form.loadedVersion, instalments: schedule },
      }).unwrap();
      showToast(t('instalments.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('money.sections.instalments')}
      subtitle={invoice.patientName ?? undefined}
      form={form}
      errorBanner={
        form.submitError && <InvoiceErrorBanner error={form.submitError} />
      }
    >
      <FormProvider {...form}>
        <InstalmentFields total={invoice.total} paidTotal={invoice.paidTotal} />
      </FormProvider>
    </FormScreen>
  );
}

export function InstalmentFormScreen({
  route,
}: RootScreenProps<'InstalmentForm'>) {
  const { t } = useTranslation();
  const invoiceQuery = useGetInvoiceQuery({
    organisationId: useOrganisation().id,
    id: route.params.invoiceId,
  });
  const invoice = getAccessibleData(invoiceQuery);
  return invoice ? (
    <InstalmentForm invoice={invoice} />
  ) : (
    <LoadingScreen
      title={t('money.sections.instalments')}
      query={invoiceQuery}
    />
  );
}
