import { getUser, lockSignedInUser } from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { Context, UserContext } from '../../context.js';
import { ForbiddenError, InvalidFieldError } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  assertFilesAttachable,
  deleteFiles,
  listPhotoFileIds,
} from '../../platform/index.js';
import * as repository from './dentistProfiles.repository.js';
import type {
  DentistProfile,
  DentistProfileValues,
  ProfileCase,
} from './dentistProfiles.schemas.js';
import {
  deleteAllProfileCases,
  listProfileCases,
} from './profileCases.repository.js';

const MAX_SUGGESTED_NAME_LENGTH = 40;

export function getPageUrl({ dependencies }: Context, slug: string): string {
  return `${dependencies.config.PUBLIC_URL}/d/${slug}`;
}

export function listCaseFileIds({
  beforeFileId,
  afterFileId,
}: Pick<ProfileCase, 'beforeFileId' | 'afterFileId'>): string[] {
  return [beforeFileId, afterFileId];
}

async function assertTreatsPatients({
  db,
  userId,
}: UserContext): Promise<void> {
  if (!(await repository.isTreatingPatients(db, userId))) {
    throw new ForbiddenError(
      'a public page requires a membership with treatsPatients',
    );
  }
}

/** A dentist who has left their last clinic can still edit the profile that they saved. */
export async function assertCanEditProfile(
  context: UserContext,
): Promise<void> {
  if (!(await repository.findDentistProfile(context.db, context.userId))) {
    await assertTreatsPatients(context);
  }
}

async function unpublishProfiles(
  context: Context,
  userIds: string[],
): Promise<void> {
  await repository.unpublishProfiles(context.db, userIds);
  await publishChange(context, { resources: ['dentistProfile'], userIds });
}

/** Unpublishes the page of a user who treats patients nowhere, so that joining a clinic does not make it public again. */
export async function unpublishFormerDentistProfile(
  context: Context,
  userId: string,
): Promise<void> {
  if (!(await repository.isTreatingPatients(context.db, userId))) {
    await unpublishProfiles(context, [userId]);
  }
}

/** Unpublishes the pages of the dentists whose only clinic is about to be deleted. */
export async function unpublishSoleClinicProfiles(
  context: Context,
  clinicId: string,
): Promise<void> {
  await unpublishProfiles(
    context,
    await repository.listSoleClinicDentistIds(context.db, clinicId),
  );
}

/** Converts "Dr. Chloé Adel" to `dr-chloe-adel`. Adds a suffix when the slug is in use or the name has no Latin letters. */
async function suggestSlug(context: UserContext): Promise<string> {
  const { db, userId } = context;
  const { displayName } = await getUser(context, userId);
  const words = displayName
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .slice(0, MAX_SUGGESTED_NAME_LENGTH)
    .split(/[^a-z0-9]+/)
    .filter(word => word !== '' && word !== 'dr');
  const slug = ['dr', ...words].join('-');
  return words.length === 0 || (await repository.isSlugTaken(db, userId, slug))
    ? `${slug}-${userId.slice(0, 8)}`
    : slug;
}

/** Returns an empty draft until the user saves a profile. */
export async function getDentistProfile(
  context: UserContext,
): Promise<DentistProfile> {
  const savedValues = await repository.findDentistProfile(
    context.db,
    context.userId,
  );
  const values = savedValues ?? {
    slug: await suggestSlug(context),
    bio: '',
    skills: [],
    photoFileId: null,
    published: false,
    version: 0,
  };
  return {
    ...values,
    url: getPageUrl(context, values.slug),
    cases: await listProfileCases(context.db, context.userId),
  };
}

export async function saveDentistProfile(
  context: UserContext,
  values: DentistProfileValues,
): Promise<DentistProfile> {
  const { db, userId } = context;
  if (values.published) {
    await assertTreatsPatients(context);
  } else {
    await assertCanEditProfile(context);
  }
  await lockSignedInUser(context);
  const previousValues = await repository.findDentistProfile(db, userId);
  assertCurrentVersion(previousValues ?? { version: 0 }, values.version);
  if (await repository.isSlugTaken(db, userId, values.slug)) {
    throw new InvalidFieldError(
      'slug',
      'taken',
      `slug ${values.slug} belongs to another user`,
    );
  }
  await assertFilesAttachable(context, { userId }, listPhotoFileIds(values), {
    field: 'photoFileId',
    imagesOnly: true,
  });
  await repository.upsertDentistProfile(db, userId, values);
  await deleteFiles(context, listPhotoFileIds(previousValues));
  return getDentistProfile(context);
}

/** Deletes the profile, its cases and their photos. Call it in a transaction. */
export async function deleteDentistProfile(
  context: UserContext,
): Promise<void> {
  const { userId } = context;
  await lockSignedInUser(context);
  const profile = await repository.deleteDentistProfile(context.db, userId);
  const cases = await deleteAllProfileCases(context.db, userId);
  await deleteFiles(context, [
    ...listPhotoFileIds(profile),
    ...cases.flatMap(listCaseFileIds),
  ]);
}
