import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import type { Order } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { CancelOrderSheet } from './CancelOrderSheet';

export function OrderMenu({ order }: { order: Order }) {
  const { t } = useTranslation();
  const cancelSheet = useDisclosure();
  return (
    <>
      <MenuButton
        title={t('orders.number', { number: order.number })}
        items={[
          order.allowedActions.includes('cancel') && {
            icon: 'close-circle-outline',
            title: t('orders.cancel'),
            isDestructive: true,
            onPress: cancelSheet.open,
          },
        ]}
      />
      {cancelSheet.isOpen && (
        <CancelOrderSheet order={order} onClose={cancelSheet.close} />
      )}
    </>
  );
}
