import type { Locale } from '../../shared/schemas.js';
import type { LegalDocument } from './legalDocument.js';

/** Update both languages whenever the product stores or shares another kind of personal data. */
export const PRIVACY_POLICY: Record<Locale, LegalDocument> = {
  en: {
    title: 'Privacy policy',
    introduction:
      'Cuspline links dental clinics with their teams, patients and partners. It uses your data only to provide that service. It has no ads and no analytics, and does not track you across other apps.',
    sections: [
      {
        heading: 'Your account',
        items: [
          'Your name, mobile number or email address, country and language, and your role in each organisation.',
          'For each signed-in device: its name, an identifier of the app’s installation, and when it signed in and last opened the app.',
          'The family members, booking requests and course enrolments that you add, and your notifications.',
          'Your network address, which limits how many sign-in codes can be requested.',
        ],
      },
      {
        heading: 'What a clinic records about its patients',
        items: [
          'Name, contact details, birth date, sex, address, national ID, file number and notes.',
          'Appointments and visit notes, the health file with its X-rays, photos and documents, tooth findings, treatment plans, estimates, consents with the signer’s name and signature, and lab cases.',
          'Estimates, and signed consents with the signature and the signer’s name.',
          'Invoices, instalments, payments and balances. Cuspline records payments, but takes none and stores no card details.',
          'The clinic decides what to record, and can record a patient who has no account.',
        ],
      },
      {
        heading: 'What organisations record about their work',
        items: [
          'Their profile, map pin, team, invitations, working hours, prices and expenses, and each dentist’s commission and payouts.',
          'Cases, quotes and orders, with the charges, payments and statements between a clinic and its partners.',
          'Customers and course participants whom a lab, imaging centre, store or academy enters by name and phone number, even if they have no account.',
          'An audit log of who read or changed sensitive records. It holds no clinical text.',
        ],
      },
      {
        heading: 'Who can see it',
        items: [
          'An organisation’s team sees its records, as far as each member’s role allows.',
          'A patient or guardian whom the clinic has linked to a record sees its appointments, treatment, invoices and health file, but never visit notes.',
          'A lab sees its own cases, their files, and the patient’s name and age. An imaging centre also sees the phone number. Stores see no patient records. An academy sees your name and contact details when you enrol, and can record a participant’s name and phone number itself. A clinic that you ask for a visit sees your name and phone number, and the name and birth date of each family member in the request.',
          'Signed-in users see published organisations and courses. Anyone can see a dentist’s published page.',
          'The operator of this service hosts the data. The service that delivers your sign-in codes receives your number or email address. Maps are loaded from Apple or Google.',
        ],
      },
      {
        heading: 'On your phone',
        items: [
          'For use without a connection, the phones of a clinic’s team keep an encrypted copy of the schedule, the patient directory, and the health file text and treatment plans of patients who are booked or whose record was opened. A patient’s phone keeps a copy of their own visits. Signing out removes the copy.',
          'Only the photos and files that you choose are uploaded.',
          'Your location sorts nearby places and starts directions. It is stored only if you make it an organisation’s map pin.',
          'Your fingerprint and face never leave the phone. Notifications on the lock screen name no patient.',
        ],
      },
      {
        heading: 'How long it is kept',
        items: [
          'Records are kept until their organisation deletes them or is itself deleted. A removed file stays on the server for 30 more days, unless its patient is deleted. Notifications are kept for 90 days.',
          'A deleted account or organisation is erased after 30 days. Erased data stays in the operator’s backups until they expire.',
        ],
      },
      {
        heading: 'Your choices',
        items: [
          'In Settings you can correct your details, sign out other devices, export your data and delete your account.',
          'You can refuse access to the camera, location and notifications, and still use the app.',
        ],
      },
    ],
  },
  ar: {
    title: 'سياسة الخصوصية',
    introduction:
      'يربط Cuspline عيادات الأسنان بفرق عملها ومرضاها وشركائها، ولا يستخدم بياناتك إلا لتقديم هذه الخدمة. لا يعرض إعلانات ولا يجمع إحصاءات استخدام ولا يتتبعك في التطبيقات الأخرى.',
    sections: [
      {
        heading: 'حسابك',
        items: [
          'اسمك ورقم هاتفك أو بريدك الإلكتروني ودولتك ولغتك، ودورك في كل منشأة.',
          'لكل جهاز مسجّل دخوله: اسمه، ومعرّف نسخة التطبيق المثبّتة عليه، ووقت تسجيل الدخول وآخر استخدام.',
          'ما تضيفه من أفراد العائلة وطلبات الحجز والتسجيل في الدورات، وإشعاراتك.',
          'عنوانك على الشبكة، للحد من عدد رموز الدخول التي يمكن طلبها.',
        ],
      },
      {
        heading: 'ما تسجّله العيادة عن مرضاها',
        items: [
          'الاسم وبيانات التواصل وتاريخ الميلاد والنوع والعنوان والرقم القومي ورقم الملف والملاحظات.',
          'المواعيد وملاحظات الزيارات، والملف الصحي بما فيه من أشعة وصور ومستندات، ونتائج فحص الأسنان، وخطط العلاج، وعروض الأسعار، وإقرارات الموافقة مع اسم الموقّع وتوقيعه، وحالات المعمل.',
          'تقديرات التكلفة، والإقرارات الموقّعة مع التوقيع واسم الموقّع.',
          'الفواتير والأقساط والمدفوعات والأرصدة. يسجّل Cuspline المدفوعات لكنه لا يحصّلها ولا يحفظ بيانات البطاقات.',
          'العيادة هي التي تقرر ما تسجّله، ويمكنها تسجيل مريض ليس له حساب.',
        ],
      },
      {
        heading: 'ما تسجّله المنشآت عن عملها',
        items: [
          'ملف المنشأة وموقعها على الخريطة وفريقها ودعواتها وساعات عملها وأسعارها ومصروفاتها، ونسبة كل طبيب وما صُرف له.',
          'الحالات وعروض الأسعار والطلبات، وما بين العيادة وشركائها من مستحقات ومدفوعات وكشوف حساب.',
          'العملاء والمشاركون في الدورات الذين يسجّلهم معمل أو مركز أشعة أو متجر أو أكاديمية بالاسم ورقم الهاتف، وإن لم يكن لهم حساب.',
          'سجل تدقيق يبيّن من اطّلع على السجلات الحساسة أو عدّلها، ولا يتضمن أي نص طبي.',
        ],
      },
      {
        heading: 'من يطّلع على البيانات',
        items: [
          'يرى فريق المنشأة سجلاتها بقدر ما يسمح به دور كل عضو.',
          'يرى المريض أو وليّ الأمر الذي ربطته العيادة بملف مواعيده وعلاجه وفواتيره وملفه الصحي، ولا يرى ملاحظات الزيارات.',
          'يرى المعمل حالاته وملفاتها واسم المريض وعمره، ويرى مركز الأشعة رقم الهاتف أيضًا. لا ترى المتاجر ملفات المرضى. وترى الأكاديمية اسمك وبيانات التواصل معك عند تسجيلك، ويمكنها تسجيل اسم مشارك ورقم هاتفه بنفسها. وترى العيادة التي تطلب زيارتها اسمك ورقم هاتفك، واسم وتاريخ ميلاد كل فرد في الطلب.',
          'يرى المستخدمون المسجّلون المنشآت والدورات المنشورة، ويمكن لأي شخص رؤية صفحة الطبيب المنشورة.',
          'تستضيف الجهة المشغّلة لهذه الخدمة البيانات. وتتلقى الخدمة التي توصل رموز الدخول رقمك أو بريدك. وتُحمَّل الخرائط من Apple أو Google.',
        ],
      },
      {
        heading: 'على هاتفك',
        items: [
          'للعمل دون اتصال، تحتفظ هواتف فريق العيادة بنسخة مشفّرة من جدول المواعيد ودليل المرضى، ومن نص الملف الصحي وخطط العلاج للمرضى المحجوز لهم أو الذين فُتحت ملفاتهم. ويحتفظ هاتف المريض بنسخة من زياراته. وتُمحى النسخة عند تسجيل الخروج.',
          'لا يُرفع إلا ما تختاره من صور وملفات.',
          'يُستخدم موقعك لترتيب الأماكن القريبة وبدء الاتجاهات، ولا يُحفظ إلا إذا جعلته موقعًا لمنشأة.',
          'بصمتك ووجهك لا يغادران الهاتف. ولا تذكر إشعارات شاشة القفل اسم أي مريض.',
        ],
      },
      {
        heading: 'مدة الاحتفاظ',
        items: [
          'تبقى السجلات إلى أن تحذفها المنشأة أو تُحذف المنشأة نفسها. ويبقى الملف المُزال على الخادم 30 يومًا أخرى ما لم يُحذف المريض. وتُحفظ الإشعارات 90 يومًا.',
          'تُمحى الحسابات والمنشآت المحذوفة بعد 30 يومًا. وتبقى البيانات الممحوّة في النسخ الاحتياطية لدى الجهة المشغّلة حتى تنتهي مدتها.',
        ],
      },
      {
        heading: 'خياراتك',
        items: [
          'يمكنك من الإعدادات تصحيح بياناتك وتسجيل خروج الأجهزة الأخرى وتصدير بياناتك وحذف حسابك.',
          'يمكنك رفض أذونات الكاميرا والموقع والإشعارات ومواصلة استخدام التطبيق.',
        ],
      },
    ],
  },
};
