import { CallIcon } from './CallIcon';
import { WhatsAppIcon } from './WhatsAppIcon';

/** Call and WhatsApp, for a header or a row. Renders nothing without `phone`. */
export function ContactIcons({ phone }: { phone: string | null | undefined }) {
  return (
    <>
      <CallIcon phone={phone} />
      <WhatsAppIcon phone={phone} />
    </>
  );
}
