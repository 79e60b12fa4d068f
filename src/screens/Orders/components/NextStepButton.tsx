import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useChangeOrderStatusMutation,
  type Order,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { findNextOrderStatus } from './orderSteps';

interface NextStepButtonProps {
  order: Order;
  /** For a row of the list. */
  isIconOnly?: boolean;
}

/** Moves an order one step forward. Renders nothing for a finished order. */
export function NextStepButton({ order, isIconOnly }: NextStepButtonProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [changeStatus] = useChangeOrderStatusMutation();
  const organisationId = useOrganisation().id;
  const { id, number, version } = order;
  const status = findNextOrderStatus(order);
  if (!status) {
    return null;
  }
  const props = {
    label: t(`orders.steps.${status}`),
    onPress: () =>
      runAction({
        run: () =>
          changeStatus({
            organisationId,
            id,
            body: { status, version },
          }).unwrap(),
        successMessage: t(`orders.stepsDone.${status}`, { number }),
      }),
  };
  return isIconOnly ? (
    <IconButton {...props} icon="arrow-forward" isTinted />
  ) : (
    <Button {...props} />
  );
}
