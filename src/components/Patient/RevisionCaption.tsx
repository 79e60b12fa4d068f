import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { formatInstantDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatUserName } from '../../utils/userNames';
import { AppText } from '../common';

interface RevisionCaptionProps {
  revision: { updatedAt: string | null; updatedByName: string | null };
}

/** Who last saved a health file or a visit note, and when. */
export function RevisionCaption({
  revision: { updatedAt, updatedByName },
}: RevisionCaptionProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  if (!updatedAt) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {joinDetails(
        t('patients.updatedOn', {
          date: formatInstantDate(updatedAt, timeZone),
        }),
        updatedByName !== null && formatUserName(updatedByName),
      )}
    </AppText>
  );
}
