import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  Button,
  Card,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import { ORGANISATION_ICONS } from '../../../components/Organisation/organisationTypes';
import { useOpenWorkspace } from '../../../contexts/WorkspaceContext';
import type { OwnedOrganisation } from '../../../services/api/generated';

interface OwnedOrganisationsProps {
  organisations: OwnedOrganisation[];
}

export function BlockingOrganisations({
  organisations,
}: OwnedOrganisationsProps) {
  const { t } = useTranslation();
  const openWorkspace = useOpenWorkspace();

  return (
    <>
      <Banner tone="warning" message={t('deletion.account.blocked')} />
      {organisations.map(({ id, type, name }) => (
        <Card key={id}>
          <ListRow
            leading={<Avatar icon={ORGANISATION_ICONS[type]} />}
            title={name}
            subtitle={t(`organisations.types.${type}`)}
          />
          <Button
            variant="outline"
            label={t('deletion.account.chooseOwner')}
            onPress={() =>
              openWorkspace(id, { name: 'Team', params: undefined })
            }
          />
          <Button
            variant="text"
            label={t('deletion.organisation.title')}
            onPress={() =>
              openWorkspace(id, {
                name: 'DeleteOrganisation',
                params: undefined,
              })
            }
          />
        </Card>
      ))}
    </>
  );
}

export function IncludedOrganisations({
  organisations,
}: OwnedOrganisationsProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('deletion.account.included')} />
      <ListCard>
        {organisations.map(({ id, type, name }) => (
          <ListRow
            key={id}
            leading={<Avatar icon={ORGANISATION_ICONS[type]} />}
            title={name}
            subtitle={t('deletion.account.includedHint')}
          />
        ))}
      </ListCard>
    </>
  );
}
