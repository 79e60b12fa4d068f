import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateTimeField,
  SelectField,
  TextField,
} from '../../../components/common';
import { AttachmentsField } from '../../../components/File/AttachmentsField';
import { TeethField } from '../../../components/Tooth/TeethField';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  enumValues,
  inputLimits,
} from '../../../services/api/generatedConstraints';
import { getToday } from '../../../utils/dates';
import type { CaseValues } from './caseForm';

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
        options={enumValues.LabWorkType.map(value => ({
          value,
          label: t(`cases.workTypes.${value}`),
        }))}
      />
      <TeethField control={control} name="teeth" label={t('cases.teeth')} />
      <SelectField
        control={control}
        name="material"
        label={t('cases.material')}
        options={enumValues.LabMaterial.map(value => ({
          value,
          label: t(`cases.materials.${value}`),
        }))}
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
        options={enumValues.ImagingStudyType.map(value => ({
          value,
          label: t(`cases.studyTypes.${value}`),
        }))}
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

export function PrescriptionFields({ control }: FieldsProps) {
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
      </Card>
      <Card>
        <TextField
          control={control}
          name="instructions"
          label={t('cases.instructions')}
          multiline
          maxLength={inputLimits.createLabCase.instructions.maxLength}
        />
        <AttachmentsField
          control={control}
          name="attachments"
          label={t('cases.attachments')}
        />
      </Card>
    </>
  );
}
