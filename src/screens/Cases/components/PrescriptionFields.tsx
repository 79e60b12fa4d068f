import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateTimeField,
  SelectField,
  TextField,
} from '../../../components/common';
import { AttachmentsField } from '../../../components/File/AttachmentsField';
import {
  listMaterialOptions,
  listStudyTypeOptions,
  listWorkTypeOptions,
} from '../../../components/LabCase/workOptions';
import { TeethField } from '../../../components/Tooth/TeethField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { inputLimits } from '../../../services/api/generatedConstraints';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import { getToday } from '../../../utils/dates';
import type { CaseValues } from './caseForm';
import { InstructionsField } from './InstructionsField';

interface FieldsProps {
  control: Control<CaseValues>;
}

function LabWorkFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        control={control}
        name="workType"
        label={t('cases.workType')}
        options={listWorkTypeOptions()}
      />
      <TeethField control={control} name="teeth" label={t('cases.teeth')} />
      <SelectField
        control={control}
        name="material"
        label={t('cases.material')}
        options={listMaterialOptions()}
      />
      <TextField
        control={control}
        name="shade"
        label={t('cases.shade')}
        hint={t('cases.shadeExample')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={inputLimits.createLabCase.shade.maxLength}
      />
    </>
  );
}

function ImagingFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        control={control}
        name="studyType"
        label={t('cases.studyType')}
        options={listStudyTypeOptions()}
      />
      <TextField
        control={control}
        name="region"
        label={t('cases.region')}
        placeholder={t('cases.regionExample')}
        maxLength={inputLimits.createLabCase.region.maxLength}
      />
    </>
  );
}

interface PrescriptionFieldsProps {
  form: ApiForm<CaseValues>;
  /** Shown below the fields that decide the price. */
  price: ReactNode;
}

export function PrescriptionFields({ form, price }: PrescriptionFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <Card>
        <DateTimeField
          control={control}
          name="dueDate"
          mode="date"
          label={t('cases.dueDate')}
          minimumDate={getToday(timeZone)}
          isRequired
        />
        {kind === 'lab_case' ? (
          <LabWorkFields control={control} />
        ) : (
          <ImagingFields control={control} />
        )}
        {price}
      </Card>
      <Card>
        <InstructionsField form={form} />
        <AttachmentsField
          control={control}
          name="attachments"
          label={t('cases.attachments')}
        />
      </Card>
    </>
  );
}
