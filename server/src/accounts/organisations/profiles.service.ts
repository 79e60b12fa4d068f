import type { MemberContext, UserContext } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import { assertBelowLimit, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  assertFilesAttachable,
  createFileResponse,
  deleteFiles,
} from '../../platform/index.js';
import { getCurrencyFractionDigits } from '../../shared/money.js';
import { parseOrganisationPhoneField } from '../../shared/phone.js';
import { lockOrganisation } from './organisations.repository.js';
import type {
  OrganisationProfile,
  ProfileChanges,
} from './organisations.schemas.js';
import { parsePinFields } from './organisations.service.js';
import * as repository from './profiles.repository.js';

const MAX_PHOTO_COUNT = 9;

export function getProfile({
  db,
  organisation,
}: MemberContext): Promise<OrganisationProfile> {
  return repository.getProfile(db, organisation.id);
}

export async function lockProfile({
  db,
  organisation,
}: MemberContext): Promise<OrganisationProfile> {
  requireFound(await lockOrganisation(db, organisation.id), 'organisation');
  return repository.getProfile(db, organisation.id);
}

export async function updateProfile(
  context: MemberContext,
  changes: ProfileChanges,
): Promise<OrganisationProfile> {
  const profile = await lockProfile(context);
  assertCurrentVersion(profile, changes.version);
  const values = { ...profile, ...changes };
  await repository.updateProfile(context.db, {
    ...values,
    ...parsePinFields(values),
    phone: parseOrganisationPhoneField('phone', values.phone, values.country),
    fractionDigits:
      values.currency === profile.currency
        ? profile.fractionDigits
        : getCurrencyFractionDigits(values.currency),
  });
  return repository.getProfile(context.db, profile.id);
}

function listOtherPhotoIds(
  { photos }: OrganisationProfile,
  fileId: string,
): string[] {
  return photos.map(photo => photo.id).filter(id => id !== fileId);
}

function assertHasPhoto({ photos }: OrganisationProfile, fileId: string): void {
  requireFound(
    photos.find(photo => photo.id === fileId),
    'photo',
  );
}

export async function addPhoto(
  context: MemberContext,
  fileId: string,
): Promise<OrganisationProfile> {
  const profile = await lockProfile(context);
  const otherIds = listOtherPhotoIds(profile, fileId);
  assertBelowLimit(otherIds.length, MAX_PHOTO_COUNT, 'photos');
  await assertFilesAttachable(
    context,
    { organisationId: profile.id },
    [fileId],
    { field: 'fileId', imagesOnly: true },
  );
  await repository.replacePhotos(context.db, profile.id, [...otherIds, fileId]);
  return repository.getProfile(context.db, profile.id);
}

export async function setCoverPhoto(
  context: MemberContext,
  fileId: string,
): Promise<void> {
  const profile = await lockProfile(context);
  assertHasPhoto(profile, fileId);
  const fileIds = [fileId, ...listOtherPhotoIds(profile, fileId)];
  await repository.replacePhotos(context.db, profile.id, fileIds);
}

export async function removePhoto(
  context: MemberContext,
  fileId: string,
): Promise<void> {
  const profile = await lockProfile(context);
  assertHasPhoto(profile, fileId);
  const fileIds = listOtherPhotoIds(profile, fileId);
  await repository.replacePhotos(context.db, profile.id, fileIds);
  await deleteFiles(context, [fileId]);
}

export async function createPhotoResponse(
  context: UserContext,
  fileId: string,
  variant: 'photo' | 'thumbnail',
): Promise<BinaryResponse> {
  const photo = requireFound(
    await repository.findVisiblePhoto(context.db, context.userId, fileId),
    'photo',
  );
  return createFileResponse(context, photo.fileId, variant);
}
