import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, InfoRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { MonthlyReport } from '../../../services/api/generated';
import { formatAmount } from '../../../utils/money';
import { getCategoryLabel } from './expenseCategories';
import { MethodIncomeRows } from './MethodIncomeRows';

function BreakdownCard({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Card>
      <AppText role="heading" variant="value">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

export function ReportBreakdowns({
  report: { incomeByMethod, incomeByDentist, expensesByCategory },
}: {
  report: MonthlyReport;
}) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  return (
    <>
      <BreakdownCard title={t('reports.incomeByMethod')}>
        <MethodIncomeRows incomeByMethod={incomeByMethod} />
      </BreakdownCard>
      {incomeByDentist.length > 0 && (
        <BreakdownCard title={t('reports.incomeByDentist')}>
          {incomeByDentist.map(({ dentistUserId, dentistName, amount }) => (
            <InfoRow
              key={dentistUserId ?? 'none'}
              icon="person-outline"
              label={dentistName ?? t('reports.noDentist')}
              value={formatAmount(amount, organisation)}
            />
          ))}
        </BreakdownCard>
      )}
      {expensesByCategory.length > 0 && (
        <BreakdownCard title={t('reports.expensesByCategory')}>
          {expensesByCategory.map(({ category, amount }) => (
            <InfoRow
              key={category}
              icon="pricetag-outline"
              label={getCategoryLabel(t, category)}
              value={formatAmount(amount, organisation)}
            />
          ))}
        </BreakdownCard>
      )}
    </>
  );
}
