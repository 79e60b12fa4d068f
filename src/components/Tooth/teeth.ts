import { i18n } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';

// A tooth is its FDI number: the quadrant, then the position counted from the midline.

export type Dentition = 'permanent' | 'primary';
export type ChartView = Dentition | 'mixed';
export type ToothKind = 'incisor' | 'canine' | 'premolar' | 'molar';

/** In FDI order, named by the patient's own right and left. */
export const QUADRANTS = [
  'upperRight',
  'upperLeft',
  'lowerLeft',
  'lowerRight',
] as const;

export type Quadrant = (typeof QUADRANTS)[number];

const FRONT_POSITIONS = [
  { position: 'centralIncisor', kind: 'incisor' },
  { position: 'lateralIncisor', kind: 'incisor' },
  { position: 'canine', kind: 'canine' },
] as const;

const POSITIONS = {
  permanent: [
    ...FRONT_POSITIONS,
    { position: 'firstPremolar', kind: 'premolar' },
    { position: 'secondPremolar', kind: 'premolar' },
    { position: 'firstMolar', kind: 'molar' },
    { position: 'secondMolar', kind: 'molar' },
    { position: 'thirdMolar', kind: 'molar' },
  ],
  primary: [
    ...FRONT_POSITIONS,
    { position: 'firstMolar', kind: 'molar' },
    { position: 'secondMolar', kind: 'molar' },
  ],
} as const;

const FIRST_QUADRANT_DIGITS = { permanent: 1, primary: 5 };

export interface ToothDescription {
  tooth: number;
  quadrant: Quadrant;
  kind: ToothKind;
  /** In the app's language, such as "Third molar". */
  name: string;
}

/** Lists a quadrant's teeth from the midline to the back. */
export function listQuadrantTeeth(
  dentition: Dentition,
  quadrant: Quadrant,
): ToothDescription[] {
  const quadrantDigit =
    FIRST_QUADRANT_DIGITS[dentition] + QUADRANTS.indexOf(quadrant);
  return POSITIONS[dentition].map(({ position, kind }, index) => ({
    tooth: quadrantDigit * 10 + index + 1,
    quadrant,
    kind,
    name: i18n.t(`plans.positions.${position}`),
  }));
}

export function getDentition(tooth: number): Dentition {
  return tooth < FIRST_QUADRANT_DIGITS.primary * 10 ? 'permanent' : 'primary';
}

export function listViewDentitions(view: ChartView): Dentition[] {
  return view === 'mixed' ? ['permanent', 'primary'] : [view];
}

// Between these ages, a child usually has teeth of both dentitions.
const MIN_MIXED_AGE = 6;
const MAX_MIXED_AGE = 12;

/** Returns the view that shows all of `teeth`, and the teeth that a child of `age` usually has. */
export function chooseChartView(
  teeth: readonly number[],
  age: number | null = null,
): ChartView {
  const dentitions = teeth.map(getDentition);
  const isChild = age !== null && age <= MAX_MIXED_AGE;
  if (!isChild && !dentitions.includes('primary')) {
    return 'permanent';
  }
  return dentitions.includes('permanent') || (age ?? 0) >= MIN_MIXED_AGE
    ? 'mixed'
    : 'primary';
}

/** Adds `tooth` to the ascending list `teeth`, or removes it. */
export function toggleTooth(teeth: readonly number[], tooth: number): number[] {
  return teeth.includes(tooth)
    ? teeth.filter(otherTooth => otherTooth !== tooth)
    : [...teeth, tooth].sort((first, second) => first - second);
}

/** Examples: `Tooth 36`, `Teeth 14, 15, 16`. Empty when `teeth` is. */
export function formatTeeth(teeth: readonly number[]): string {
  if (teeth.length === 0) {
    return '';
  }
  return i18n.t(
    teeth.length === 1 ? 'plans.toothNumber' : 'plans.toothNumbers',
    {
      numbers: teeth.join(i18n.t('patients.listSeparator')),
    },
  );
}

/** Example: `48 · Lower right · Third molar`. */
export function describeTooth(tooth: number): string {
  const description = QUADRANTS.flatMap(quadrant =>
    listQuadrantTeeth(getDentition(tooth), quadrant),
  ).find(candidate => candidate.tooth === tooth);
  return joinDetails(
    String(tooth),
    description && i18n.t(`plans.quadrants.${description.quadrant}`),
    description?.name,
  );
}
