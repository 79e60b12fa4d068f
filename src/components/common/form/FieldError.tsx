import { useVoiceOverAnnouncement } from '../../../shared/hooks/useVoiceOverAnnouncement';
import { AppText } from '../AppText';

interface FieldErrorProps {
  /** The field's label, which VoiceOver announces before the message. */
  label: string;
  message: string | undefined;
}

export function FieldError({ label, message }: FieldErrorProps) {
  useVoiceOverAnnouncement(message && `${label}: ${message}`);
  return message ? (
    <AppText role="alert" aria-live="polite" variant="badge" color="danger">
      {message}
    </AppText>
  ) : null;
}
