import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Columns } from '../../../components/common';
import {
  canCancelOrder,
  NEXT_ORDER_STATUSES,
} from '../../../components/Order/orderState';
import { RepeatOrderButton } from '../../../components/Order/RepeatOrderButton';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useStepAction } from '../../../shared/hooks/useStepAction';
import { CancelOrderSheet } from './CancelOrderSheet';
import { NextStepButton } from './NextStepButton';

export function OrderActionBar({ order }: { order: Order }) {
  const { t } = useTranslation();
  const cancelSheet = useDisclosure();
  const stepAction = useStepAction();
  const isStore = useOrganisation().type === 'store';
  if (isStore && !NEXT_ORDER_STATUSES[order.status]) {
    return null;
  }
  const canCancel = canCancelOrder(order, isStore);

  return (
    <ActionBar>
      <Columns>
        {canCancel && (
          <Button
            variant="outline"
            label={t('orders.cancel')}
            onPress={cancelSheet.open}
          />
        )}
        {isStore && <NextStepButton order={order} stepAction={stepAction} />}
        {!isStore && !canCancel && <RepeatOrderButton order={order} />}
      </Columns>
      {cancelSheet.isOpen && (
        <CancelOrderSheet order={order} onClose={cancelSheet.close} />
      )}
    </ActionBar>
  );
}
