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
import type {
  ImagingStudyType,
  LabMaterial,
  LabWorkType,
} from '../../../services/api/generated';
import { getToday } from '../../../utils/dates';
import type { CaseValues } from './caseForm';

const WORK_TYPES: LabWorkType[] = [
  'crown',
  'bridge',
  'veneer',
  'inlay',
  'post_and_core',
  'implant_crown',
  'full_denture',
  'partial_denture',
  'night_guard',
  'retainer',
  'aligners',
  'surgical_guide',
  'repair',
];

const MATERIALS: LabMaterial[] = [
  'zirconia',
  'lithium_disilicate',
  'porcelain_fused_to_metal',
  'metal',
  'composite',
  'pmma',
  'acrylic',
  'flexible',
  'cobalt_chrome',
];

const STUDY_TYPES: ImagingStudyType[] = [
  'panoramic',
  'cbct',
  'cephalometric',
  'periapical',
  'bitewing',
  'tmj',
  'intraoral_scan',
  'photographs',
];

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
        options={WORK_TYPES.map(value => ({
          value,
          label: t(`cases.workTypes.${value}`),
        }))}
      />
      <TeethField control={control} name="teeth" label={t('cases.teeth')} />
      <SelectField
        control={control}
        name="material"
        label={t('cases.material')}
        options={MATERIALS.map(value => ({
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
        maxLength={20}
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
        options={STUDY_TYPES.map(value => ({
          value,
          label: t(`cases.studyTypes.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="region"
        label={t('cases.region')}
        placeholder={t('cases.regionExample')}
        maxLength={120}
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
          maxLength={4000}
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
