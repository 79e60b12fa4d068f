import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useLazyListLabCasesQuery } from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { useDeletion, type Deletion } from '../../shared/hooks/useDeletion';
import { joinDetails } from '../../utils/text';
import { formatCaseNumber, formatCaseTitle } from './caseText';

/** Like `useDeletion`, for a patient: the confirmation also names the open cases that the deletion cancels. */
export function useDeletionWithOpenCases(
  patientId: string,
): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const runAction = useAction();
  const confirmDeletion = useDeletion();
  const organisationId = useOrganisation().id;
  const [listLabCases] = useLazyListLabCasesQuery();

  async function confirmWithOpenCases(deletion: Deletion) {
    const { items } = await listLabCases({
      organisationId,
      patientId,
      status: 'undelivered',
    }).unwrap();
    const caseLines = items.map(labCase =>
      joinDetails(
        formatCaseNumber(labCase.number),
        formatCaseTitle(labCase),
        labCase.providerName,
      ),
    );
    const message =
      items.length === 0
        ? deletion.message
        : [
            deletion.message,
            '',
            t('cases.cancelledWithPatient'),
            ...caseLines,
          ].join('\n');
    await confirmDeletion({ ...deletion, message });
  }

  return deletion => runAction({ run: () => confirmWithOpenCases(deletion) });
}
