import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  PartnerAccount,
  PartnerPayment,
} from '../../../services/api/generated';
import { layout, radii, sizes, spacing, tones } from '../../../styles';
import { formatShortDate } from '../../../utils/dates';
import { formatAmount } from '../../../utils/money';
import { getAccountParty } from './accountParty';
import { ConfirmPaymentButton } from './ConfirmPaymentButton';

interface PendingPaymentCardProps {
  account: PartnerAccount;
  payment: PartnerPayment;
  onPress(): void;
}

const STATE_TONES = {
  disputed: 'danger',
  toConfirm: 'warning',
  waiting: 'info',
} as const;

/** The provider's own payment already lowers the balance, so it needs no attention until it is disputed. */
function getPendingState({
  status,
  recordedBy,
  allowedActions,
}: PartnerPayment): keyof typeof STATE_TONES | undefined {
  if (status === 'disputed') {
    return 'disputed';
  }
  if (allowedActions.includes('confirm')) {
    return 'toConfirm';
  }
  return status === 'unconfirmed' && recordedBy === 'clinic'
    ? 'waiting'
    : undefined;
}

/** Renders nothing for a payment that needs no attention. */
export function PendingPaymentCard({
  account,
  payment,
  onPress,
}: PendingPaymentCardProps) {
  const { t } = useTranslation();
  const party = getAccountParty(useOrganisation());
  const state = getPendingState(payment);
  if (!state) {
    return null;
  }
  const tone = tones[STATE_TONES[state]];
  const key =
    state === 'toConfirm'
      ? (`partnerAccounts.${party}.toConfirm` as const)
      : (`partnerAccounts.${state}` as const);
  const values = {
    amount: formatAmount(payment.amount, account),
    date: formatShortDate(payment.date, account.timeZone),
  };
  return (
    <Row
      style={[
        styles.card,
        { backgroundColor: tone.fill, borderColor: tone.edge },
      ]}
    >
      <Touchable style={styles.summary} onPress={onPress}>
        <Icon name="cash-outline" color={tone.text} />
        <View style={layout.fill}>
          <AppText variant="label">{t(`${key}.title`, values)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {payment.disputeReason || t(`${key}.hint`)}
          </AppText>
        </View>
      </Touchable>
      {state === 'toConfirm' ? (
        <ConfirmPaymentButton account={account} payment={payment} />
      ) : (
        <Icon name="chevron-forward" color="textSecondary" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
