import { i18n } from './language/i18n';

/** An erased account keeps its records, with an empty `displayName`. */
export function formatUserName(displayName: string): string {
  return displayName || i18n.t('common.deletedAccount');
}
