import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListCard,
  ListRow,
  MainFigureCard,
  Touchable,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { MonthlyReport } from '../../../services/api/generated';
import { formatAmount } from '../../../utils/money';

/** The month's totals, with links to the debtors and to a single day. */
export function ReportFigures({ report }: { report: MonthlyReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();

  function getFigure(name: 'income' | 'expenses' | 'net' | 'outstanding') {
    return {
      label: t(`reports.${name}`),
      value: formatAmount(report[name], organisation),
    };
  }

  const outstanding = getFigure('outstanding');
  return (
    <>
      <MainFigureCard
        {...getFigure('income')}
        details={[getFigure('expenses'), getFigure('net')]}
      />
      <ListCard>
        <Touchable
          aria-label={`${outstanding.label}: ${outstanding.value}`}
          onPress={() =>
            navigation.navigate('Home', {
              screen: 'Money',
              params: { section: 'debtors' },
            })
          }
        >
          <ListRow
            icon="hourglass-outline"
            title={outstanding.label}
            subtitle={t('reports.outstandingHint')}
            trailing={
              <AppText variant="heading" color="warning">
                {outstanding.value}
              </AppText>
            }
            hasChevron
          />
        </Touchable>
        <ListRow
          icon="calculator-outline"
          title={t('reports.dayView')}
          subtitle={t('reports.dayViewHint')}
          hasChevron
          onPress={() => navigation.navigate('DayReport')}
        />
      </ListCard>
    </>
  );
}
