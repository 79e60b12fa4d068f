import type { BookingRequestStatus } from '../../services/api/generated';
import type { Tone } from '../../styles';

export const REQUEST_TONES: Record<BookingRequestStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};
