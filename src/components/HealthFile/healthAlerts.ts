import type { PatientDetail } from '../../services/api/generated';
import type { Tone } from '../../styles';
import { i18n } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';
import type { IconName } from '../common';

/** A patient that release 0.2.0 stored for offline use has only `allergies`. */
export type HealthAlerts = Pick<PatientDetail, 'allergies'> &
  Partial<Pick<PatientDetail, 'conditions' | 'medications'>>;

interface AlertSummary {
  tone: Tone;
  icon: IconName;
  message: string;
  detail?: string;
}

function formatAllergies({ allergies }: HealthAlerts): string {
  if (allergies === null) {
    return i18n.t('healthFile.banner.notAsked');
  }
  return allergies.length === 0
    ? i18n.t('healthFile.noKnownAllergies')
    : i18n.t('healthFile.banner.allergies', {
        allergies: allergies.join(i18n.t('patients.listSeparator')),
      });
}

/** The tone is `success` only when the patient is known to have no allergy, condition or medication. */
export function summarizeAlerts(alerts: HealthAlerts): AlertSummary {
  const { allergies, conditions, medications = [] } = alerts;
  const allergyText = formatAllergies(alerts);
  const otherText = joinDetails(...medications, ...(conditions ?? []));
  const danger = { tone: 'danger', icon: 'warning-outline' } as const;
  if (allergies?.length) {
    return { ...danger, message: allergyText, detail: otherText };
  }
  if (otherText) {
    return { ...danger, message: otherText, detail: allergyText };
  }
  if (allergies === null) {
    return {
      tone: 'warning',
      icon: 'help-circle-outline',
      message: allergyText,
    };
  }
  return {
    tone: conditions ? 'success' : 'neutral',
    icon: 'checkmark-circle-outline',
    message: allergyText,
  };
}
