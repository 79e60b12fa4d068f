import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common';
import type { Listing } from '../../../services/api/generated';

/** Renders nothing for an organisation that has not saved its hours. */
export function OpenBadge({ isOpen }: Pick<Listing, 'isOpen'>) {
  const { t } = useTranslation();
  if (isOpen === null) {
    return null;
  }
  return (
    <StatusBadge
      tone={isOpen ? 'success' : 'neutral'}
      label={isOpen ? t('explore.open') : t('explore.closed')}
    />
  );
}
