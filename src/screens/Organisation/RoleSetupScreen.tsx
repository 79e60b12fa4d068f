import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { NotificationBell } from '../../components/Notification/NotificationBell';
import { DeletedOrganisations } from '../../components/Organisation/DeletedOrganisations';
import {
  ORGANISATION_ICONS,
  ORGANISATION_TYPES,
} from '../../components/Organisation/organisationTypes';
import { PendingInvitations } from '../../components/Organisation/PendingInvitations';
import { useAccount } from '../../contexts/SessionContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import type { RootScreenProps } from '../../routes/types';
import { PATIENT_WORKSPACE_ID } from '../../shared/redux/sessionSlice';

export function RoleSetupScreen({ navigation }: RootScreenProps<'RoleSetup'>) {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const openWorkspace = useOpenWorkspace();
  return (
    <Screen
      title={t('organisations.setupTitle')}
      subtitle={displayName}
      actions={
        <>
          <NotificationBell />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollContent>
        <PendingInvitations />
        <DeletedOrganisations />
        <ListCard>
          <ListRow
            leading={<Avatar icon="person-outline" />}
            title={t('organisations.continueAsPatient')}
            subtitle={t('navigation.patientViewHint')}
            hasChevron
            onPress={() => openWorkspace(PATIENT_WORKSPACE_ID)}
          />
        </ListCard>
        <SectionTitle title={t('organisations.create')} />
        <ListCard>
          {ORGANISATION_TYPES.map(type => (
            <ListRow
              key={type}
              leading={<Avatar icon={ORGANISATION_ICONS[type]} />}
              title={t(`organisations.types.${type}`)}
              subtitle={t(`organisations.typeHints.${type}`)}
              hasChevron
              onPress={() =>
                navigation.navigate('CreateOrganisation', { type })
              }
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
