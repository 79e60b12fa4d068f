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
import type {
  BlockingOrganisation,
  OwnedOrganisation,
} from '../../../services/api/generated';

interface OwnedOrganisationsProps {
  organisations: OwnedOrganisation[];
}

export function BlockingOrganisations({
  organisations,
}: {
  organisations: BlockingOrganisation[];
}) {
  const { t } = useTranslation();
  const openWorkspace = useOpenWorkspace();

  return (
    <>
      {organisations.map(({ id, type, name, hasOtherMembers }) => (
        <Card key={id}>
          <ListRow
            leading={<Avatar icon={ORGANISATION_ICONS[type]} />}
            title={name}
            subtitle={t(`organisations.types.${type}`)}
          />
          <Banner
            tone="warning"
            message={
              hasOtherMembers
                ? t('deletion.account.blocked')
                : t('deletion.account.blockedByRecords')
            }
          />
          {hasOtherMembers && (
            <Button
              variant="outline"
              label={t('deletion.account.chooseOwner')}
              onPress={() =>
                openWorkspace(id, { name: 'Team', params: undefined })
              }
            />
          )}
          <Button
            variant={hasOtherMembers ? 'text' : 'outline'}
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
