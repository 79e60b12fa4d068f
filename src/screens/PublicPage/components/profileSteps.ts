import type { DentistProfile } from '../../../services/api/generated';

/** The parts of a complete page, in the order in which the editor suggests them. */
export function listProfileSteps(profile: DentistProfile) {
  return [
    { name: 'photo', isDone: profile.photoFileId !== null },
    { name: 'bio', isDone: profile.bio !== '' },
    { name: 'skills', isDone: profile.skills.length > 0 },
    { name: 'cases', isDone: profile.cases.length > 0 },
  ] as const;
}
