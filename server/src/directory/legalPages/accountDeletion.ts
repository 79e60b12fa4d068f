import type { Locale } from '../../shared/schemas.js';
import type { LegalDocument } from './legalDocument.js';

export const ACCOUNT_DELETION: Record<Locale, LegalDocument> = {
  en: {
    title: 'Delete your account',
    introduction:
      'You can delete your Cuspline account at any time. It is erased after 30 days, and signing in before then cancels the deletion.',
    sections: [
      {
        heading: 'How to delete it',
        isOrdered: true,
        items: [
          'Open Cuspline on any phone, and sign in with your mobile number or email address.',
          'Open More, then Settings. To keep a copy, choose Export my data.',
          'Choose Delete account, then Delete my account, and confirm.',
        ],
      },
      {
        heading: 'What is deleted',
        items: [
          'At once, you are signed out on every device, your public page is hidden, your pending booking requests are withdrawn, and your clinics are told.',
          'After 30 days, your name and contact details, family members, public page, photos, devices and links to clinics are erased. Your enrolments are cancelled.',
        ],
      },
      {
        heading: 'What is kept',
        items: [
          'Clinics keep their own records of your visits, treatment, consents and invoices. Ask the clinic to delete those.',
          'What you recorded as a member of an organisation stays with that organisation, as do a dentist’s commission and payouts.',
          'Erased data stays in the operator’s backups until they expire.',
        ],
      },
      {
        heading: 'If you own an organisation',
        items: [
          'An organisation whose only member is you is deleted with your account. If it has future bookings, enrolments or open work, delete it first.',
          'If you are the only owner of a team, first make someone else an owner, or choose Delete organisation in Settings.',
          'A deleted organisation is hidden at once, and its records and files are erased after 30 days. Its partners keep their side of past orders, cases and statements. A lab keeps no details of a deleted clinic’s patients, and a clinic keeps the results that a deleted lab sent it.',
        ],
      },
    ],
  },
  ar: {
    title: 'حذف حسابك',
    introduction:
      'يمكنك حذف حسابك في Cuspline في أي وقت. يُمحى الحساب بعد 30 يومًا، وتسجيل الدخول قبل ذلك يلغي الحذف.',
    sections: [
      {
        heading: 'خطوات الحذف',
        isOrdered: true,
        items: [
          'افتح Cuspline على أي هاتف وسجّل الدخول برقم هاتفك أو بريدك الإلكتروني.',
          'افتح «المزيد» ثم «الإعدادات». وللاحتفاظ بنسخة اختر «تصدير بياناتي».',
          'اختر «حذف الحساب» ثم «حذف حسابي» وأكّد الحذف.',
        ],
      },
      {
        heading: 'ما يُحذف',
        items: [
          'يُسجَّل خروجك فورًا من كل الأجهزة وتُخفى صفحتك العامة، وتُسحب طلبات الحجز المعلّقة وتُبلَّغ عياداتك.',
          'بعد 30 يومًا يُمحى اسمك وبيانات التواصل وأفراد العائلة وصفحتك العامة وصورك وأجهزتك وارتباطك بالعيادات، وتُلغى تسجيلاتك في الدورات.',
        ],
      },
      {
        heading: 'ما يبقى',
        items: [
          'تحتفظ العيادات بسجلاتها عن زياراتك وعلاجك وإقراراتك وفواتيرك، ولحذفها تواصل مع العيادة.',
          'ما سجّلته بصفتك عضوًا في منشأة يبقى لدى تلك المنشأة، وكذلك نسبة الطبيب وما صُرف له.',
          'تبقى البيانات الممحوّة في النسخ الاحتياطية لدى الجهة المشغّلة حتى تنتهي مدتها.',
        ],
      },
      {
        heading: 'إذا كنت تملك منشأة',
        items: [
          'تُحذف مع حسابك كل منشأة أنت عضوها الوحيد. وإن كانت لديها حجوزات أو تسجيلات قادمة أو أعمال مفتوحة فاحذفها أولًا.',
          'إذا كنت المالك الوحيد لمنشأة فيها أعضاء آخرون، فاجعل أحدهم مالكًا أولًا أو اختر «حذف المنشأة» من الإعدادات.',
          'تُخفى المنشأة المحذوفة فورًا، وتُمحى سجلاتها وملفاتها بعد 30 يومًا. ويحتفظ شركاؤها بما يخصهم من الطلبات والحالات وكشوف الحساب السابقة. ولا يحتفظ المعمل ببيانات مرضى العيادة المحذوفة، وتحتفظ العيادة بالنتائج التي أرسلها إليها معمل محذوف.',
        ],
      },
    ],
  },
};
