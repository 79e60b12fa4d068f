import type {
  ImagingStudyType,
  LabMaterial,
  LabWorkType,
} from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { i18n } from '../../utils/language/i18n';
import type { Option } from '../common';

export function listWorkTypeOptions(): Option<LabWorkType>[] {
  return enumValues.LabWorkType.map(value => ({
    value,
    label: i18n.t(`cases.workTypes.${value}`),
  }));
}

export function listMaterialOptions(): Option<LabMaterial>[] {
  return enumValues.LabMaterial.map(value => ({
    value,
    label: i18n.t(`cases.materials.${value}`),
  }));
}

export function listStudyTypeOptions(): Option<ImagingStudyType>[] {
  return enumValues.ImagingStudyType.map(value => ({
    value,
    label: i18n.t(`cases.studyTypes.${value}`),
  }));
}
