import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/common';
import { CaseRow } from '../../components/LabCase/CaseRow';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListLabCasesPages } from '../../services/api/generatedPages';

/** A provider's cancelled cases, which have no column on the board. */
export function CancelledCasesScreen() {
  const { t } = useTranslation();
  const cases = useListLabCasesPages({
    organisationId: useOrganisation().id,
    status: 'cancelled',
  });
  return (
    <Screen title={t('cases.cancelledCases')}>
      <PagedList
        isDense
        query={cases}
        renderItem={labCase => <CaseRow labCase={labCase} />}
        emptyState={{
          icon: 'close-circle-outline',
          message: t('cases.noCasesWithStatus'),
        }}
      />
    </Screen>
  );
}
