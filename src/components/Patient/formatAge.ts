import type { ListedPatient } from '../../services/api/generated';
import { i18n } from '../../utils/language/i18n';

/** Returns "41 years", or "About 41 years" for a patient without a birth date. */
export function formatAge({
  age,
  birthDate,
}: Pick<ListedPatient, 'age' | 'birthDate'>): string | undefined {
  if (typeof age !== 'number') {
    return undefined;
  }
  return birthDate
    ? i18n.t('patients.age', { count: age })
    : i18n.t('patients.approximateAge', { count: age });
}
