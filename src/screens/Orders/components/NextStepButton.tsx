import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/common';
import { NEXT_ORDER_STATUSES } from '../../../components/Order/orderState';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useChangeOrderStatusMutation,
  type Order,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

interface NextStepButtonProps extends Pick<ButtonProps, 'variant'> {
  order: Order;
}

/** Moves an order one step forward. Renders nothing for a finished order. */
export function NextStepButton({ order, variant }: NextStepButtonProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [changeStatus] = useChangeOrderStatusMutation();
  const organisationId = useOrganisation().id;
  const { id, number } = order;
  const status = NEXT_ORDER_STATUSES[order.status];
  if (!status) {
    return null;
  }
  return (
    <Button
      variant={variant}
      label={t(`orders.steps.${status}`)}
      onPress={() =>
        runAction({
          run: () =>
            changeStatus({ organisationId, id, body: { status } }).unwrap(),
          successMessage: t(`orders.stepsDone.${status}`, { number }),
        })
      }
    />
  );
}
