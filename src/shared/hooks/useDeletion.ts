import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';

export interface Deletion {
  title: string;
  /** Names the record in the confirmation. */
  message: string;
  run(): Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks for confirmation, deletes a record and reports the outcome. */
export function useDeletion(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const runAction = useAction();
  return ({ title, message, run, successMessage }) =>
    runAction({
      confirmation: {
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run,
      successMessage,
    });
}
