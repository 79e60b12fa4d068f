import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/common';
import { findNextCaseStatus } from '../../../components/LabCase/caseStatuses';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useUpdateLabCaseMutation,
  type LabCase,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

interface MoveCaseButtonProps {
  labCase: LabCase;
  /** For a row of the board. */
  isIconOnly?: boolean;
}

export function MoveCaseButton({ labCase, isIconOnly }: MoveCaseButtonProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const { id, number, version } = labCase;
  const nextStatus = findNextCaseStatus(labCase);
  if (!nextStatus) {
    return null;
  }

  const props = {
    icon: 'arrow-forward',
    label: t(`cases.moveTo.${nextStatus}`),
    onPress: () =>
      runAction({
        run: () =>
          updateLabCase({
            organisationId,
            id,
            body: { status: nextStatus, version },
          }).unwrap(),
        successMessage: t(`cases.moved.${nextStatus}`, {
          number: formatCaseNumber(number),
        }),
      }),
  } as const;
  return isIconOnly ? (
    <IconButton {...props} isTinted />
  ) : (
    <Button {...props} />
  );
}
