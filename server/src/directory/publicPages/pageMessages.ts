import type { Locale } from '../../shared/schemas.js';

const englishMessages = {
  direction: 'ltr',
  otherLanguage: { locale: 'ar', name: 'العربية' },
  listSeparator: ', ',
  dentist: 'Dentist',
  dentistIn: 'Dentist in',
  about: 'About',
  skills: 'Skills',
  cases: 'Before and after',
  before: 'Before',
  after: 'After',
  casesNote:
    "Shared with each patient's consent. Results differ from person to person.",
  clinics: 'Where to find me',
  bookVisit: 'Book a visit',
  requestInApp:
    'To request a visit, find this clinic under Explore in the Cuspline app.',
  call: 'Call',
  directions: 'Directions',
  previewNote: 'This is a preview of your page.',
  footerNote: 'Cuspline does not diagnose or treat.',
  notFoundTitle: 'This page is not available',
  notFoundHint: 'Check the address, or ask your dentist for a new link.',
};

export const PAGE_MESSAGES: Record<Locale, typeof englishMessages> = {
  en: englishMessages,
  ar: {
    direction: 'rtl',
    otherLanguage: { locale: 'en', name: 'English' },
    listSeparator: '، ',
    dentist: 'طب الأسنان',
    dentistIn: 'طب الأسنان في',
    about: 'نبذة',
    skills: 'المهارات',
    cases: 'قبل وبعد',
    before: 'قبل',
    after: 'بعد',
    casesNote: 'نُشرت الصور بموافقة أصحابها. تختلف النتائج من شخص لآخر.',
    clinics: 'أين تجدني',
    bookVisit: 'احجز زيارة',
    requestInApp:
      'لطلب زيارة، ابحث عن هذه العيادة في «استكشف» داخل تطبيق Cuspline.',
    call: 'اتصال',
    directions: 'الاتجاهات',
    previewNote: 'هذه معاينة لصفحتك.',
    footerNote: 'تطبيق Cuspline لا يشخّص ولا يعالج.',
    notFoundTitle: 'هذه الصفحة غير متاحة',
    notFoundHint: 'تحقق من العنوان، أو اطلب رابطًا جديدًا من طبيبك.',
  },
};
