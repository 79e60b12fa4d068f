import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BottomSheet,
  ChipField,
  DenseRow,
  FormSheet,
  QueryView,
  SectionTitle,
  SelectField,
  TextField,
  type Option,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useListCommissionTermsQuery,
  useSetCommissionTermsMutation,
  type CommissionTerms,
} from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import {
  addToDate,
  formatDate,
  getMonth,
  getToday,
} from '../../../utils/dates';
import { parseAmount } from '../../../utils/money';
import { formatTerms } from './commissionText';

const FUTURE_MONTH_COUNT = 3;
const PAST_MONTH_COUNT = 24;

interface TermsSheetProps {
  userId: string;
  /** The month on screen, in which the terms start by default. */
  month: string;
  onClose(): void;
}

/** Returns the months around the current one and `selectedMonth`, latest first. */
function listMonthOptions(
  selectedMonth: string,
  timeZone: string,
): Option<string>[] {
  const currentMonth = getMonth(getToday(timeZone));
  const months = Array.from(
    { length: FUTURE_MONTH_COUNT + 1 + PAST_MONTH_COUNT },
    (_, index) =>
      getMonth(addToDate(currentMonth, FUTURE_MONTH_COUNT - index, 'months')),
  );
  return [...new Set([...months, selectedMonth])].map(value => ({
    value,
    label: formatDate(value, 'month'),
  }));
}

/** `savedTerms` are latest first. */
function TermsForm({
  userId,
  month,
  savedTerms,
  onClose,
}: TermsSheetProps & { savedTerms: CommissionTerms[] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const [setTerms] = useSetCommissionTermsMutation();
  const [latestTerms] = savedTerms;
  const form = useApiForm({
    record: { version: latestTerms?.version },
    defaultValues: {
      percent: latestTerms?.percent ?? '',
      labCostDeduction: latestTerms?.labCostDeduction ?? 'none',
      startMonth: month,
    },
    async onSubmit({ percent, ...values }, idempotency) {
      await setTerms({
        organisationId,
        userId,
        ...idempotency,
        body: {
          ...values,
          percent: parseAmount(percent, 2).amount ?? percent,
          version: form.loadedVersion,
        },
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;
  const [deduction, startMonth] = useWatch({
    control,
    name: ['labCostDeduction', 'startMonth'],
  });
  return (
    <FormSheet
      title={t('commission.terms.title')}
      form={form}
      isLongForm
      onClose={onClose}
    >
      <TextField
        control={control}
        name="percent"
        label={t('commission.terms.percent')}
        inputMode="decimal"
        trailing={<AppText color="textSecondary">%</AppText>}
        isRequired
      />
      <ChipField
        control={control}
        name="labCostDeduction"
        label={t('commission.terms.deduction')}
        hint={t(`commission.deductions.${deduction}.formula`)}
        options={enumValues.LabCostDeduction.map(value => ({
          value,
          label: t(`commission.deductions.${value}.option`),
        }))}
      />
      <SelectField
        control={control}
        name="startMonth"
        label={t('commission.terms.startMonth')}
        hint={t('commission.terms.startMonthHint')}
        options={listMonthOptions(month, timeZone)}
        isRequired
      />
      {savedTerms.length > 0 && (
        <SectionTitle title={t('commission.terms.saved')} />
      )}
      {savedTerms.map(terms => (
        <DenseRow
          key={terms.startMonth}
          title={formatTerms(terms)}
          subtitle={t('commission.terms.from', {
            month: formatDate(terms.startMonth, 'month'),
          })}
          alert={
            terms.startMonth >= startMonth
              ? t('commission.terms.replaced')
              : undefined
          }
        />
      ))}
    </FormSheet>
  );
}

export function TermsSheet(props: TermsSheetProps) {
  const { t } = useTranslation();
  const termsQuery = useListCommissionTermsQuery({
    organisationId: useOrganisation().id,
    userId: props.userId,
  });
  return termsQuery.currentData ? (
    <TermsForm {...props} savedTerms={termsQuery.currentData.items} />
  ) : (
    <BottomSheet title={t('commission.terms.title')} onClose={props.onClose}>
      <QueryView query={termsQuery}>{() => null}</QueryView>
    </BottomSheet>
  );
}
