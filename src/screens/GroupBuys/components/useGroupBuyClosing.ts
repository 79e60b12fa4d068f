import { useTranslation } from 'react-i18next';
import {
  useCloseGroupBuyMutation,
  type GroupBuy,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

/** Closing creates orders only once the minimum is reached, and `label` says which outcome applies. */
export function useGroupBuyClosing(groupBuy: GroupBuy) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [closeGroupBuy] = useCloseGroupBuyMutation();
  const { id, storeId: organisationId, productName: name, version } = groupBuy;
  const status = groupBuy.status === 'reached' ? 'reached' : 'open';
  const label = t(`groupBuys.closing.${status}.action`);

  function confirmClosing() {
    return runAction({
      confirmation: {
        title: t('groupBuys.closing.title'),
        message: t(`groupBuys.closing.${status}.message`, { name }),
        confirmLabel: label,
        isDestructive: status === 'open',
      },
      run: () =>
        closeGroupBuy({ organisationId, id, body: { version } }).unwrap(),
      successMessage: t('groupBuys.closing.done'),
    });
  }

  return { label, confirmClosing };
}
