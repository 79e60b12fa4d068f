import { useTranslation } from 'react-i18next';
import { useLinks } from '../../shared/hooks/useLinks';
import { isHotline } from '../../utils/phone';
import { IconButton } from '../common';

interface WhatsAppIconProps {
  /** Nothing is rendered without it. */
  phone: string | null | undefined;
  message?: string;
  /** Called before the other app opens. */
  onOpen?(): void;
}

export function WhatsAppIcon({ phone, message, onOpen }: WhatsAppIconProps) {
  const { t } = useTranslation();
  const { openWhatsApp } = useLinks();
  if (!phone || isHotline(phone)) {
    return null;
  }
  return (
    <IconButton
      icon="logo-whatsapp"
      label={t('common.whatsApp')}
      onPress={() => {
        onOpen?.();
        return openWhatsApp(phone, message);
      }}
    />
  );
}
