import { useTranslation } from 'react-i18next';
import { useLinks } from '../../shared/hooks/useLinks';
import { IconButton } from '../common';

interface CallIconProps {
  /** Nothing is rendered without it. */
  phone: string | null | undefined;
  /** Tells screen readers whose number it is, where the screen shows several parties. */
  name?: string;
  /** Called before the other app opens. */
  onOpen?(): void;
}

export function CallIcon({ phone, name, onOpen }: CallIconProps) {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  if (!phone) {
    return null;
  }
  return (
    <IconButton
      icon="call-outline"
      label={name ? t('partners.call', { name }) : t('common.call')}
      onPress={() => {
        onOpen?.();
        return callPhone(phone);
      }}
    />
  );
}
