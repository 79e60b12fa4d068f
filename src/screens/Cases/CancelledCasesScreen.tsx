import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/common';
import { CaseCard } from '../../components/LabCase/CaseCard';
import { useOrganisation } from '../../contexts/SessionContext';
import { api } from '../../services/api/generated';
import { usePagedQuery } from '../../services/api/usePagedQuery';

/** A provider's cancelled cases, which have no column on the board. */
export function CancelledCasesScreen() {
  const { t } = useTranslation();
  const cases = usePagedQuery(api.endpoints.listLabCases, {
    organisationId: useOrganisation().id,
    status: 'cancelled',
  });
  return (
    <Screen title={t('cases.cancelledCases')}>
      <PagedList
        query={cases}
        renderItem={labCase => <CaseCard labCase={labCase} />}
        emptyState={{
          icon: 'close-circle-outline',
          message: t('cases.noCasesWithStatus'),
        }}
      />
    </Screen>
  );
}
