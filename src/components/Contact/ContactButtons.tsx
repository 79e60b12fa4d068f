import { useTranslation } from 'react-i18next';
import { useLinks } from '../../shared/hooks/useLinks';
import { isHotline } from '../../utils/phone';
import { Button, Columns } from '../common';

interface ContactButtonsProps {
  phone: string;
  whatsAppMessage?: string;
}

/** Call and WhatsApp, across the width of a card. */
export function ContactButtons({
  phone,
  whatsAppMessage,
}: ContactButtonsProps) {
  const { t } = useTranslation();
  const { callPhone, openWhatsApp } = useLinks();
  return (
    <Columns>
      <Button
        variant="outline"
        icon="call-outline"
        label={t('common.call')}
        onPress={() => callPhone(phone)}
      />
      {!isHotline(phone) && (
        <Button
          variant="outline"
          icon="logo-whatsapp"
          label={t('common.whatsApp')}
          onPress={() => openWhatsApp(phone, whatsAppMessage)}
        />
      )}
    </Columns>
  );
}
