import type { Request } from 'express';
import type { Context } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import { localeSchema } from '../../shared/schemas.js';
import { negotiateLocale } from '../publicPages/pageLocale.js';
import { createHtmlResponse } from '../publicPages/pageResponses.js';
import { ACCOUNT_DELETION } from './accountDeletion.js';
import { PRIVACY_POLICY } from './privacyPolicy.js';

const DOCUMENTS_BY_PATH = {
  '/privacy': PRIVACY_POLICY,
  '/account-deletion': ACCOUNT_DELETION,
};

const CONTACT_MESSAGES = {
  en: {
    heading: 'Contact',
    operator: 'This service is operated by',
    email: 'For questions about your data, or if you cannot sign in, write to',
    organisation:
      'To see, correct or delete what a clinic, lab, store or academy has recorded about you, ask that organisation.',
  },
  ar: {
    heading: 'التواصل',
    operator: 'الجهة المشغّلة لهذه الخدمة:',
    email: 'للاستفسار عن بياناتك، أو إذا تعذّر عليك تسجيل الدخول، راسلنا على',
    organisation:
      'للاطلاع على ما سجّلته عنك عيادة أو معمل أو متجر أو أكاديمية، أو لتصحيحه أو حذفه، تواصل مع تلك المنشأة.',
  },
};

/** The language comes from `lang`, then from Accept-Language. */
export function createLegalPageResponse(
  { dependencies: { config } }: Context,
  path: keyof typeof DOCUMENTS_BY_PATH,
  { request, query }: { request: Request; query: { lang?: string } },
): BinaryResponse {
  const locale =
    localeSchema.safeParse(query.lang).data ?? negotiateLocale(request, 'en');
  const relatedPath = path === '/privacy' ? '/account-deletion' : '/privacy';
  return createHtmlResponse('legal', locale, {
    document: DOCUMENTS_BY_PATH[path][locale],
    relatedPage: {
      path: relatedPath,
      title: DOCUMENTS_BY_PATH[relatedPath][locale].title,
    },
    contact: CONTACT_MESSAGES[locale],
    operatorName: config.OPERATOR_NAME,
    operatorEmail: config.OPERATOR_EMAIL,
  });
}
