import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  ListCard,
  ListRow,
  Row,
  ScrollContent,
  StatusBadge,
} from '../../components/common';
import { PendingInvitations } from '../../components/Organisation/PendingInvitations';
import { FormerDentistPageLink } from '../../components/PublicPage/FormerDentistPageLink';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useAccount, useMembership } from '../../contexts/SessionContext';
import { areas } from '../../routes/areas';
import { layout, spacing } from '../../styles';
import { formatPhoneNumber } from '../../utils/phone';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { displayName, phone, email } = account;
  const membership = useMembership();
  const tiles = areas
    .flatMap(area => area.tiles ?? [])
    .filter(tile => tile.isVisible(membership, account));

  return (
    <TabScreen title={t('navigation.tabs.More')}>
      <ScrollContent>
        <Card>
          <Row style={styles.profile}>
            <Avatar name={displayName} size={56} />
            <View style={layout.fill}>
              <AppText variant="heading" numberOfLines={2}>
                {displayName}
              </AppText>
              <Row style={styles.details}>
                <AppText color="textSecondary" style={layout.shrink}>
                  {phone ? formatPhoneNumber(phone) : email}
                </AppText>
                {membership && (
                  <StatusBadge
                    tone="info"
                    label={t(`team.roles.${membership.role}`)}
                  />
                )}
              </Row>
            </View>
          </Row>
        </Card>
        <PendingInvitations />
        <FormerDentistPageLink />
        {tiles.length > 0 && (
          <View style={styles.grid}>
            {tiles.map(({ titleKey, icon, route }) => (
              <Card
                key={titleKey}
                style={styles.tile}
                onPress={() =>
                  navigation.dispatch(
                    CommonActions.navigate(route.name, route.params),
                  )
                }
              >
                <Avatar icon={icon} />
                <AppText variant="value">{t(titleKey)}</AppText>
              </Card>
            ))}
          </View>
        )}
        <ListCard>
          <ListRow
            icon="settings-outline"
            title={t('settings.title')}
            hasChevron
            onPress={() => navigation.navigate('Settings')}
          />
        </ListCard>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.md },
  details: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  tile: { width: '48.3%' },
});
