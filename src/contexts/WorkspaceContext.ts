import { createContext } from 'react';
import type { RootRoute } from '../routes/types';
import { useRequiredContext } from './useRequiredContext';

/** Switches to an organisation or to the patient view, and opens `route` there. */
export type OpenWorkspace = (workspaceId: string, route?: RootRoute) => void;

export const WorkspaceContext = createContext<OpenWorkspace | undefined>(
  undefined,
);

export function useOpenWorkspace(): OpenWorkspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
