import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { buildApiPath } from '../../services/api/buildApiPath';
import { useGetMyExportSummaryQuery } from '../../services/api/generated';
import { ExportView } from './components/ExportView';

export function MyExportScreen() {
  const { t } = useTranslation();
  const query = useGetMyExportSummaryQuery();
  return (
    <Screen title={t('dataExport.myTitle')}>
      <ExportView
        query={query}
        contents={['account', 'visits', 'records', 'professional']}
        notice={t('dataExport.myNotice')}
        download={{
          path: buildApiPath('downloadMyExport', {}),
          fileName: 'cuspline-my-data.zip',
        }}
      />
    </Screen>
  );
}
