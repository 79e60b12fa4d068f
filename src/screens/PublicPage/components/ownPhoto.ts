import { buildApiPath } from '../../../services/api/buildApiPath';

/** Returns one of the signed-in user's own files as the value of a PhotoField. */
export function getOwnPhoto(fileId: string): { id: string; path: string } {
  return { id: fileId, path: buildApiPath('downloadMyFile', { id: fileId }) };
}
