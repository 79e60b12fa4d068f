import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { useToast } from '../../contexts/ToastContext';

/** Opens a phone number, a URL or a message in another app, and shows an error when none opens. */
export function useLinks() {
  const { t, i18n } = useTranslation();
  const { apiUrl, links } = useDevice();
  const showToast = useToast();

  function reportFailure() {
    showToast(t('common.cannotOpenApp'), 'danger');
  }

  function openUrl(url: string) {
    return links.openUrl(url).catch(reportFailure);
  }

  return {
    openUrl,
    openPrivacyPolicy: () => openUrl(`${apiUrl}/privacy?lang=${i18n.language}`),
    callPhone: (phone: string) => openUrl(`tel:${phone}`),
    openWhatsApp: (phone: string, message = '') =>
      openUrl(
        `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(message)}`,
      ),
    shareText: (message: string) =>
      links.shareText(message).catch(reportFailure),
  };
}
