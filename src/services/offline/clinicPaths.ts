// Cache keys start with the path of their request.

export function getClinicPath(clinicId: string): string {
  return `/organisations/${clinicId}`;
}

/** Reads the ids from a path that starts with `/organisations/{clinicId}/{collection}/{recordId}`. */
export function parseClinicPath(path: string) {
  const [, , clinicId = '', collection = '', recordId = ''] =
    path.split(/[/?]/);
  return { clinicId, collection, recordId };
}
