import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/common';
import { usePermission } from '../../../contexts/SessionContext';
import {
  useUpdateOrganisationMutation,
  type OrganisationProfile,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

export function NewPatientsRow({ profile }: { profile: OrganisationProfile }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const canEdit = usePermission('operations.manage');
  const [updateOrganisation, { isLoading }] = useUpdateOrganisationMutation();

  function setAcceptsNewPatients(acceptsNewPatients: boolean) {
    return runAction({
      run: () =>
        updateOrganisation({
          organisationId: profile.id,
          body: { acceptsNewPatients },
        }).unwrap(),
      successMessage: t('common.saved'),
    });
  }

  return (
    <SwitchRow
      icon="person-add-outline"
      title={t('requests.acceptNewPatients')}
      subtitle={
        profile.published
          ? t('requests.acceptNewPatientsHint')
          : t('requests.acceptNewPatientsHiddenHint')
      }
      value={profile.acceptsNewPatients}
      isDisabled={!canEdit || isLoading}
      onChange={setAcceptsNewPatients}
    />
  );
}
