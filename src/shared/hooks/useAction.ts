import {
  useConfirmation,
  type Confirmation,
} from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { convertToApiError } from '../../services/axios/apiError';
import { getErrorMessage } from '../../services/axios/errorMessages';

export interface Action {
  /** Asked first; the action is dropped when the user declines. */
  confirmation?: Confirmation;
  run(): Promise<unknown>;
  successMessage?: string;
}

/** Runs a write that has no form, and reports its outcome in a toast. */
export function useAction(): (action: Action) => Promise<void> {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async ({ confirmation, run, successMessage }) => {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    try {
      await run();
      if (successMessage) {
        showToast(successMessage);
      }
    } catch (error) {
      showToast(getErrorMessage(convertToApiError(error)), 'danger');
    }
  };
}
