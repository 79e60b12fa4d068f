import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/common';
import { findNextCaseStatus } from '../../../components/LabCase/caseStatuses';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useUpdateLabCaseMutation,
  type LabCase,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

interface MoveCaseButtonProps extends Pick<ButtonProps, 'variant'> {
  labCase: LabCase;
}

export function MoveCaseButton({ labCase, variant }: MoveCaseButtonProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const { id, number, version } = labCase;
  const nextStatus = findNextCaseStatus(labCase);
  if (!nextStatus) {
    return null;
  }

  return (
    <Button
      variant={variant}
      icon="arrow-forward"
      label={t(`cases.moveTo.${nextStatus}`)}
      onPress={() =>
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
        })
      }
    />
  );
}
