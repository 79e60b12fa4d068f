import type { LabCase } from '../../services/api/generated';
import { i18n } from '../../utils/language/i18n';
import { isolateLtr, joinDetails } from '../../utils/text';
import { formatTeeth } from '../Tooth/teeth';

/** Example: `#1042`. */
export function formatCaseNumber(number: number): string {
  return isolateLtr(`#${number}`);
}

/** Example: `Zirconia crown`. */
export function formatCaseTitle({
  kind,
  workType,
  material,
  studyType,
}: LabCase): string {
  if (studyType) {
    return i18n.t(`cases.studyTypes.${studyType}`);
  }
  if (!workType) {
    return i18n.t(`cases.kinds.${kind}`);
  }
  const workLabel = i18n.t(`cases.workTypes.${workType}`);
  return material
    ? i18n.t('cases.workTitle', {
        material: i18n.t(`cases.materials.${material}`),
        work: workLabel.toLowerCase(),
      })
    : workLabel;
}

/** Example: `Tooth 47 · Shade A2`. */
export function formatCaseSpecifics({
  teeth,
  shade,
  region,
  remakeOfCaseId,
}: LabCase): string {
  return joinDetails(
    remakeOfCaseId && i18n.t('cases.remake'),
    formatTeeth(teeth),
    shade && i18n.t('cases.shadeValue', { shade }),
    region,
  );
}

export function formatCasePatient({ patientName }: LabCase): string {
  return patientName ?? i18n.t('cases.deletedPatient');
}
