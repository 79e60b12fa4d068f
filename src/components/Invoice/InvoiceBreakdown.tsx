import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { InvoiceDetail, MyInvoice } from '../../services/api/generated';
import {
  formatAmount,
  formatMoney,
  isPositiveAmount,
  type CurrencyFormat,
} from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Divider, InfoRow, ListRow } from '../common';

interface InvoiceBreakdownProps {
  invoice: InvoiceDetail | MyInvoice;
  currencyFormat: CurrencyFormat;
}

/** Returns the name of a line's dentist, unless that is the invoice's own. */
function findLineDentistName(
  invoice: InvoiceDetail | MyInvoice,
  lineIndex: number,
): string | null | undefined {
  if (!('dentistUserId' in invoice)) {
    return undefined;
  }
  const line = invoice.lines[lineIndex];
  return line?.dentistUserId === invoice.dentistUserId
    ? undefined
    : line?.dentistName;
}

/** The lines and totals, as the content of a card. */
export function InvoiceBreakdown({
  invoice,
  currencyFormat,
}: InvoiceBreakdownProps) {
  const { t } = useTranslation();
  return (
    <>
      {invoice.lines.map(({ description, qty, unitPrice }, index) => (
        <ListRow
          key={index}
          title={description || t('money.erasedLine')}
          subtitle={joinDetails(
            `${qty} × ${formatAmount(unitPrice, currencyFormat)}`,
            findLineDentistName(invoice, index),
          )}
          value={formatAmount(new Big(unitPrice).times(qty), currencyFormat)}
        />
      ))}
      <Divider />
      {new Big(invoice.discount).gt(0) && (
        <InfoRow
          label={t('money.discount')}
          value={formatMoney(new Big(invoice.discount).neg(), currencyFormat)}
        />
      )}
      {isPositiveAmount(invoice.writeOffTotal) && (
        <InfoRow
          label={t('money.writeOff.total')}
          value={formatMoney(
            new Big(invoice.writeOffTotal).neg(),
            currencyFormat,
          )}
        />
      )}
      <InfoRow
        label={t('money.total')}
        value={formatMoney(invoice.total, currencyFormat)}
      />
      {invoice.status !== 'draft' && (
        <InfoRow
          label={t('money.paidTotal')}
          value={formatMoney(invoice.paidTotal, currencyFormat)}
        />
      )}
      {(invoice.status === 'issued' || invoice.status === 'partly_paid') && (
        <InfoRow
          label={t('money.due')}
          value={formatMoney(invoice.amountDue, currencyFormat)}
          valueColor="warning"
        />
      )}
    </>
  );
}
