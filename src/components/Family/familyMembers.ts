import { i18n } from '../../utils/language/i18n';
import { shortenName } from '../../utils/text';

/** The form value for the user. The value for a dependant is their id. */
export const SELF = 'self';
export const NEW_DEPENDANT = 'new';

export function getDependantId(formValue: string): string | undefined {
  return formValue === SELF ? undefined : formValue;
}

/** Returns one name in full, and several as in "Laila, Omar, Ali". */
export function formatFamilyNames(names: string[]): string {
  const shownNames =
    names.length > 1 ? names.map(name => shortenName(name, names)) : names;
  return shownNames.join(i18n.t('patientView.nameSeparator'));
}
