import type { Request } from 'express';
import type { Context, UserContext } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import { NotFoundError } from '../../http/errors.js';
import { createFileResponse } from '../../platform/index.js';
import { localeSchema } from '../../shared/schemas.js';
import { slugSchema } from '../dentistProfiles/dentistProfiles.schemas.js';
import { getPageUrl } from '../dentistProfiles/dentistProfiles.service.js';
import { listProfileCases } from '../dentistProfiles/profileCases.repository.js';
import { negotiateLocale } from './pageLocale.js';
import { buildPageModel } from './pageModel.js';
import { createHtmlResponse } from './pageResponses.js';
import { readPreviewUserId, signPreviewToken } from './previewTokens.js';
import * as repository from './publicPages.repository.js';

/** A page that the request is authorised to read, and its URL. */
interface DentistPage {
  dentist: repository.PageDentist;
  url: string;
  isPreview: boolean;
}

interface PageRequest {
  request: Request;
  query: { lang?: string };
}

function getPreviewUrl({ dependencies }: Context, token: string): string {
  return `${dependencies.config.PUBLIC_URL}/page-previews/${token}`;
}

export function createPreviewUrl(context: UserContext): string {
  return getPreviewUrl(context, signPreviewToken(context));
}

export async function findPublishedPage(
  context: Context,
  slugInput: string,
): Promise<DentistPage | undefined> {
  const slug = slugSchema.safeParse(slugInput).data;
  if (!slug) {
    return undefined;
  }
  const dentist = await repository.findPublishedDentist(context.db, slug);
  return (
    dentist && { dentist, url: getPageUrl(context, slug), isPreview: false }
  );
}

export async function findPreviewPage(
  context: Context,
  token: string,
): Promise<DentistPage | undefined> {
  const userId = readPreviewUserId(context, token);
  if (!userId) {
    return undefined;
  }
  const dentist = await repository.findPreviewedDentist(context.db, userId);
  return (
    dentist && { dentist, url: getPreviewUrl(context, token), isPreview: true }
  );
}

/** The language comes from `lang`, then from Accept-Language, then from the dentist's locale. */
export async function createPageResponse(
  { db }: Context,
  page: DentistPage | undefined,
  { request, query }: PageRequest,
): Promise<BinaryResponse> {
  const requestedLocale = localeSchema.safeParse(query.lang).data;
  const locale =
    requestedLocale ?? negotiateLocale(request, page?.dentist.locale ?? 'en');
  if (!page) {
    return createHtmlResponse('notFound', locale, {}, 404);
  }
  const { dentist, url, isPreview } = page;
  const [clinics, cases] = await Promise.all([
    repository.listPageClinics(db, dentist.userId),
    listProfileCases(db, dentist.userId),
  ]);
  return createHtmlResponse('dentist', locale, {
    ...buildPageModel({ url, dentist, clinics, cases }, locale),
    isPreview,
    canonicalUrl: requestedLocale ? `${url}?lang=${requestedLocale}` : url,
  });
}

export async function createPagePhotoResponse(
  context: Context,
  page: DentistPage | undefined,
  fileId: string,
  variant: 'photo' | 'thumbnail',
): Promise<BinaryResponse> {
  const isVisible =
    page &&
    (await repository.isPagePhoto(context.db, page.dentist.userId, fileId));
  if (!isVisible) {
    throw new NotFoundError('photo');
  }
  return createFileResponse(context, fileId, variant);
}
