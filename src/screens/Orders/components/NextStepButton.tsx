import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useChangeOrderStatusMutation,
  type Order,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { findNextOrderStatus } from './orderSteps';

interface NextStepButtonProps extends Pick<ButtonProps, 'variant'> {
  order: Order;
}

/** Moves an order one step forward. Renders nothing for a finished order. */
export function NextStepButton({ order, variant }: NextStepButtonProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [changeStatus] = useChangeOrderStatusMutation();
  const organisationId = useOrganisation().id;
  const { id, number, version } = order;
  const status = findNextOrderStatus(order);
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
            changeStatus({
              organisationId,
              id,
              body: { status, version },
            }).unwrap(),
          successMessage: t(`orders.stepsDone.${status}`, { number }),
        })
      }
    />
  );
}
