import { useTranslation } from 'react-i18next';
import type { PatientDetail } from '../../services/api/generated';
import { Banner } from '../common';

// About two lines on a narrow phone.
const MAX_UNTRUNCATED_LENGTH = 90;

interface AllergyBannerProps {
  allergies: PatientDetail['allergies'];
  /** Offered while the patient has not been asked. */
  onRecord?(): void;
  /** Lets a long list be truncated, where the banner does not scroll. */
  onShowAll?(): void;
}

export function AllergyBanner({
  allergies,
  onRecord,
  onShowAll,
}: AllergyBannerProps) {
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
  const message = t('healthFile.banner.allergies', {
    allergies: allergies.join(t('patients.listSeparator')),
  });
  const showAllAction =
    onShowAll && message.length > MAX_UNTRUNCATED_LENGTH
      ? {
          label: t('healthFile.banner.showAll', { total: allergies.length }),
          onPress: onShowAll,
        }
      : undefined;
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      message={message}
      maxLineCount={showAllAction ? 3 : undefined}
      action={showAllAction}
    />
  );
}
