import { createContext } from 'react';
import type { Tone } from '../styles';
import { useRequiredContext } from './useRequiredContext';

export interface ToastAction {
  label: string;
  onPress(): unknown;
}

/** `tone` is `success` by default. */
export type ShowToast = (
  message: string,
  tone?: Tone,
  action?: ToastAction,
) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
