/** Returns one of the signed-in user's own files as the value of a PhotoField. */
export function getOwnPhoto(fileId: string): { id: string; path: string } {
  return { id: fileId, path: `/me/files/${fileId}` };
}
