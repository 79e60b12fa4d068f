import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainFigureCard } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PartnerAccount } from '../../../services/api/generated';
import { spacing } from '../../../styles';
import {
  formatAmount,
  getCurrencySymbol,
  groupByCurrency,
  sumAmounts,
} from '../../../utils/money';
import { getAccountParty } from './accountParty';

/** One card for each currency, because currencies are never added together. */
export function AccountTotals({ accounts }: { accounts: PartnerAccount[] }) {
  const { t } = useTranslation();
  const party = getAccountParty(useOrganisation());
  return (
    <View style={styles.cards}>
      {groupByCurrency(accounts).map(({ currencyFormat, items }) => {
        const balances = items.map(account => new Big(account.balance));
        const debt = sumAmounts(balances.filter(balance => balance.gt(0)));
        const credit = sumAmounts(balances.filter(balance => balance.lt(0)));
        const creditFigure = {
          label: t('partnerAccounts.inCredit'),
          value: formatAmount(credit.abs(), currencyFormat),
        };
        return (
          <MainFigureCard
            key={currencyFormat.currency}
            label={t(`partnerAccounts.${party}.owed`, {
              currency: getCurrencySymbol(currencyFormat.currency),
            })}
            value={formatAmount(debt, currencyFormat)}
            details={credit.eq(0) ? [] : [creditFigure]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
