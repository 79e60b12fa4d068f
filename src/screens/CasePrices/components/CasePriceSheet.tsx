import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChipField,
  DeleteRow,
  FieldFrame,
  FormSheet,
  PickerBox,
  SelectField,
} from '../../../components/common';
import { CaseSenderSheet } from '../../../components/LabCase/CaseSenderSheet';
import { formatCaseTitle } from '../../../components/LabCase/caseText';
import {
  listMaterialOptions,
  listStudyTypeOptions,
  listWorkTypeOptions,
} from '../../../components/LabCase/workOptions';
import {
  NO_PARTNER,
  type PartnerReference,
} from '../../../components/Partner/PartnerField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateCasePriceMutation,
  useDeleteCasePriceMutation,
  useUpdateCasePriceMutation,
  type CasePrice,
  type CasePriceUnit,
  type ImagingStudyType,
  type LabMaterial,
  type LabWorkType,
} from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

interface CasePriceValues {
  sender: PartnerReference;
  workType: LabWorkType | '';
  material: LabMaterial | '';
  studyType: ImagingStudyType | '';
  unit: CasePriceUnit | '';
  price: string;
}

function getBody(values: CasePriceValues) {
  return {
    partnerId: values.sender.id || null,
    workType: values.workType || null,
    material: values.material || null,
    studyType: values.studyType || null,
    unit: values.unit || undefined,
    price: values.price,
  };
}

function SenderField({ control }: { control: Control<CasePriceValues> }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({ control, name: 'sender' });
  const label = t('casePrices.appliesTo');
  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      hint={t('casePrices.appliesToHint')}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={label}
        text={field.value.name || t('cases.board.allClinics')}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CaseSenderSheet
          selectedId={field.value.id || undefined}
          onSelect={sender =>
            field.onChange(
              sender ? { id: sender.id, name: sender.name } : NO_PARTNER,
            )
          }
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}

function LabWorkFields({ control }: { control: Control<CasePriceValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        control={control}
        name="workType"
        label={t('cases.workType')}
        options={listWorkTypeOptions()}
        isRequired
      />
      <SelectField
        control={control}
        name="material"
        label={t('cases.material')}
        hint={t('casePrices.materialHint')}
        options={listMaterialOptions()}
      />
      <ChipField
        control={control}
        name="unit"
        label={t('casePrices.unit')}
        options={enumValues.CasePriceUnit.map(value => ({
          value,
          label: t(`casePrices.units.${value}`),
        }))}
        isRequired
      />
    </>
  );
}

interface CasePriceSheetProps {
  /** Omitted for a new price. */
  casePrice?: CasePrice;
  onClose(): void;
}

export function CasePriceSheet({ casePrice, onClose }: CasePriceSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const organisationId = organisation.id;
  const [createPrice] = useCreateCasePriceMutation();
  const [updatePrice] = useUpdateCasePriceMutation();
  const [deletePrice] = useDeleteCasePriceMutation();

  const form = useApiForm<CasePriceValues>({
    record: casePrice,
    defaultValues: {
      sender: {
        id: casePrice?.partnerId ?? '',
        name: casePrice?.partnerName ?? '',
      },
      workType: casePrice?.workType ?? '',
      material: casePrice?.material ?? '',
      studyType: casePrice?.studyType ?? '',
      unit: casePrice?.unit ?? '',
      price: casePrice?.price ?? '',
    },
    fieldNames: { partnerId: 'sender' },
    async onSubmit(values, idempotency) {
      if (casePrice) {
        await updatePrice({
          organisationId,
          id: casePrice.id,
          ...idempotency,
          body: form.getChanges(getBody),
        }).unwrap();
      } else {
        await createPrice({
          organisationId,
          ...idempotency,
          body: getBody(values),
        }).unwrap();
      }
      showToast(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={casePrice ? t('casePrices.edit') : t('casePrices.new')}
      form={form}
      onClose={onClose}
    >
      {organisation.type === 'lab' ? (
        <LabWorkFields control={control} />
      ) : (
        <SelectField
          control={control}
          name="studyType"
          label={t('cases.studyType')}
          options={listStudyTypeOptions()}
          isRequired
        />
      )}
      <AmountField
        control={control}
        name="price"
        label={t('common.price')}
        currencyFormat={organisation}
        isRequired
      />
      <SenderField control={control} />
      {casePrice && (
        <DeleteRow
          title={t('casePrices.delete')}
          message={t('casePrices.deleteMessage', {
            work: formatCaseTitle({ ...casePrice, kind: 'lab_case' }),
          })}
          successMessage={t('casePrices.deleted')}
          onDelete={() =>
            deletePrice({ organisationId, id: casePrice.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
