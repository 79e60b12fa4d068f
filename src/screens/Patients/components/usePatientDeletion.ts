import { useTranslation } from 'react-i18next';
import {
  formatCaseNumber,
  formatCaseTitle,
} from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useLazyListLabCasesQuery,
  useLazyListVisitsQuery,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDeletion, type Deletion } from '../../../shared/hooks/useDeletion';
import { formatInstantDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

// Visits are listed newest first, so the booked ones are on the first page.
const VISIT_PAGE_SIZE = 100;

/** Like `useDeletion`, for a patient: the confirmation also names the booked visits and open cases that the deletion cancels. */
export function usePatientDeletion(
  patientId: string,
): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const runAction = useAction();
  const confirmDeletion = useDeletion();
  const { id: organisationId, timeZone } = useOrganisation();
  const [listVisits] = useLazyListVisitsQuery();
  const [listLabCases] = useLazyListLabCasesQuery();

  async function listVisitLines(): Promise<string[]> {
    const { items } = await listVisits({
      organisationId,
      id: patientId,
      limit: VISIT_PAGE_SIZE,
    }).unwrap();
    return items
      .filter(
        ({ status, start }) =>
          status === 'confirmed' && Date.parse(start) > Date.now(),
      )
      .map(({ start, reason }) =>
        joinDetails(formatInstantDateTime(start, timeZone), reason),
      )
      .reverse();
  }

  async function listCaseLines(): Promise<string[]> {
    const { items } = await listLabCases({
      organisationId,
      patientId,
      status: 'undelivered',
    }).unwrap();
    return items.map(labCase =>
      joinDetails(
        formatCaseNumber(labCase.number),
        formatCaseTitle(labCase),
        labCase.providerName,
      ),
    );
  }

  async function confirmWithDependentRecords(deletion: Deletion) {
    const [visitLines, caseLines] = await Promise.all([
      listVisitLines(),
      listCaseLines(),
    ]);
    const lines = [deletion.message];
    if (visitLines.length > 0) {
      lines.push('', t('requests.cancelledWithPatient'), ...visitLines);
    }
    if (caseLines.length > 0) {
      lines.push('', t('cases.cancelledWithPatient'), ...caseLines);
    }
    await confirmDeletion({ ...deletion, message: lines.join('\n') });
  }

  return deletion =>
    runAction({ run: () => confirmWithDependentRecords(deletion) });
}
