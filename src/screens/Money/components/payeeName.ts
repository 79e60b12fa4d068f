import { formatPartnerName } from '../../../components/Partner/partnerNames';
import type { ExpenseSource } from '../../../services/api/generated';
import { formatUserName } from '../../../utils/userNames';

export function formatPayeeName({ type, payeeName }: ExpenseSource): string {
  return type === 'payout'
    ? formatUserName(payeeName)
    : formatPartnerName(payeeName);
}
