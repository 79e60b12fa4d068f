import type { Locale } from '../../shared/schemas.js';
import type { Payment } from '../invoices/invoices.schemas.js';

/** For the documents that the server writes. */
export const PAYMENT_METHOD_LABELS: Record<
  Locale,
  Record<Payment['method'], string>
> = {
  en: { cash: 'Cash', card: 'Card', transfer: 'Transfer' },
  ar: { cash: 'نقدي', card: 'بطاقة', transfer: 'تحويل' },
};
