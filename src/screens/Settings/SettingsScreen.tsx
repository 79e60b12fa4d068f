import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import {
  AppText,
  Icon,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { DeletedOrganisations } from '../../components/Organisation/DeletedOrganisations';
import { ExportMyDataRow } from '../../components/Transfer/ExportMyDataRow';
import { useMembership, usePermission } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useLinks } from '../../shared/hooks/useLinks';
import { DestinationRow } from './components/DestinationRow';
import { LanguageRow } from './components/LanguageRow';
import { LockRow } from './components/LockRow';
import { NotificationsRow } from './components/NotificationsRow';
import { ProfileRow } from './components/ProfileRow';
import { useSignOut } from './components/useSignOut';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const membership = useMembership();
  const isOwner = usePermission('organisation.administer');
  const confirmSignOut = useSignOut();
  const { openPrivacyPolicy } = useLinks();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <DeletedOrganisations />
        <SectionTitle title={t('settings.sections.account')} />
        <ListCard>
          <ProfileRow />
          <DestinationRow kind="phone" />
          <DestinationRow kind="email" />
        </ListCard>
        <SectionTitle title={t('settings.sections.preferences')} />
        <ListCard>
          <LanguageRow />
          <NotificationsRow />
        </ListCard>
        <SectionTitle title={t('settings.sections.security')} />
        <ListCard>
          <LockRow />
          <ListRow
            icon="phone-portrait-outline"
            title={t('settings.devices.title')}
            hasChevron
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('settings.privacy.title')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('settings.privacyPolicy')}
            trailing={<Icon name="open-outline" color="textSecondary" />}
            onPress={openPrivacyPolicy}
          />
          <ExportMyDataRow />
        </ListCard>
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title={t('settings.signOut')}
            onPress={confirmSignOut}
          />
        </ListCard>
        <ListCard>
          {isOwner && (
            <ListRow
              icon="business-outline"
              title={t('deletion.organisation.title')}
              subtitle={membership?.organisation.name}
              isDestructive
              hasChevron
              onPress={() => navigation.navigate('DeleteOrganisation')}
            />
          )}
          <ListRow
            icon="trash-outline"
            title={t('deletion.account.title')}
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
