import { useTranslation } from 'react-i18next';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import { Banner, Toolbar } from '../common';
import { usePublishedUpdate } from './usePublishedUpdate';

/** Tells an unpublished partner why no work arrives. Render it directly below the header. */
export function PublishPrompt() {
  const { t } = useTranslation();
  const { type, published } = useOrganisation();
  const canPublish = usePermission('operations.manage');
  const updatePublished = usePublishedUpdate();
  if (published || !canPublish) {
    return null;
  }
  return (
    <Toolbar>
      <Banner
        tone="warning"
        icon="eye-off-outline"
        message={t(`profile.hiddenHints.${type}`)}
        action={{
          label: t('profile.publish'),
          onPress: () => updatePublished(true),
        }}
      />
    </Toolbar>
  );
}
