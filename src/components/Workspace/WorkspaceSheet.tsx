import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount, useMembership } from '../../contexts/SessionContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import { PATIENT_WORKSPACE_ID } from '../../shared/redux/sessionSlice';
import { joinDetails } from '../../utils/text';
import { Avatar, BottomSheet, Button, ListRow } from '../common';
import { ORGANISATION_ICONS } from '../Organisation/organisationTypes';

export function WorkspaceSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWorkspace = useOpenWorkspace();
  const { memberships } = useAccount();
  const activeWorkspaceId = useMembership()?.orgId ?? PATIENT_WORKSPACE_ID;

  const workspaces = [
    ...memberships.map(({ organisation, role }) => ({
      id: organisation.id,
      icon: ORGANISATION_ICONS[organisation.type],
      title: organisation.name,
      subtitle: joinDetails(
        t(`organisations.types.${organisation.type}`),
        t(`team.roles.${role}`),
      ),
    })),
    {
      id: PATIENT_WORKSPACE_ID,
      icon: 'person-outline' as const,
      title: t('navigation.patientView'),
      subtitle: t('navigation.patientViewHint'),
    },
  ];

  function selectWorkspace(workspaceId: string) {
    onClose();
    openWorkspace(workspaceId);
  }

  function openOrganisationForm() {
    onClose();
    navigation.navigate('CreateOrganisation', { type: 'clinic' });
  }

  return (
    <BottomSheet title={t('navigation.switchTo')} onClose={onClose}>
      {workspaces.map(({ id, icon, title, subtitle }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={subtitle}
          leading={<Avatar icon={icon} />}
          isSelected={id === activeWorkspaceId}
          onPress={() => selectWorkspace(id)}
        />
      ))}
      <Button
        label={t('organisations.create')}
        icon="add"
        variant="outline"
        onPress={openOrganisationForm}
      />
    </BottomSheet>
  );
}
