import { Banner } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { ApiError } from '../../../services/axios/apiError';
import { getErrorMessage } from '../../../services/axios/errorMessages';
import { formatMoney, type CurrencyFormat } from '../../../utils/money';

/** The server sends the amounts of an instalment error as plain decimals. */
function formatAmountParams(
  error: ApiError,
  currencyFormat: CurrencyFormat,
): ApiError {
  const { sum, total } = error.params ?? {};
  if (sum === undefined || total === undefined) {
    return error;
  }
  return {
    ...error,
    params: {
      sum: formatMoney(sum, currencyFormat),
      total: formatMoney(total, currencyFormat),
    },
  };
}

export function InvoiceErrorBanner({ error }: { error: ApiError }) {
  const organisation = useOrganisation();
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(formatAmountParams(error, organisation))}
    />
  );
}
