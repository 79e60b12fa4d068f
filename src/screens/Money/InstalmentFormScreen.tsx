import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/common';
import { useToast } from '../../contexts/ToastContext';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useReplaceInstalmentsMutation } from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { getToday } from '../../utils/dates';
import { InstalmentFields } from './components/InstalmentFields';
import {
  getScheduleValues,
  splitIntoInstalments,
} from './components/instalmentSchedule';
import { InvoiceErrorBanner } from './components/InvoiceErrorBanner';

const DEFAULT_PART_COUNT = 3;

function InstalmentForm({
  route,
  navigation,
}: RootScreenProps<'InstalmentForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [replaceInstalments] = useReplaceInstalmentsMutation();
  const { invoice } = route.params;

  const form = useApiForm({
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
    async onSubmit({ schedule }) {
      await replaceInstalments({
        organisationId: organisation.id,
        id: invoice.id,
        body: { version: invoice.version, instalments: schedule },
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
        form.submitError && (
          <InvoiceErrorBanner
            invoiceId={invoice.id}
            error={form.submitError}
            onReload={latest => navigation.setParams({ invoice: latest })}
          />
        )
      }
    >
      <FormProvider {...form}>
        <InstalmentFields total={invoice.total} paidTotal={invoice.paidTotal} />
      </FormProvider>
    </FormScreen>
  );
}

/** Loading another version of the invoice restarts the form. */
export function InstalmentFormScreen(props: RootScreenProps<'InstalmentForm'>) {
  return <InstalmentForm key={props.route.params.invoice.version} {...props} />;
}
