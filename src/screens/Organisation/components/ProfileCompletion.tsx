import { useTranslation } from 'react-i18next';
import { AppText, Card, ProgressBar } from '../../../components/common';
import type { OrganisationProfile } from '../../../services/api/generated';

// The name and the address, which every organisation has.
const REQUIRED_PART_COUNT = 1;

/** Names the next part to fill in, and disappears once the profile is complete. */
export function ProfileCompletion({
  profile,
}: {
  profile: OrganisationProfile;
}) {
  const { t } = useTranslation();
  const optionalParts = [
    { name: 'photo', isFilled: profile.photos.length > 0 },
    { name: 'phone', isFilled: profile.phone !== null },
    { name: 'pin', isFilled: profile.lat !== null },
    { name: 'description', isFilled: profile.description !== '' },
  ] as const;
  const missingParts = optionalParts.filter(part => !part.isFilled);
  const [nextPart] = missingParts;
  if (!nextPart) {
    return null;
  }

  const fraction =
    1 - missingParts.length / (optionalParts.length + REQUIRED_PART_COUNT);
  const label = t('profile.completion', {
    percent: Math.round(fraction * 100),
  });
  return (
    <Card>
      <AppText variant="value">{label}</AppText>
      <ProgressBar label={label} fraction={fraction} />
      <AppText variant="caption" color="textSecondary">
        {t(`profile.missing.${nextPart.name}`)}
      </AppText>
    </Card>
  );
}
