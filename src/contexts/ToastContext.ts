import { createContext } from 'react';
import type { Tone } from '../styles';
import { useRequiredContext } from './useRequiredContext';

/** `tone` is `success` by default. */
export type ShowToast = (message: string, tone?: Tone) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
