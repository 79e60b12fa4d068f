import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { buildApiPath } from '../../services/api/buildApiPath';
import {
  useGetOrganisationExportSummaryQuery,
  type OrganisationType,
} from '../../services/api/generated';
import { getToday } from '../../utils/dates';
import { ExportView, type ExportContent } from './components/ExportView';

const CONTENTS: Record<OrganisationType, ExportContent[]> = {
  clinic: [
    'patients',
    'appointments',
    'money',
    'cases',
    'orders',
    'priceRequests',
  ],
  lab: ['cases', 'priceRequests'],
  imaging: ['cases', 'priceRequests'],
  store: ['products', 'orders', 'priceRequests'],
  academy: ['courses'],
};

export function ExportScreen() {
  const { t } = useTranslation();
  const { id, name, type, timeZone } = useOrganisation();
  const query = useGetOrganisationExportSummaryQuery({ organisationId: id });
  return (
    <Screen title={t('dataExport.title')} subtitle={name}>
      <ExportView
        query={query}
        contents={[...CONTENTS[type], 'profile']}
        notice={t('dataExport.notice')}
        download={{
          path: buildApiPath('downloadOrganisationExport', {
            organisationId: id,
          }),
          fileName: `cuspline-${getToday(timeZone)}.zip`,
        }}
      />
    </Screen>
  );
}
