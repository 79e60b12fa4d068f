import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DenseRow } from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import type { PartnerAccount } from '../../../services/api/generated';
import { getMonth, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function AccountRow({ account }: { account: PartnerAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partnerId, unpricedCaseCount } = account;
  const balance = new Big(account.balance);

  function getAlert(): string | undefined {
    if (account.paymentToConfirmCount > 0) {
      return t('partnerAccounts.paymentToConfirm');
    }
    return account.disputedPaymentCount > 0
      ? t('partnerAccounts.disputedPayment')
      : undefined;
  }

  return (
    <DenseRow
      title={formatPartnerName(account.partnerName)}
      subtitle={joinDetails(
        t(`partnerAccounts.partnerTypes.${account.partnerType}`),
        unpricedCaseCount > 0 &&
          t('partnerAccounts.unpricedCount', { unpricedCaseCount }),
      )}
      alert={getAlert()}
      value={
        balance.eq(0)
          ? t('partnerAccounts.settled')
          : formatMoney(balance.abs(), account)
      }
      valueColor={balance.gt(0) ? 'text' : 'success'}
      caption={balance.lt(0) ? t('partnerAccounts.inCredit') : undefined}
      onPress={() =>
        navigation.navigate('AccountStatement', {
          partnerId,
          month: getMonth(getToday(account.timeZone)),
        })
      }
    />
  );
}
