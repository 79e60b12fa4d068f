import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  MainFigureCard,
  PagedList,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useGetMonthlyReportQuery } from '../../../services/api/generated';
import { useListDebtorsPages } from '../../../services/api/generatedPages';
import { spacing } from '../../../styles';
import { getMonth, getToday } from '../../../utils/dates';
import { formatAmount, getCurrencySymbol } from '../../../utils/money';
import { DebtorRow } from './DebtorRow';

const SORTS = ['amount', 'age'] as const;

export function DebtorsSection() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { id: organisationId } = organisation;
  const [sort, setSort] = useState<(typeof SORTS)[number]>('amount');
  const debtors = useListDebtorsPages({ organisationId, sort });
  // The current month's outstanding amount is the sum of all debts.
  const { currentData: report } = useGetMonthlyReportQuery({
    organisationId,
    month: getMonth(getToday(organisation.timeZone)),
  });

  const header = (
    <View style={styles.header}>
      <MainFigureCard
        label={t('patientAccount.debtors.total', {
          currency: getCurrencySymbol(organisation.currency),
        })}
        value={report ? formatAmount(report.outstanding, organisation) : '…'}
      />
      <ChipGroup
        options={SORTS.map(value => ({
          value,
          label: t(`patientAccount.debtors.sorts.${value}`),
        }))}
        value={sort}
        onChange={setSort}
      />
    </View>
  );

  return (
    <PagedList
      query={debtors}
      isDense
      hasStatelessRows
      header={debtors.items?.length ? header : undefined}
      renderItem={debtor => <DebtorRow debtor={debtor} />}
      emptyState={{
        icon: 'checkmark-done-outline',
        message: t('patientAccount.debtors.empty'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
