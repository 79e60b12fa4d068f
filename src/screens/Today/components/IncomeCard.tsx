import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, FigureRow, Touchable } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { colors, layout } from '../../../styles';
import { formatAmount, getCurrencySymbol } from '../../../utils/money';

interface IncomeCardProps {
  todayIncome: string;
  monthIncome: string;
}

export function IncomeCard({ todayIncome, monthIncome }: IncomeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const currency = getCurrencySymbol(organisation.currency);
  return (
    <Card style={styles.card}>
      <Touchable
        style={layout.fill}
        onPress={() => navigation.navigate('DayReport')}
      >
        <FigureRow
          figures={[
            {
              label: t('today.todayIncome', { currency }),
              value: formatAmount(todayIncome, organisation),
              color: 'primary',
            },
          ]}
        />
      </Touchable>
      <Touchable
        style={[layout.fill, styles.separated]}
        onPress={() =>
          navigation.navigate('Home', {
            screen: 'Money',
            params: { section: 'report' },
          })
        }
      >
        <FigureRow
          figures={[
            {
              label: t('today.monthIncome', { currency }),
              value: formatAmount(monthIncome, organisation),
            },
          ]}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0 },
  separated: { borderStartWidth: 1, borderStartColor: colors.border },
});
