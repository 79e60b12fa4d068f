import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  ListCard,
  ListRow,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { PendingInvitations } from '../../components/Organisation/PendingInvitations';
import { FormerDentistPageLink } from '../../components/PublicPage/FormerDentistPageLink';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useAccount, useMembership } from '../../contexts/SessionContext';
import { areas } from '../../routes/areas';
import type { MoreEntry } from '../../routes/areas/area';
import { spacing } from '../../styles';
import { UserCard } from './components/UserCard';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const membership = useMembership();

  function listEntries(group: MoreEntry['group']): MoreEntry[] {
    return areas
      .flatMap(area => area.moreEntries ?? [])
      .filter(
        entry => entry.group === group && entry.isVisible(membership, account),
      );
  }

  function openEntry({ route }: MoreEntry) {
    navigation.dispatch(CommonActions.navigate(route.name, route.params));
  }

  function renderMenu(group: 'setup' | 'settings') {
    const entries = listEntries(group);
    return (
      entries.length > 0 && (
        <>
          <SectionTitle title={t(`navigation.moreMenus.${group}`)} />
          <ListCard>
            {entries.map(entry => (
              <ListRow
                key={entry.titleKey}
                icon={entry.icon}
                title={t(entry.titleKey)}
                hasChevron
                onPress={() => openEntry(entry)}
              />
            ))}
          </ListCard>
        </>
      )
    );
  }

  return (
    <TabScreen title={t('navigation.tabs.More')}>
      <ScrollContent>
        <UserCard />
        <PendingInvitations />
        <FormerDentistPageLink />
        <View style={styles.grid}>
          {listEntries('dailyWork').map(entry => (
            <Card
              key={entry.titleKey}
              style={styles.tile}
              onPress={() => openEntry(entry)}
            >
              <Avatar icon={entry.icon} size={40} />
              <AppText variant="value">{t(entry.titleKey)}</AppText>
            </Card>
          ))}
        </View>
        {renderMenu('setup')}
        {renderMenu('settings')}
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Two tiles share a line, and an unpaired last tile fills its own.
  tile: { flexGrow: 1, flexBasis: '40%' },
});
