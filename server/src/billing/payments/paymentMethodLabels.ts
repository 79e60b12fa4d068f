import type { Locale } from '../../shared/schemas.js';
import type { Payment } from '../invoices/invoices.schemas.js';

/** The labels in PDFs and workbooks. */
export const PAYMENT_METHOD_LABELS: Record<
  Locale,
  Record<Payment['method'], string>
> = {
  en: { cash: 'Cash', card: 'Card', transfer: 'Transfer' },
  ar: { cash: 'نقدي', card: 'بطاقة', transfer: 'تحويل' },
};
