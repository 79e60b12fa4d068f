import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Row,
  StatusBadge,
} from '../../../components/common';
import { useAccount, useMembership } from '../../../contexts/SessionContext';
import { layout, spacing } from '../../../styles';
import { formatPhoneNumber } from '../../../utils/phone';

export function UserCard() {
  const { t } = useTranslation();
  const { displayName, phone, email } = useAccount();
  const membership = useMembership();
  return (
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
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.md },
  details: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
});
