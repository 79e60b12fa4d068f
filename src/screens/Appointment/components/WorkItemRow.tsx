import { ActionTouchable, DenseRow } from '../../../components/common';
import { formatTeeth } from '../../../components/Tooth/teeth';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useUpdatePlanItemMutation,
  type PlanItem,
  type VisitLabCase,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatAmount } from '../../../utils/money';
import { getLabCaseCaption } from './labCaseCaption';

interface WorkItemRowProps {
  item: PlanItem;
  labCase: VisitLabCase | undefined;
}

export function WorkItemRow({ item, labCase }: WorkItemRowProps) {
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
          body: { status: isDone ? 'planned' : 'done', version: item.version },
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
        title={item.procedure}
        subtitle={item.tooth === null ? undefined : formatTeeth([item.tooth])}
        value={formatAmount(item.price, organisation)}
        {...(labCase && getLabCaseCaption(labCase))}
      />
    </ActionTouchable>
  );
}
