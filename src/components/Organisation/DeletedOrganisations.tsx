import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import {
  useListDeletedOrganisationsQuery,
  useRestoreOrganisationMutation,
  type DeletedOrganisation,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { formatInstantDate } from '../../utils/dates';
import { Avatar, Button, Card, ListRow } from '../common';
import { ORGANISATION_ICONS } from './organisationTypes';

function DeletedOrganisationCard({
  id,
  type,
  name,
  completesAt,
}: DeletedOrganisation) {
  const { t } = useTranslation();
  const runAction = useAction();
  const openWorkspace = useOpenWorkspace();
  const [restoreOrganisation] = useRestoreOrganisationMutation();
  const date = formatInstantDate(completesAt, useDevice().region.timeZone);

  function confirmRestore() {
    return runAction({
      confirmation: {
        title: t('deletion.restore.title', { name }),
        message: t('deletion.restore.message'),
        confirmLabel: t('deletion.restore.action'),
      },
      async run() {
        await restoreOrganisation({ id }).unwrap();
        openWorkspace(id);
      },
      successMessage: t('deletion.restore.done', { name }),
    });
  }

  return (
    <Card>
      <ListRow
        leading={<Avatar icon={ORGANISATION_ICONS[type]} />}
        title={name}
        subtitle={t('deletion.restore.deadline', { date })}
      />
      <Button
        variant="outline"
        icon="arrow-undo-outline"
        label={t('deletion.restore.action')}
        onPress={confirmRestore}
      />
    </Card>
  );
}

/** A card for each organisation that the user can still restore. */
export function DeletedOrganisations() {
  const { data } = useListDeletedOrganisationsQuery();
  return data?.items.map(organisation => (
    <DeletedOrganisationCard key={organisation.id} {...organisation} />
  ));
}
