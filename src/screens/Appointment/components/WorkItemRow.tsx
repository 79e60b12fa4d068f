import { ActionTouchable, DenseRow } from '../../../components/common';
import { getNetPrice } from '../../../components/Plan/planBilling';
import { formatTeeth } from '../../../components/Tooth/teeth';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useUpdatePlanItemMutation,
  type PlanItem,
  type VisitLabCase,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getLabCaseCaption } from './labCaseCaption';

interface WorkItemRowProps {
  item: PlanItem;
  labCase: VisitLabCase | undefined;
  /** Who did the item when it is ticked. Without it, the server infers that. */
  performerUserId?: string;
}

export function WorkItemRow({
  item,
  labCase,
  performerUserId,
}: WorkItemRowProps) {
  const runAction = useAction();
  const organisation = useOrganisation();
  const [updatePlanItem] = useUpdatePlanItemMutation();
  const isDone = item.status === 'done';

  function toggleDone() {
    return runAction({
      run: () =>
        updatePlanItem({
          organisationId: organisation.id,
          id: item.patientId,
          itemId: item.id,
          body: {
            status: isDone ? 'planned' : 'done',
            dentistUserId: isDone ? undefined : performerUserId,
            version: item.version,
          },
        }).unwrap(),
    });
  }

  return (
    <ActionTouchable
      role="checkbox"
      aria-checked={isDone}
      isPaused={!item.allowedActions.includes('edit')}
      onPress={toggleDone}
    >
      <DenseRow
        icon={isDone ? 'checkbox' : 'square-outline'}
        iconColor="primary"
        title={item.procedure}
        subtitle={joinDetails(
          item.tooth !== null && formatTeeth([item.tooth]),
          item.surfaces.join(''),
        )}
        value={formatAmount(getNetPrice(item), organisation)}
        {...(labCase && getLabCaseCaption(labCase))}
      />
    </ActionTouchable>
  );
}
