import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { formatCaseNumber } from '../../components/LabCase/caseText';
import { formatPartnerName } from '../../components/Partner/partnerNames';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetLabCaseQuery,
  useListMembersQuery,
} from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { CaseContent } from './components/CaseContent';
import { CaseHeaderActions } from './components/CaseHeaderActions';

export function CaseDetailScreen({ route }: RootScreenProps<'CaseDetail'>) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const caseQuery = useGetLabCaseQuery({
    organisationId: organisation.id,
    id: route.params.caseId,
  });
  const membersQuery = useListMembersQuery({ organisationId: organisation.id });
  const loadedCase = getAccessibleData(caseQuery);
  return (
    <Screen
      title={
        loadedCase
          ? t(`cases.numberedTitles.${loadedCase.kind}`, {
              number: formatCaseNumber(loadedCase.number),
            })
          : t('cases.case')
      }
      subtitle={
        loadedCase &&
        formatPartnerName(
          organisation.type === 'clinic'
            ? loadedCase.providerName
            : loadedCase.clinicName,
        )
      }
      actions={loadedCase && <CaseHeaderActions labCase={loadedCase} />}
    >
      <QueryView query={caseQuery}>
        {labCase => (
          <CaseContent
            labCase={labCase}
            members={membersQuery.currentData?.items ?? []}
            onRefresh={caseQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
