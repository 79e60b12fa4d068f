import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components/common';
import { WebPage } from '../../components/PublicPage/WebPage';
import type { RootScreenProps } from '../../routes/types';
import { useLinks } from '../../shared/hooks/useLinks';

export function DentistPageScreen({ route }: RootScreenProps<'DentistPage'>) {
  const { t } = useTranslation();
  const { shareText } = useLinks();
  const { name, url } = route.params;
  return (
    <Screen
      title={name}
      actions={
        <IconButton
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => shareText(url)}
        />
      }
    >
      <WebPage title={name} url={url} />
    </Screen>
  );
}
