import { i18n } from '../../utils/language/i18n';

/** The name that the server gives an erased organisation, whose partners keep their records. */
const ERASED_NAME = '—';

export function formatPartnerName(name: string): string {
  return name === ERASED_NAME ? i18n.t('partners.deleted') : name;
}
