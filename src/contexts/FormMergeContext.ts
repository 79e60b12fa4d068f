import { createContext } from 'react';
import type { FormMerge } from '../shared/hooks/useApiForm';

/** The last merge of the enclosing form. */
export const FormMergeContext = createContext<FormMerge | undefined>(undefined);
