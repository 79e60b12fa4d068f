import { listAllowedActions } from '../../http/allowedActions.js';
import type { ListImport } from './imports.schemas.js';

export const IMPORT_TRANSITIONS: Record<
  ListImport['status'],
  ListImport['status'][]
> = {
  preview: ['preview', 'running'],
  running: ['completed', 'failed'],
  failed: ['preview', 'running'],
  completed: [],
};

export function canDeleteImport({ status }: ListImport): boolean {
  return status !== 'running';
}

export function addImportActions(listImport: ListImport) {
  const nextStatuses = IMPORT_TRANSITIONS[listImport.status];
  const allowedActions = listAllowedActions({
    edit: nextStatuses.includes('preview'),
    start:
      nextStatuses.includes('running') && !listImport.preview.layout.blocker,
    delete: canDeleteImport(listImport),
  });
  return { ...listImport, allowedActions };
}
