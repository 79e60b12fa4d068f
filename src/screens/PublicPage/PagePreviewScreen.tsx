import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { WebPage } from '../../components/PublicPage/WebPage';
import { useGetPagePreviewLinkQuery } from '../../services/api/generated';

export function PagePreviewScreen() {
  const { t } = useTranslation();
  const linkQuery = useGetPagePreviewLinkQuery();
  const title = t('publicPage.previewTitle');
  return (
    <Screen title={title}>
      <QueryView query={linkQuery}>
        {({ url }) => <WebPage title={title} url={url} />}
      </QueryView>
    </Screen>
  );
}
