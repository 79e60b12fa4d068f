import { ActionBar } from '../../../components/common';
import {
  canRepeatOrder,
  RepeatOrderButton,
} from '../../../components/Order/RepeatOrderButton';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order } from '../../../services/api/generated';
import { NextStepButton } from './NextStepButton';
import { findNextOrderStatus } from './orderSteps';

export function OrderActionBar({ order }: { order: Order }) {
  const isClinic = useOrganisation().type === 'clinic';
  if (findNextOrderStatus(order)) {
    return (
      <ActionBar>
        <NextStepButton order={order} />
      </ActionBar>
    );
  }
  if (isClinic && order.status !== 'new' && canRepeatOrder(order)) {
    return (
      <ActionBar>
        <RepeatOrderButton order={order} />
      </ActionBar>
    );
  }
  return null;
}
