import type { BookingRequest } from '../../../services/api/generated';
import { i18n } from '../../../utils/language/i18n';

export function getNewFileMessage({
  hasNamesake,
  requesterName,
}: BookingRequest): string {
  return i18n.t(
    hasNamesake ? 'requests.hasNamesake' : 'requests.willCreateFile',
    { name: requesterName },
  );
}
