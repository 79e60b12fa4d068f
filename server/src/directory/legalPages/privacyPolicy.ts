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
          'Your name, mobile number or email address, country and language, whether you use the app lock, and your role in each organisation.',
          'For each signed-in device: its name, an identifier of the app’s installation, and when it signed in and last opened the app.',
          'The name, birth date and relation of each family member that you add, and your links to clinics’ records.',
          'Your booking requests with their reasons, your course enrolments with their fees, and your notifications.',
          'If you are a dentist, your public page: its photo, bio, skills and before-and-after photos.',
          'Your network address, which limits how many sign-in codes can be requested.',
        ],
      },
      {
        heading: 'What a clinic records about its patients',
        items: [
          'Name, phone number, birth date or approximate age, sex, address, national ID, file number and notes.',
          'Appointments with their arrival times, visit notes, and when the clinic made contact for a follow-up.',
          'The health file with its allergies, conditions, medications, X-rays, photos and documents.',
          'Tooth findings, treatment plans, estimates, lab cases and imaging referrals, and consents with the signer’s name and signature.',
          'Invoices, instalments, payments, deposits, refunds, write-offs and balances. Cuspline records payments, but takes none and stores no card details.',
          'The clinic decides what to record, and can record a patient who has no account.',
        ],
      },
      {
        heading: 'What organisations record about their work',
        items: [
          'Their profile and photos, map pin, team, working hours, days off, prices and expenses, and each dentist’s commission and payouts.',
          'The mobile number or email address of each person whom they invite.',
          'Cases with their comments and results, quotes and orders, and the charges and payments between a clinic and its partners.',
          'Customers and course participants whom a lab, imaging centre, store or academy enters by name and phone number, even if they have no account.',
          'The patient’s name on a case that a lab or imaging centre enters for such a customer.',
          'An audit log of who read or changed sensitive records. It holds no clinical text.',
        ],
      },
      {
        heading: 'Who can see it',
        items: [
          'An organisation’s team sees its records, as far as each member’s role allows.',
          'A patient or guardian who is linked to a record sees its appointments, treatment, estimates, consents, invoices, payments and health file, but never visit notes. The clinic sees that person’s name, and their number or email address.',
          'A clinic that you ask for a visit sees your name and phone number, and the name and birth date of each family member in the request.',
          'A lab sees its own cases, their files, the dentist’s name, and the patient’s name and age. An imaging centre also sees the patient’s phone number. Stores see no patient records.',
          'An academy sees your name and contact details when you enrol.',
          'Signed-in users see published organisations and courses. Anyone can see a dentist’s published page.',
          'The operator of this service hosts the data. The service that delivers your sign-in codes receives your number or email address. Maps are loaded from Apple or Google.',
        ],
      },
      {
        heading: 'On your phone',
        items: [
          'For use without a connection, the phones of a clinic’s team keep an encrypted copy of the schedule and the patient directory. For patients who are booked or whose record was opened, the copy also has their details, health file text, tooth chart, treatment plan and visit notes, and any estimates and consents that were listed on that phone.',
          'A patient’s phone keeps a copy of their own visits and requests. Signing out removes either copy.',
          'Only the photos and files that you choose are uploaded.',
          'Your location sorts nearby places and starts directions. It is stored only if you make it an organisation’s map pin.',
          'Your fingerprint and face never leave the phone. Notifications on the lock screen name no patient.',
        ],
      },
      {
        heading: 'How long it is kept',
        items: [
          'Records are kept until their organisation deletes them or is itself deleted. Deleting a patient leaves their invoices, payments and lab cases without a name. The audit log is kept as long as its organisation.',
          'A removed file stays on the server for 30 more days, unless its patient is deleted. Notifications are kept for 90 days.',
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
          'اسمك ورقم هاتفك أو بريدك الإلكتروني ودولتك ولغتك، وما إذا كنت تستخدم قفل التطبيق، ودورك في كل منشأة.',
          'لكل جهاز مسجّل دخوله: اسمه، ومعرّف نسخة التطبيق المثبّتة عليه، ووقت تسجيل الدخول وآخر استخدام.',
          'اسم كل فرد تضيفه من العائلة وتاريخ ميلاده وصلة قرابته، وارتباط حسابك بملفات العيادات.',
          'طلبات الحجز وأسبابها، وتسجيلاتك في الدورات ورسومها، وإشعاراتك.',
          'صفحتك العامة إن كنت طبيبًا: صورتك ونبذتك ومهاراتك وصور الحالات قبل العلاج وبعده.',
          'عنوانك على الشبكة، للحد من عدد رموز الدخول التي يمكن طلبها.',
        ],
      },
      {
        heading: 'ما تسجّله العيادة عن مرضاها',
        items: [
          'الاسم ورقم الهاتف وتاريخ الميلاد أو العمر التقريبي والنوع والعنوان والرقم القومي ورقم الملف والملاحظات.',
          'المواعيد وأوقات الحضور، وملاحظات الزيارات، وتاريخ تواصل العيادة مع المريض للمتابعة.',
          'الملف الصحي بما فيه من حساسية وحالات مرضية وأدوية وأشعة وصور ومستندات.',
          'نتائج فحص الأسنان، وخطط العلاج، وعروض الأسعار، وحالات المعمل وإحالات الأشعة، وإقرارات الموافقة مع اسم الموقّع وتوقيعه.',
          'الفواتير والأقساط والمدفوعات ومبالغ العربون والمبالغ المردودة والديون المُسقَطة والأرصدة. يسجّل Cuspline المدفوعات لكنه لا يحصّلها ولا يحفظ بيانات البطاقات.',
          'العيادة هي التي تقرر ما تسجّله، ويمكنها تسجيل مريض ليس له حساب.',
        ],
      },
      {
        heading: 'ما تسجّله المنشآت عن عملها',
        items: [
          'ملف المنشأة وصورها وموقعها على الخريطة وفريقها وساعات عملها وإجازاتها وأسعارها ومصروفاتها، ونسبة كل طبيب وما صُرف له.',
          'رقم الهاتف أو البريد الإلكتروني لكل من تدعوه المنشأة إلى فريقها.',
          'الحالات وتعليقاتها ونتائجها، وعروض الأسعار والطلبات، وما بين العيادة وشركائها من مستحقات ومدفوعات.',
          'العملاء والمشاركون في الدورات الذين يسجّلهم معمل أو مركز أشعة أو متجر أو أكاديمية بالاسم ورقم الهاتف، وإن لم يكن لهم حساب.',
          'اسم المريض في الحالة التي يسجّلها معمل أو مركز أشعة لأحد هؤلاء العملاء.',
          'سجل تدقيق يبيّن من اطّلع على السجلات الحساسة أو عدّلها، ولا يتضمن أي نص طبي.',
        ],
      },
      {
        heading: 'من يطّلع على البيانات',
        items: [
          'يرى فريق المنشأة سجلاتها بقدر ما يسمح به دور كل عضو.',
          'يرى المريض أو وليّ الأمر المرتبط بملفٍ ما فيه من مواعيد وعلاج وعروض أسعار وإقرارات وفواتير ومدفوعات وبيانات صحية، ولا يرى ملاحظات الزيارات. وترى العيادة اسمه ورقم هاتفه أو بريده الإلكتروني.',
          'ترى العيادة التي تطلب زيارتها اسمك ورقم هاتفك، واسم كل فرد في الطلب وتاريخ ميلاده.',
          'يرى المعمل حالاته وملفاتها واسم الطبيب واسم المريض وعمره، ويرى مركز الأشعة رقم هاتف المريض أيضًا. ولا ترى المتاجر ملفات المرضى.',
          'ترى الأكاديمية اسمك وبيانات التواصل معك عند تسجيلك في إحدى دوراتها.',
          'يرى المستخدمون المسجّلون المنشآت والدورات المنشورة، ويمكن لأي شخص رؤية صفحة الطبيب المنشورة.',
          'تستضيف الجهة المشغّلة لهذه الخدمة البيانات. وتتلقى الخدمة التي توصل رموز الدخول رقمك أو بريدك. وتُحمَّل الخرائط من Apple أو Google.',
        ],
      },
      {
        heading: 'على هاتفك',
        items: [
          'للعمل دون اتصال، تحتفظ هواتف فريق العيادة بنسخة مشفّرة من جدول المواعيد ودليل المرضى. وتشمل النسخة، للمرضى المحجوز لهم أو الذين فُتحت ملفاتهم، بياناتهم ونص الملف الصحي ومخطط الأسنان وخطة العلاج وملاحظات الزيارات، وما عُرض على ذلك الهاتف من عروض أسعار وإقرارات.',
          'يحتفظ هاتف المريض بنسخة من زياراته وطلباته. وتُمحى أيٌّ من النسختين عند تسجيل الخروج.',
          'لا يُرفع إلا ما تختاره من صور وملفات.',
          'يُستخدم موقعك لترتيب الأماكن القريبة وبدء الاتجاهات، ولا يُحفظ إلا إذا جعلته موقعًا لمنشأة.',
          'بصمتك ووجهك لا يغادران الهاتف. ولا تذكر إشعارات شاشة القفل اسم أي مريض.',
        ],
      },
      {
        heading: 'مدة الاحتفاظ',
        items: [
          'تبقى السجلات إلى أن تحذفها المنشأة أو تُحذف المنشأة نفسها. وعند حذف مريض تبقى فواتيره ومدفوعاته وحالات المعمل الخاصة به دون اسم. ويبقى سجل التدقيق ما بقيت المنشأة.',
          'يبقى الملف المُزال على الخادم 30 يومًا أخرى ما لم يُحذف المريض. وتُحفظ الإشعارات 90 يومًا.',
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
