import type { Locale } from '../../shared/schemas.js';
import type { ChargedCase } from './partnerStatements.schemas.js';

type Labels<Field extends keyof ChargedCase> = Record<
  Extract<ChargedCase[Field], string>,
  Record<Locale, string>
>;

const KIND_LABELS: Labels<'kind'> = {
  lab_case: { en: 'Lab case', ar: 'حالة معمل' },
  imaging_referral: { en: 'Imaging referral', ar: 'إحالة أشعة' },
};

const WORK_TYPE_LABELS: Labels<'workType'> = {
  crown: { en: 'Crown', ar: 'تاج' },
  bridge: { en: 'Bridge', ar: 'جسر' },
  veneer: { en: 'Veneer', ar: 'فينير' },
  inlay: { en: 'Inlay or onlay', ar: 'حشوة معملية' },
  post_and_core: { en: 'Post and core', ar: 'وتد ودعامة' },
  implant_crown: { en: 'Implant crown', ar: 'تاج زرعة' },
  full_denture: { en: 'Full denture', ar: 'طقم كامل' },
  partial_denture: { en: 'Partial denture', ar: 'طقم جزئي' },
  night_guard: { en: 'Night guard', ar: 'واقٍ ليلي' },
  retainer: { en: 'Retainer', ar: 'مثبّت تقويم' },
  aligners: { en: 'Aligners', ar: 'تقويم شفاف' },
  surgical_guide: { en: 'Surgical guide', ar: 'دليل جراحي' },
  repair: { en: 'Repair', ar: 'إصلاح' },
};

const MATERIAL_LABELS: Labels<'material'> = {
  zirconia: { en: 'Zirconia', ar: 'زركونيا' },
  lithium_disilicate: { en: 'Lithium disilicate', ar: 'ليثيوم داي سيليكات' },
  porcelain_fused_to_metal: { en: 'Metal-ceramic', ar: 'بورسلين على معدن' },
  metal: { en: 'Metal', ar: 'معدن' },
  composite: { en: 'Composite', ar: 'كومبوزيت' },
  pmma: { en: 'PMMA', ar: 'PMMA' },
  acrylic: { en: 'Acrylic', ar: 'أكريل' },
  flexible: { en: 'Flexible', ar: 'مرن' },
  cobalt_chrome: { en: 'Cobalt-chrome', ar: 'كروم كوبالت' },
};

const STUDY_TYPE_LABELS: Labels<'studyType'> = {
  panoramic: { en: 'Panoramic X-ray', ar: 'أشعة بانوراما' },
  cbct: { en: 'CBCT scan', ar: 'أشعة مقطعية CBCT' },
  cephalometric: { en: 'Cephalometric X-ray', ar: 'أشعة سيفالومترية' },
  periapical: { en: 'Periapical X-ray', ar: 'أشعة ذروية' },
  bitewing: { en: 'Bitewing X-ray', ar: 'أشعة مجنّحة' },
  tmj: { en: 'TMJ study', ar: 'أشعة مفصل الفك' },
  intraoral_scan: { en: 'Intraoral scan', ar: 'مسح رقمي للفم' },
  photographs: { en: 'Clinical photographs', ar: 'صور فوتوغرافية' },
};

/** Example: `Zirconia crown`. */
export function getCaseLabel(
  { kind, workType, material, studyType }: ChargedCase,
  locale: Locale,
): string {
  if (studyType) {
    return STUDY_TYPE_LABELS[studyType][locale];
  }
  if (!workType) {
    return KIND_LABELS[kind][locale];
  }
  const workLabel = WORK_TYPE_LABELS[workType][locale];
  if (!material) {
    return workLabel;
  }
  const materialLabel = MATERIAL_LABELS[material][locale];
  return locale === 'ar'
    ? `${workLabel} ${materialLabel}`
    : `${materialLabel} ${workLabel.toLowerCase()}`;
}
