import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useAction, type Action } from './useAction';

/**
 * After a step, the next step's button or the next card's appears under the finger.
 * Steps cannot be undone, so the buttons stay disabled for longer than a double tap.
 */
const COOLDOWN_MS = 600;

export interface StepAction {
  isBusy: boolean;
  runStep(action: Action): Promise<void>;
}

/** Moves records to their next status. Call it once for all the buttons that can replace one another on screen. */
export function useStepAction(): StepAction {
  const runAction = useAction();
  const [isBusy, setIsBusy] = useState(false);
  const startCooldown = useDebouncedCallback(
    () => setIsBusy(false),
    COOLDOWN_MS,
  );
  return {
    isBusy,
    async runStep(action) {
      setIsBusy(true);
      await runAction(action);
      startCooldown();
    },
  };
}
