import { useTranslation } from 'react-i18next';
import type { PatientDetail } from '../../services/api/generated';
import { Banner } from '../common';

interface AllergyBannerProps {
  allergies: PatientDetail['allergies'];
  /** Offered while the patient has not been asked. */
  onRecord?(): void;
}

export function AllergyBanner({ allergies, onRecord }: AllergyBannerProps) {
  const { t } = useTranslation();
  if (allergies === null) {
    return (
      <Banner
        tone="warning"
        icon="help-circle-outline"
        message={t('healthFile.banner.notAsked')}
        action={
          onRecord && {
            label: t('healthFile.banner.record'),
            onPress: onRecord,
          }
        }
      />
    );
  }
  if (allergies.length === 0) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        message={t('healthFile.noKnownAllergies')}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      message={t('healthFile.banner.allergies', {
        allergies: allergies.join(t('patients.listSeparator')),
      })}
    />
  );
}
