import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/common';
import { isCaseOpen } from '../../../components/LabCase/caseStatuses';
import type { LabCase } from '../../../services/api/generated';
import type { CaseMover } from './useCaseMover';

const NEXT_STATUSES = {
  received: 'in_work',
  in_work: 'ready',
  ready: 'delivered',
} as const;

interface MoveCaseButtonProps extends Pick<ButtonProps, 'variant'> {
  labCase: LabCase;
  mover: CaseMover;
}

export function MoveCaseButton({
  labCase,
  mover,
  variant,
}: MoveCaseButtonProps) {
  const { t } = useTranslation();
  if (!isCaseOpen(labCase.status)) {
    return null;
  }
  const nextStatus = NEXT_STATUSES[labCase.status];
  return (
    <Button
      variant={variant}
      icon="arrow-forward"
      label={t(`cases.moveTo.${nextStatus}`)}
      isDisabled={mover.isBusy}
      onPress={() => mover.moveCase(labCase, nextStatus)}
    />
  );
}
