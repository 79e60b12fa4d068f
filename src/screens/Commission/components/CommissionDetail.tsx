import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  DenseRow,
  Divider,
  ListRow,
  VirtualList,
  type ButtonProps,
} from '../../../components/common';
import type {
  ClinicEarningsDetail,
  DentistCommissionDetail,
} from '../../../services/api/generated';
import { spacing } from '../../../styles';
import { formatDate } from '../../../utils/dates';
import type { CurrencyFormat } from '../../../utils/money';
import { BalanceCard } from './BalanceCard';
import { CommissionBreakdown } from './CommissionBreakdown';
import {
  buildCollectionRow,
  buildLabCostRow,
  buildPayoutRow,
  type CommissionRowHandlers,
} from './commissionRows';
import {
  deductsLabCosts,
  formatTerms,
  type CommissionViewer,
} from './commissionText';

interface CommissionDetailProps extends CommissionRowHandlers {
  viewer: CommissionViewer;
  detail: ClinicEarningsDetail | DentistCommissionDetail;
  clinic: CurrencyFormat & { timeZone: string };
  /** A text button beside the terms. */
  termsAction?: ButtonProps | false;
  onSelectMonth(month: string): void;
  onRefresh(): Promise<unknown>;
}

/** One dentist's month at one clinic, with a row for each visit. */
export function CommissionDetail({
  viewer,
  detail,
  clinic,
  termsAction,
  onSelectMonth,
  onRefresh,
  ...handlers
}: CommissionDetailProps) {
  const { t } = useTranslation();
  const { month, terms, pendingCostMonth } = detail;
  const deductedCosts = deductsLabCosts(terms) ? detail.labCosts : [];
  const rows = [
    ...detail.payouts.map(payout => buildPayoutRow(payout, clinic, handlers)),
    ...deductedCosts.map(cost => buildLabCostRow(cost, clinic, handlers)),
    ...detail.collections.map(collection =>
      buildCollectionRow(collection, clinic, handlers),
    ),
  ];
  const header = (
    <View style={styles.header}>
      <BalanceCard viewer={viewer} items={[detail]} currencyFormat={clinic} />
      {pendingCostMonth && (
        <Banner
          tone="warning"
          message={t('commission.pendingCost', {
            month: formatDate(pendingCostMonth, 'month'),
          })}
          action={
            pendingCostMonth === month
              ? undefined
              : {
                  label: t('commission.showMonth'),
                  onPress: () => onSelectMonth(pendingCostMonth),
                }
          }
        />
      )}
      <Card>
        <ListRow
          icon="pie-chart-outline"
          title={formatTerms(terms)}
          subtitle={
            terms
              ? t('commission.terms.from', {
                  month: formatDate(terms.startMonth, 'month'),
                })
              : undefined
          }
          trailing={termsAction && <Button variant="text" {...termsAction} />}
        />
        <Divider />
        <CommissionBreakdown
          viewer={viewer}
          figures={detail}
          currencyFormat={clinic}
        />
      </Card>
    </View>
  );
  return (
    <VirtualList
      items={rows}
      isDense
      hasStatelessRows
      header={header}
      getSectionTitle={row => row.sectionTitle}
      renderItem={row => <DenseRow {...row} />}
      emptyState={{
        icon: 'receipt-outline',
        message: t('commission.emptyMonth'),
      }}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
