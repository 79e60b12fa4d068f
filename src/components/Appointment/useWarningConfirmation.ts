import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/DialogContext';
import type { BookingWarning } from '../../services/api/generated';

/**
 * Returns a function that loads a booking's warnings, and resolves to whether the user accepts them.
 * It asks once for each booking, because after a lost response the booking would warn about itself.
 */
export function useWarningConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const acceptedBookingKey = useRef<string>(undefined);

  return async (
    booking: object,
    loadWarnings: () => Promise<BookingWarning[]>,
  ): Promise<boolean> => {
    const bookingKey = JSON.stringify(booking);
    if (acceptedBookingKey.current === bookingKey) {
      return true;
    }
    const warnings = await loadWarnings();
    const messages = new Set(
      warnings.map(({ code }) => t(`schedule.warnings.${code}`)),
    );
    const isAccepted =
      messages.size === 0 ||
      (await requestConfirmation({
        title: t('schedule.warningTitle'),
        message: [...messages].join('\n'),
        confirmLabel: t('schedule.bookAnyway'),
      }));
    if (isAccepted) {
      acceptedBookingKey.current = bookingKey;
    }
    return isAccepted;
  };
}
