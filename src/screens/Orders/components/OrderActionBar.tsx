import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Columns } from '../../../components/common';
import { RepeatOrderButton } from '../../../components/Order/RepeatOrderButton';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { CancelOrderSheet } from './CancelOrderSheet';
import { NextStepButton } from './NextStepButton';
import { findNextOrderStatus } from './orderSteps';

export function OrderActionBar({ order }: { order: Order }) {
  const { t } = useTranslation();
  const cancelSheet = useDisclosure();
  const isStore = useOrganisation().type === 'store';
  const canCancel = order.allowedActions.includes('cancel');
  const canAdvance = findNextOrderStatus(order) !== undefined;
  const canRepeat = !isStore && !canCancel && !order.store.deleted;
  if (!canCancel && !canAdvance && !canRepeat) {
    return null;
  }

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
        {canAdvance && <NextStepButton order={order} />}
        {canRepeat && <RepeatOrderButton order={order} />}
      </Columns>
      {cancelSheet.isOpen && (
        <CancelOrderSheet order={order} onClose={cancelSheet.close} />
      )}
    </ActionBar>
  );
}
