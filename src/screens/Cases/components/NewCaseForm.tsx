import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { getDentistOptions } from '../../../components/Appointment/useDentists';
import { Card, ChipField, FormScreen } from '../../../components/common';
import { CustomerField } from '../../../components/Customer/CustomerField';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { PatientField } from '../../../components/Patient/PatientField';
import { useAccount, useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateLabCaseMutation,
  usePreviewLabCasePriceQuery,
} from '../../../services/api/generated';
import type { IdempotencyHeader } from '../../../services/api/idempotency';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getPricedWork, type CaseValues } from './caseForm';
import { CostBearerField } from './CostBearerField';
import { CustomerPatientField } from './CustomerPatientField';
import {
  getNewCaseBody,
  getNewCaseValues,
  needsCostBearer,
  type CaseSource,
} from './newCase';
import { NewCaseNotes } from './NewCaseNotes';
import { PrescriptionFields } from './PrescriptionFields';
import { PricePreview } from './PricePreview';
import { ProviderFields } from './ProviderFields';

interface NewCaseFormProps {
  source: CaseSource;
  onCreated(caseId: string): void;
}

export function NewCaseForm({ source, onCreated }: NewCaseFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const organisationId = organisation.id;
  const userId = useAccount().id;
  const [createLabCase] = useCreateLabCaseMutation();
  const { defaults, dentists, original, isTryIn, quote } = source;
  const isClinic = organisation.type === 'clinic';

  const form = useApiForm<CaseValues>({
    defaultValues: getNewCaseValues(source, organisation, userId),
    fieldNames: { attachmentFileIds: 'attachments', providerOrgId: 'provider' },
    onSubmit: createCase,
  });
  const { control } = form;
  const currentValues = form.watch();
  const hasCostBearer = needsCostBearer(source, currentValues);
  const isFreeOfCharge =
    isTryIn || (hasCostBearer && currentValues.remakeCostBearer === 'provider');
  const pricedWork =
    quote || isFreeOfCharge ? undefined : getPricedWork(currentValues);
  const priceQuery = usePreviewLabCasePriceQuery(
    pricedWork ? { organisationId, ...pricedWork } : skipToken,
  );
  const preview = priceQuery.currentData;

  async function createCase(
    values: CaseValues,
    idempotency: IdempotencyHeader,
  ): Promise<void> {
    const labCase = await createLabCase({
      organisationId,
      ...idempotency,
      body: {
        ...getNewCaseBody(source, values),
        expectedPrice: preview?.price,
      },
    }).unwrap();
    onCreated(labCase.id);
    showToast(
      isClinic && !values.isExternal
        ? t('cases.sent', { providerName: labCase.providerName })
        : t('common.saved'),
    );
  }

  function getTitle(): string {
    const context = currentValues.kind;
    if (!original) {
      return t(isClinic ? 'cases.send' : 'cases.new', { context });
    }
    const number = formatCaseNumber(original.number);
    return isTryIn
      ? t('cases.tryInOf', { number })
      : t('cases.remakeOf', { number, context });
  }

  return (
    <FormScreen
      title={getTitle()}
      subtitle={original?.patientName ?? defaults?.planItem?.procedure}
      form={form}
      submitLabel={joinDetails(
        isClinic && !currentValues.isExternal
          ? t('partners.send')
          : t('common.save'),
        preview?.price && formatMoney(preview.price, preview),
      )}
    >
      <NewCaseNotes source={source} />
      {!original && isClinic && (
        <Card>
          <PatientField control={control} name="patient" />
        </Card>
      )}
      {!original && !isClinic && (
        <Card>
          <CustomerField control={control} name="customer" />
          <CustomerPatientField control={control} />
        </Card>
      )}
      {dentists.length > 1 && (
        <Card>
          <ChipField
            control={control}
            name="dentistUserId"
            label={t('cases.dentist')}
            options={getDentistOptions(dentists)}
            isRequired
          />
        </Card>
      )}
      {isClinic && !quote && !isTryIn && (
        <Card>
          <ProviderFields
            form={form}
            canChangeKind={!original && !defaults?.planItem}
          />
        </Card>
      )}
      {original && hasCostBearer && (
        <Card>
          <CostBearerField
            control={control}
            name="remakeCostBearer"
            labCase={original}
          />
        </Card>
      )}
      <PrescriptionFields
        form={form}
        price={<PricePreview query={priceQuery} />}
      />
    </FormScreen>
  );
}
