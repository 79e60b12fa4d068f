import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useUpdateOrganisationMutation } from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';

/** Publishes or hides the active organisation. Hiding it asks first. */
export function usePublishedUpdate(): (published: boolean) => Promise<void> {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId, name, type } = useOrganisation();
  const [updateOrganisation] = useUpdateOrganisationMutation();

  return published =>
    runAction({
      confirmation: published
        ? undefined
        : {
            title: t('profile.hideTitle', { name }),
            message: t(`profile.hiddenHints.${type}`),
            confirmLabel: t('profile.hide'),
            isDestructive: true,
          },
      run: () =>
        updateOrganisation({ organisationId, body: { published } }).unwrap(),
      successMessage: t(
        published ? 'profile.nowPublished' : 'profile.nowHidden',
      ),
    });
}
