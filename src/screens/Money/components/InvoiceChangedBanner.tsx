import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import { api, type InvoiceDetail } from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

interface InvoiceChangedBannerProps {
  invoice: InvoiceDetail;
  onReload(latestInvoice: InvoiceDetail): void;
}

/** Shown when a save was refused because a colleague had changed the invoice. */
export function InvoiceChangedBanner({
  invoice: { id, clinicId },
  onReload,
}: InvoiceChangedBannerProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [fetchInvoice] = api.endpoints.getInvoice.useLazyQuery();

  function reloadInvoice() {
    return runAction({
      run: () =>
        fetchInvoice({ organisationId: clinicId, id }).unwrap().then(onReload),
    });
  }

  return (
    <Banner
      tone="warning"
      message={t('money.errors.invoice_changed')}
      action={{ label: t('money.loadLatest'), onPress: reloadInvoice }}
    />
  );
}
