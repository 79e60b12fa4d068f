import { useTranslation } from 'react-i18next';
import { InfoRow, TitledCard } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { MonthlyReport } from '../../../services/api/generated';
import { formatAmount } from '../../../utils/money';
import { formatUserName } from '../../../utils/userNames';
import { getCategoryLabel } from './expenseCategories';
import { MethodIncomeRows } from './MethodIncomeRows';

export function ReportBreakdowns({
  report: { incomeByMethod, incomeByDentist, expensesByCategory },
}: {
  report: MonthlyReport;
}) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  return (
    <>
      <TitledCard title={t('reports.incomeByMethod')}>
        <MethodIncomeRows incomeByMethod={incomeByMethod} />
      </TitledCard>
      {incomeByDentist.length > 0 && (
        <TitledCard title={t('reports.incomeByDentist')}>
          {incomeByDentist.map(({ dentistUserId, dentistName, amount }) => (
            <InfoRow
              key={dentistUserId ?? 'none'}
              icon="person-outline"
              label={
                dentistName === null
                  ? t('reports.noDentist')
                  : formatUserName(dentistName)
              }
              value={formatAmount(amount, organisation)}
            />
          ))}
        </TitledCard>
      )}
      {expensesByCategory.length > 0 && (
        <TitledCard title={t('reports.expensesByCategory')}>
          {expensesByCategory.map(({ category, amount }) => (
            <InfoRow
              key={category}
              icon="pricetag-outline"
              label={getCategoryLabel(category)}
              value={formatAmount(amount, organisation)}
            />
          ))}
        </TitledCard>
      )}
    </>
  );
}
