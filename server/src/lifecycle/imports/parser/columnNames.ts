// The names of each field's column in English, Arabic and French lists, in other dental and shop
// software, and in contacts exports. An earlier name takes precedence over a later one.
import type { Field, ImportKind } from '../imports.schemas.js';

/** Names separated by commas. */
type ColumnNames = Partial<Record<Field, string>>;

const MOBILE_NAMES = `
  mobile, mobile phone, phone mobile, mobile tel, tel mobile, mob, cell, cell phone, phone cell, cellular,
  wireless, wireless phone, موبايل, محمول, جوال, نقال, خلوي, هاتف محمول, هاتف جوال, هاتف نقال, تليفون محمول,
  portable, téléphone portable, tél portable, téléphone mobile, gsm, cellulaire`;

const PHONE_NAMES = `
  phone, telephone, tel, phone 1 value, primary phone, preferred phone, contact number, contact no, contact phone,
  whatsapp, هاتف, تليفون, تلفون, رقم التواصل, رقم الاتصال, واتساب, واتس`;

const LANDLINE_NAMES = `
  mobile 2, phone 2, phone 2 value, tel 2, telephone 2, home phone, phone home, hm phone, home tel, tel home, landline,
  other phone, work phone, phone work, wk phone, business phone, موبايل 2, هاتف 2, هاتف المنزل, تليفون المنزل,
  هاتف أرضي, هاتف ثابت, أرضي, fixe, téléphone fixe, tél fixe, téléphone domicile, tél domicile`;

const PATIENT_COLUMN_NAMES: ColumnNames = {
  name: `
    full name, الاسم الكامل, الاسم بالكامل, الاسم الرباعي, الاسم الثلاثي, الاسم واللقب, الاسم و اللقب, nom complet,
    nom et prénom, nom et prénoms, nom prénom, prénom et nom, prénom nom, name, names, الاسم, الأسماء, nom,
    display name, contact name, patient, client, customer, المريض, العميل`,
  firstName: `
    first name, first, fname, given name, given names, forename, الاسم الأول, الاسم الشخصي, prénom, prénoms`,
  middleName: `
    middle name, middle, middle initial, middle i, mi, additional name, الاسم الأوسط, اسم الأب, deuxième prénom`,
  lastName: `
    last name, last, lname, surname, family name, اسم العائلة, الاسم العائلي, الاسم الأخير, العائلة, اللقب,
    nom de famille, nom d'usage`,
  phone: [MOBILE_NAMES, PHONE_NAMES, LANDLINE_NAMES].join(),
  birthDate: `
    birth date, date of birth, dob, birthday, born, birth, تاريخ الميلاد, تاريخ الولادة, تاريخ الازدياد, الميلاد,
    date de naissance, date naissance, naissance, né le, née le, ddn, anniversaire`,
  birthDay: 'day of birth, dob day, يوم الميلاد, jour de naissance',
  birthMonth:
    'birth month, month of birth, dob month, شهر الميلاد, mois de naissance, month, الشهر, mois',
  birthYear:
    'birth year, year of birth, dob year, سنة الميلاد, année de naissance, year, السنة, année',
  age: 'age, approximate age, السن, العمر',
  sex: 'sex, gender, الجنس, النوع, sexe, genre',
  address: `
    address, home address, street address, address 1 formatted, street, العنوان, محل الإقامة, السكن, adresse`,
  nationalId: `
    national id, national number, civil id, identity number, ssn, الرقم القومي, الرقم الوطني, الرقم المدني, الهوية,
    الهوية الوطنية, cin, cni`,
  note: 'note, notes, remarks, comment, comments, ملاحظات, ملاحظة, remarques, observations',
  fileNumber: `
    file number, file no, file, chart, chart id, mrn, medical record, record number, record no, card number, card no,
    patient number, patient no, patient id, patient code, pat num, pat id, الملف, رقم المريض, كود المريض, الكود,
    dossier, fiche, n° patient, numéro patient, code patient, id patient`,
  allergies: `
    allergies, allergy, known allergies, drug allergies, allergic to, الحساسية, الحساسيات, حساسية الأدوية, allergie`,
  conditions: `
    conditions, medical conditions, medical history, chronic diseases, diseases, الحالات المرضية, الأمراض المزمنة,
    الأمراض, التاريخ المرضي, antécédents, antécédents médicaux, maladies`,
  medications: `
    medications, medication, current medications, medicines, الأدوية, الأدوية الحالية, médicaments`,
  balance: `
    opening balance, balance, balance due, amount due, outstanding, outstanding balance, account balance, est balance,
    bal total, الرصيد الافتتاحي, الرصيد, المتبقي, الباقي, المبلغ المستحق, المستحق, المديونية, solde, solde dû, reste à payer`,
  archived: 'archived, مؤرشف, archivé',
};

const PRODUCT_COLUMN_NAMES: ColumnNames = {
  sku: `
    sku, variant sku, product code, item code, stock code, item number, item no, part number, part no,
    catalogue number, catalog number, internal reference, reference, ref, code, رمز المنتج, كود المنتج, كود الصنف,
    رمز الصنف, رقم الصنف, الكود, الرمز, ugs, code article, code produit, référence interne, barcode, الباركود`,
  name: `
    name, product name, item name, product, item, title, الاسم, اسم المنتج, اسم الصنف, المنتج, الصنف, nom,
    nom du produit, désignation, libellé, produit, article, description, item description, البيان, الوصف`,
  price: `
    regular price, price, unit price, selling price, sales price, retail price, list price, variant price, السعر,
    سعر البيع, سعر الوحدة, السعر الافتراضي, الثمن, prix, prix de vente, prix unitaire, prix ttc, tarif régulier,
    tarif, pu`,
  stock: `
    stock, stock quantity, stock qty, quantity in stock, quantity on hand, qty on hand, on hand, inventory,
    inventory quantity, inventory qty, variant inventory quantity, stock level, available quantity, quantity available,
    variant inventory qty, quantity, qty, المخزون, الكمية, الكمية المتاحة, الرصيد, العدد, quantité en stock, quantité, qté`,
  lowStockThreshold: `
    low stock threshold, low stock amount, reorder level, reorder point, minimum stock, min stock, حد الطلب,
    حد إعادة الطلب, الحد الأدنى, stock minimum, seuil d'alerte`,
  category: `
    category, categories, product category, product type, item group, التصنيف, الفئة, القسم, المجموعة, catégorie,
    famille`,
  handle: 'handle, url handle, product handle, handle id',
  option1: 'option1 value, option value 1',
  option2: 'option2 value, option value 2',
  option3: 'option3 value, option value 3',
};

export const COLUMN_NAMES: Record<ImportKind, ColumnNames> = {
  patients: PATIENT_COLUMN_NAMES,
  products: PRODUCT_COLUMN_NAMES,
};
