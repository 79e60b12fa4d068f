import type { SurfacesByTooth } from '../../../components/Tooth/surfaces';
import type {
  CreatePlanItemsApiArg,
  PlanItem,
} from '../../../services/api/generated';
import type { AssignmentValues } from './AssignmentFields';

/** One procedure. It becomes an item for each of `teeth`, or one for the whole mouth. */
export interface WorkGroup {
  procedure: string;
  price: string;
  teeth: number[];
  surfaces: SurfacesByTooth;
}

export interface WorkValues extends AssignmentValues {
  groups: WorkGroup[];
}

export function createWorkGroup(fields: Partial<WorkGroup> = {}): WorkGroup {
  return { procedure: '', price: '', teeth: [], surfaces: {}, ...fields };
}

export function listGroupItems({
  procedure,
  price,
  teeth,
  surfaces,
}: WorkGroup): Pick<PlanItem, 'procedure' | 'price' | 'tooth' | 'surfaces'>[] {
  return teeth.length === 0
    ? [{ procedure, price, tooth: null, surfaces: [] }]
    : teeth.map(tooth => ({
        procedure,
        price,
        tooth,
        surfaces: surfaces[`tooth${tooth}`] ?? [],
      }));
}

export function getWorkBody({
  groups,
  status,
  phase,
  dentistUserId,
}: WorkValues): CreatePlanItemsApiArg['body'] {
  return {
    items: groups.flatMap(listGroupItems).map(item => ({
      ...item,
      status,
      phase: Number(phase),
      dentistUserId: dentistUserId || undefined,
    })),
  };
}
