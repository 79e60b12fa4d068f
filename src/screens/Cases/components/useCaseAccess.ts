import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { LabCase } from '../../../services/api/generated';

/** What the user may do with a case, given their side, their role and its status. */
export function useCaseAccess({
  clinicId,
  providerOrgId,
  patientName,
  status,
}: LabCase) {
  const isClinic = useOrganisation().id === clinicId;
  const canWrite = usePermission('records.write');
  const isExternal = providerOrgId === null;
  const canAddContent = canWrite && patientName !== null;
  const canWithdraw =
    canWrite && isClinic && (isExternal || status === 'received');
  return {
    isClinic,
    isExternal,
    canWithdraw,
    canMoveAndPrice:
      canWrite && status !== 'cancelled' && (!isClinic || isExternal),
    canEdit: canAddContent && canWithdraw,
    canComment: canAddContent && status !== 'cancelled',
    canRemake:
      canAddContent &&
      isClinic &&
      status !== 'received' &&
      status !== 'in_work',
    canReturnResults: canAddContent && !isClinic && status !== 'cancelled',
  };
}
