import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  BottomSheet,
  Button,
  InfoRow,
} from '../../../components/common';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { Expense, ExpenseSource } from '../../../services/api/generated';
import { formatDate, getMonth } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { getCategoryLabel } from './expenseCategories';
import { formatPayeeName } from './payeeName';

interface SourcedExpenseSheetProps {
  expense: Expense;
  source: ExpenseSource;
  onClose(): void;
}

/** Shows an expense that changes only through its payment or payout, and links to that source. */
export function SourcedExpenseSheet({
  expense: { category, amount, date },
  source,
  onClose,
}: SourcedExpenseSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const canSeeCommission = usePermission('organisation.administer');
  const { type, payeeId } = source;
  const canOpenSource = type === 'partner_payment' || canSeeCommission;

  function openSource() {
    const month = getMonth(date);
    onClose();
    if (type === 'payout') {
      navigation.navigate('DentistCommission', { userId: payeeId, month });
    } else {
      navigation.navigate('AccountStatement', { partnerId: payeeId, month });
    }
  }

  return (
    <BottomSheet
      title={getCategoryLabel(category)}
      footer={
        canOpenSource && (
          <Button
            label={t(`expenses.sources.${type}.open`)}
            onPress={openSource}
          />
        )
      }
      onClose={onClose}
    >
      <InfoRow
        icon="person-outline"
        label={t('expenses.paidTo')}
        value={formatPayeeName(source)}
      />
      <InfoRow
        icon="cash-outline"
        label={t('common.amount')}
        value={formatMoney(amount, organisation)}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('common.date')}
        value={formatDate(date)}
      />
      <Banner tone="info" message={t(`expenses.sources.${type}.message`)} />
    </BottomSheet>
  );
}
