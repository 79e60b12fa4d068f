import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DenseRow, ListCard, SectionTitle } from '../../../components/common';
import {
  formatCaseReference,
  formatChargedWork,
} from '../../../components/LabCase/chargedCaseText';
import type { ChargedCase } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

const MAX_INITIAL_ROW_COUNT = 3;

export function UnpricedCases({ cases }: { cases: ChargedCase[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allRows = useDisclosure();
  if (cases.length === 0) {
    return null;
  }
  const shownCases = allRows.isOpen
    ? cases
    : cases.slice(0, MAX_INITIAL_ROW_COUNT);
  return (
    <>
      <SectionTitle
        title={t('partnerAccounts.unpricedCases')}
        action={
          shownCases.length < cases.length && {
            label: t('common.showMore'),
            onPress: allRows.open,
          }
        }
      />
      <ListCard>
        {shownCases.map(labCase => (
          <DenseRow
            key={labCase.id}
            title={formatChargedWork(labCase)}
            subtitle={formatCaseReference(labCase)}
            caption={t('partnerAccounts.notCharged')}
            captionColor="warning"
            onPress={() =>
              navigation.navigate('CaseDetail', { caseId: labCase.id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
