import type { LabCase } from '../../services/api/generated';
import { i18n } from '../../utils/language/i18n';
import { isolateLtr, joinDetails } from '../../utils/text';

const MAX_LISTED_TOOTH_COUNT = 3;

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
}: Pick<LabCase, 'kind' | 'workType' | 'material' | 'studyType'>): string {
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

/** Examples: `14, 15, 16`, `Remake · 6 teeth`. */
export function formatCaseSpecifics({
  kind,
  teeth,
  region,
  tryInOfCaseId,
  remakeOfCaseId,
}: LabCase): string {
  return joinDetails(
    tryInOfCaseId && i18n.t('cases.afterTryIn'),
    remakeOfCaseId && i18n.t('cases.remake', { context: kind }),
    teeth.length > MAX_LISTED_TOOTH_COUNT
      ? i18n.t('cases.toothCount', { count: teeth.length })
      : teeth.length > 0 && isolateLtr(teeth.join(', ')),
    region,
  );
}

export function formatCasePatient({ patientName }: LabCase): string {
  return patientName ?? i18n.t('cases.deletedPatient');
}
