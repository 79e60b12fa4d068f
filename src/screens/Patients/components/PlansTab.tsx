import { QueryView, ScrollContent } from '../../../components/common';
import { PlanView } from '../../../components/Plan/PlanView';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import {
  useListPlanItemsQuery,
  type Patient,
} from '../../../services/api/generated';
import { PlanEditor } from '../../Plans/components/PlanEditor';

export function PlansTab({ patient }: { patient: Patient }) {
  const organisation = useOrganisation();
  const canWrite = usePermission('records.write');
  const planQuery = useListPlanItemsQuery({
    organisationId: organisation.id,
    id: patient.id,
  });

  return (
    <QueryView query={planQuery}>
      {({ items }) =>
        canWrite ? (
          <PlanEditor
            patient={patient}
            items={items}
            onRefresh={planQuery.refetch}
          />
        ) : (
          <ScrollContent onRefresh={planQuery.refetch}>
            <PlanView items={items} currencyFormat={organisation} />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}
