import type { Locale } from '../../shared/schemas.js';
import type { ImportProblem, ProblemCode } from './imports.schemas.js';

interface ProblemLabels {
  header: string[];
  rowSkipped: string;
  rowCombined: string;
  valueSkipped: string;
  causes: Record<ProblemCode, string>;
}

export const PROBLEM_LABELS: Record<Locale, ProblemLabels> = {
  en: {
    header: ['Row', 'Column', 'Value', 'Problem', 'Result'],
    rowSkipped: 'Row left out',
    rowCombined: 'Rows combined',
    valueSkipped: 'Value left out',
    causes: {
      missing_name: 'The name is missing.',
      missing_sku: 'The SKU is missing.',
      missing_price: 'A new product needs a price.',
      too_long: 'This is too long.',
      spreadsheet_error:
        'The cell holds a spreadsheet error instead of a value.',
      number_rounded:
        'The spreadsheet rounded this number, so digits are lost. Format the column as text and type it again.',
      invalid_phone: 'This is not a valid phone number.',
      invalid_date: 'This is not a valid date.',
      incomplete_date: 'The date needs a day, a month and a year.',
      date_in_future: 'This date is in the future.',
      invalid_amount: 'This is not an amount in your currency.',
      negative_amount: 'An amount below zero cannot be imported.',
      too_many_fraction_digits:
        'This has more decimal places than your currency.',
      invalid_count: 'This must be a whole number from 0 to 1,000,000.',
      invalid_boolean: 'This must be yes or no.',
      extra_cells:
        'The row has more values than there are columns. Look for a stray comma or semicolon.',
      total_row: 'This looks like a row of totals.',
      duplicate_row: 'This repeats an earlier row.',
      same_name:
        'You already have a patient of this name, and nothing tells them apart. If this is someone else, add them from Patients.',
      file_number_taken: 'Another patient has this file number.',
      invalid_age: 'This must be an age in whole years.',
      invalid_sex: 'This must be female or male.',
      combined_row:
        'An earlier row is for the same patient, who also gets the allergies and new values of this one.',
      value_differs:
        'The patient already has a different value, which is kept.',
      allergy_not_saved:
        'This allergy is not saved. Add it to the right patient’s health file.',
      sku_case_differs:
        'Another product has this SKU in different capitals. Write it the same way, or use another SKU.',
      sku_zeros_lost:
        'You have this product with zeros at the start of its SKU. Format the column as text and put them back.',
    },
  },
  ar: {
    header: ['الصف', 'العمود', 'القيمة', 'المشكلة', 'النتيجة'],
    rowSkipped: 'استُبعد الصف',
    rowCombined: 'دُمج الصف',
    valueSkipped: 'استُبعدت القيمة',
    causes: {
      missing_name: 'الاسم غير موجود.',
      missing_sku: 'رمز المنتج غير موجود.',
      missing_price: 'المنتج الجديد يحتاج إلى سعر.',
      too_long: 'هذا النص أطول من المسموح.',
      spreadsheet_error: 'الخلية تحتوي على خطأ من برنامج الجداول بدل القيمة.',
      number_rounded:
        'قرّب برنامج الجداول هذا الرقم فضاعت بعض خاناته. اجعل تنسيق العمود نصًا واكتبه من جديد.',
      invalid_phone: 'رقم الهاتف غير صحيح.',
      invalid_date: 'التاريخ غير صحيح.',
      incomplete_date: 'يجب أن يشمل التاريخ اليوم والشهر والسنة.',
      date_in_future: 'هذا التاريخ في المستقبل.',
      invalid_amount: 'هذا ليس مبلغًا بعملتك.',
      negative_amount: 'لا يمكن استيراد مبلغ أقل من الصفر.',
      too_many_fraction_digits: 'الخانات العشرية أكثر مما تسمح به عملتك.',
      invalid_count: 'يجب أن يكون عددًا صحيحًا من صفر إلى مليون.',
      invalid_boolean: 'يجب أن تكون القيمة نعم أو لا.',
      extra_cells: 'قيم الصف أكثر من عدد الأعمدة. ابحث عن فاصلة زائدة.',
      total_row: 'يبدو أن هذا صف الإجماليات.',
      duplicate_row: 'هذا تكرار لصف سابق.',
      same_name:
        'لديك مريض بهذا الاسم ولا توجد بيانات تميّز بينهما. إن كان شخصًا آخر فأضفه من قائمة المرضى.',
      file_number_taken: 'رقم الملف هذا يخص مريضًا آخر.',
      invalid_age: 'يجب أن يكون العمر عددًا صحيحًا من السنوات.',
      invalid_sex: 'يجب أن تكون القيمة ذكر أو أنثى.',
      combined_row:
        'يوجد صف سابق للمريض نفسه، وستُضاف إليه الحساسية والقيم الجديدة من هذا الصف.',
      value_differs: 'لدى المريض قيمة مختلفة بالفعل، وستبقى كما هي.',
      allergy_not_saved:
        'لن تُحفظ هذه الحساسية. أضفها إلى الملف الصحي للمريض الصحيح.',
      sku_case_differs:
        'يوجد منتج بالرمز نفسه مع اختلاف الأحرف الكبيرة والصغيرة. اكتبه بالطريقة نفسها أو استخدم رمزًا آخر.',
      sku_zeros_lost:
        'هذا المنتج موجود لديك برمز يبدأ بأصفار. اجعل تنسيق العمود نصًا وأعد الأصفار.',
    },
  },
};

export function getResultLabel(
  { code, isRowSkipped }: ImportProblem,
  labels: ProblemLabels,
): string {
  if (code === 'combined_row') {
    return labels.rowCombined;
  }
  return isRowSkipped ? labels.rowSkipped : labels.valueSkipped;
}
