import { useTranslation } from 'react-i18next';
import { useLinks } from '../../shared/hooks/useLinks';
import { IconButton } from '../common';
import { CallIcon } from './CallIcon';

/** Call and WhatsApp, for a header or a row. Renders nothing without `phone`. */
export function ContactIcons({ phone }: { phone: string | null | undefined }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useLinks();
  if (!phone) {
    return null;
  }
  return (
    <>
      <CallIcon phone={phone} />
      <IconButton
        icon="logo-whatsapp"
        label={t('common.whatsApp')}
        onPress={() => openWhatsApp(phone)}
      />
    </>
  );
}
