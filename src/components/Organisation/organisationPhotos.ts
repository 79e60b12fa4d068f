export function getOrganisationPhotoPath(fileId: string): string {
  return `/organisation-photos/${fileId}`;
}
