import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useUpdateLabCaseMutation,
  type LabCase,
  type LabCaseStep,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

/**
 * After a move, the next step's button or the next card's appears under the finger.
 * Moves cannot be undone, so the buttons stay disabled for longer than a double tap.
 */
const COOLDOWN_MS = 600;

export interface CaseMover {
  isBusy: boolean;
  moveCase(
    labCase: LabCase,
    status: Exclude<LabCaseStep, 'received'>,
  ): Promise<void>;
}

/** Call it once for all the buttons that can replace one another on screen. */
export function useCaseMover(): CaseMover {
  const { t } = useTranslation();
  const { id: organisationId } = useOrganisation();
  const runAction = useAction();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const [isBusy, setIsBusy] = useState(false);
  const startCooldown = useDebouncedCallback(
    () => setIsBusy(false),
    COOLDOWN_MS,
  );

  return {
    isBusy,
    async moveCase({ id, number }, status) {
      setIsBusy(true);
      await runAction({
        run: () =>
          updateLabCase({ organisationId, id, body: { status } }).unwrap(),
        successMessage: t(`cases.moved.${status}`, {
          number: formatCaseNumber(number),
        }),
      });
      startCooldown();
    },
  };
}
