import { buildApiPath } from '../../services/api/buildApiPath';

export function getOrganisationPhotoPath(fileId: string): string {
  return buildApiPath('downloadOrganisationPhoto', { id: fileId });
}
