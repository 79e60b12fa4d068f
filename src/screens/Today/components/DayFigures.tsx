import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Today } from '../../../services/api/generated';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/layout';
import { formatAmount, getCurrencySymbol } from '../../../utils/money';

interface FigureProps {
  value: string;
  caption: string;
  /** Read by screen readers in place of `caption`. */
  label?: string;
  hasChevron?: boolean;
  onPress(): void;
}

function Figure({
  value,
  caption,
  label = caption,
  hasChevron,
  onPress,
}: FigureProps) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      style={styles.figure}
      onPress={onPress}
    >
      <Row style={styles.value}>
        <AppText variant="figure" color="onPrimary">
          {value}
        </AppText>
        {hasChevron && (
          <Icon name="chevron-forward" size={16} color="onPrimary" />
        )}
      </Row>
      <AppText variant="caption" color="onPrimary">
        {caption}
      </AppText>
    </Touchable>
  );
}

/** The two incomes and the number of requests, each of which opens its screen. */
export function DayFigures({
  today: { todayIncome, monthIncome, pendingRequestCount },
}: {
  today: Today;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const currency = getCurrencySymbol(organisation.currency);
  return (
    <View style={styles.card}>
      {todayIncome !== null && (
        <Figure
          value={formatAmount(todayIncome, organisation)}
          caption={t('today.todayCaption', { currency })}
          label={t('today.todayIncome', { currency })}
          onPress={() => navigation.navigate('DayReport')}
        />
      )}
      {monthIncome !== null && (
        <Figure
          value={formatAmount(monthIncome, organisation)}
          caption={t('today.monthCaption')}
          label={t('today.monthIncome', { currency })}
          onPress={() =>
            navigation.navigate('Home', {
              screen: 'Money',
              params: { section: 'report' },
            })
          }
        />
      )}
      <Figure
        value={String(pendingRequestCount)}
        caption={t('requests.title')}
        hasChevron
        onPress={() => navigation.navigate('Requests')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  figure: { paddingVertical: spacing.sm },
  value: { gap: spacing.xs },
});
