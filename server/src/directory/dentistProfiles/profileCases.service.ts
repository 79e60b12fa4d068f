import { lockSignedInUser } from '../../accounts/index.js';
import type { UserContext } from '../../context.js';
import {
  assertBelowLimit,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { assertFilesAttachable, deleteFiles } from '../../platform/index.js';
import type {
  NewProfileCase,
  ProfileCase,
  ProfileCaseChanges,
} from './dentistProfiles.schemas.js';
import {
  assertCanEditProfile,
  listCaseFileIds,
} from './dentistProfiles.service.js';
import * as repository from './profileCases.repository.js';

const MAX_CASE_COUNT = 20;
const PHOTO_FIELDS = ['beforeFileId', 'afterFileId'] as const;

async function assertPhotosPublishable(
  context: UserContext,
  values: NewProfileCase,
): Promise<void> {
  if (!values.consentConfirmed) {
    throw new InvalidFieldError(
      'consentConfirmed',
      'unchecked',
      "consentConfirmed must be true to publish a patient's photos",
    );
  }
  const owner = { userId: context.userId };
  for (const field of PHOTO_FIELDS) {
    await assertFilesAttachable(context, owner, [values[field]], {
      field,
      imagesOnly: true,
    });
  }
}

export async function getProfileCase(
  { db, userId }: UserContext,
  id: string,
): Promise<ProfileCase> {
  return requireFound(
    await repository.findProfileCase(db, userId, id),
    'profile case',
  );
}

export async function createProfileCase(
  context: UserContext,
  input: NewProfileCase,
): Promise<ProfileCase> {
  const { db, userId, now } = context;
  await assertCanEditProfile(context);
  await lockSignedInUser(context);
  const cases = await repository.listProfileCases(db, userId);
  assertBelowLimit(cases.length, MAX_CASE_COUNT, 'profile cases');
  await assertPhotosPublishable(context, input);
  return repository.insertProfileCase(db, userId, input, now);
}

export async function updateProfileCase(
  context: UserContext,
  id: string,
  changes: ProfileCaseChanges,
): Promise<ProfileCase> {
  await lockSignedInUser(context);
  const previousCase = await getProfileCase(context, id);
  assertCurrentVersion(previousCase, changes.version);
  const values = { ...previousCase, consentConfirmed: false, ...changes };
  // Consent covers particular photos, so a new photo needs a new confirmation.
  if (PHOTO_FIELDS.some(field => values[field] !== previousCase[field])) {
    await assertPhotosPublishable(context, values);
    values.consentConfirmedAt = context.now.toISOString();
  }
  const profileCase = await repository.updateProfileCase(context.db, values);
  await deleteFiles(context, listCaseFileIds(previousCase));
  return profileCase;
}

export async function deleteProfileCase(
  context: UserContext,
  id: string,
): Promise<void> {
  await lockSignedInUser(context);
  const profileCase = requireFound(
    await repository.deleteProfileCase(context.db, context.userId, id),
    'profile case',
  );
  await deleteFiles(context, listCaseFileIds(profileCase));
}
