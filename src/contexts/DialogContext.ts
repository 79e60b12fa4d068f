import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const DialogContext = createContext<RequestConfirmation | undefined>(
  undefined,
);

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(DialogContext, 'DialogContext');
}
