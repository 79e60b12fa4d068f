import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { api, type InvoiceDetail } from '../../../services/api/generated';
import type { ApiError } from '../../../services/axios/apiError';
import { getErrorMessage } from '../../../services/axios/errorMessages';
import { useAction } from '../../../shared/hooks/useAction';
import { formatMoney, type CurrencyFormat } from '../../../utils/money';

interface InvoiceErrorBannerProps {
  invoiceId: string;
  error: ApiError;
  onReload(latestInvoice: InvoiceDetail): void;
}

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

/** The error of a save. When a colleague changed the invoice first, it offers their version. */
export function InvoiceErrorBanner({
  invoiceId,
  error,
  onReload,
}: InvoiceErrorBannerProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const runAction = useAction();
  const [fetchInvoice] = api.endpoints.getInvoice.useLazyQuery();

  function reloadInvoice() {
    return runAction({
      run: () =>
        fetchInvoice({ organisationId: organisation.id, id: invoiceId })
          .unwrap()
          .then(onReload),
    });
  }

  return (
    <Banner
      tone="danger"
      message={getErrorMessage(formatAmountParams(error, organisation))}
      action={
        error.code === 'stale_version'
          ? { label: t('money.loadLatest'), onPress: reloadInvoice }
          : undefined
      }
    />
  );
}
