import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/common';
import { isCaseOpen } from '../../../components/LabCase/caseStatuses';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useUpdateLabCaseMutation,
  type LabCase,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

const NEXT_STATUSES = {
  received: 'in_work',
  in_work: 'ready',
  ready: 'delivered',
} as const;

interface MoveCaseButtonProps extends Pick<ButtonProps, 'variant'> {
  labCase: LabCase;
}

export function MoveCaseButton({
  labCase: { id, number, status },
  variant,
}: MoveCaseButtonProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  if (!isCaseOpen(status)) {
    return null;
  }
  const nextStatus = NEXT_STATUSES[status];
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
              body: { status: nextStatus },
            }).unwrap(),
          successMessage: t(`cases.moved.${nextStatus}`, {
            number: formatCaseNumber(number),
          }),
        })
      }
    />
  );
}
