import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/common';
import { CaseRow } from '../../components/LabCase/CaseRow';
import { formatPartnerName } from '../../components/Partner/partnerNames';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useListLabCasesPages } from '../../services/api/generatedPages';
import { formatDate } from '../../utils/dates';

/** Lists the cases that one partner's monthly total includes. */
export function DeliveredCasesScreen({
  route,
}: RootScreenProps<'DeliveredCases'>) {
  const { t } = useTranslation();
  const { month, partnerId, partnerName } = route.params;
  const cases = useListLabCasesPages({
    organisationId: useOrganisation().id,
    deliveredMonth: month,
    ...(partnerId ? { partnerId } : { externalProviderName: partnerName }),
  });
  return (
    <Screen
      title={formatPartnerName(partnerName)}
      subtitle={formatDate(month, 'month')}
    >
      <PagedList
        isDense
        query={cases}
        renderItem={labCase => <CaseRow labCase={labCase} />}
        emptyState={{
          icon: 'stats-chart-outline',
          message: t('cases.totals.empty'),
        }}
      />
    </Screen>
  );
}
