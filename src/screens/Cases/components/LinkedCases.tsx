import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { LabCaseDetail } from '../../../services/api/generated';

export function LinkedCases({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClinic = useOrganisation().type === 'clinic';
  const {
    linkedCases,
    priceRequestId: requestId,
    priceComparisonId: comparisonId,
  } = labCase;
  if (linkedCases.length === 0 && !requestId) {
    return null;
  }

  function formatTitle(
    linkedCase: LabCaseDetail['linkedCases'][number],
  ): string {
    const number = formatCaseNumber(linkedCase.number);
    if (linkedCase.id === labCase.remakeOfCaseId) {
      return t('cases.remakeOf', { number, context: labCase.kind });
    }
    if (linkedCase.id === labCase.tryInOfCaseId) {
      return t('cases.tryInOf', { number });
    }
    return linkedCase.isTryIn
      ? t('cases.continuedAs', { number })
      : t('cases.remadeAs', { number, context: labCase.kind });
  }

  return (
    <ListCard>
      {linkedCases.map(linkedCase => (
        <ListRow
          key={linkedCase.id}
          icon="repeat-outline"
          title={formatTitle(linkedCase)}
          hasChevron
          onPress={() =>
            navigation.dispatch(
              StackActions.push('CaseDetail', { caseId: linkedCase.id }),
            )
          }
        />
      ))}
      {requestId !== null && comparisonId !== null && (
        <ListRow
          icon="pricetag-outline"
          title={t('priceRequests.fromAcceptedQuote')}
          hasChevron
          onPress={() =>
            isClinic
              ? navigation.navigate('PriceComparison', { comparisonId })
              : navigation.navigate('PriceRequestDetail', { requestId })
          }
        />
      )}
    </ListCard>
  );
}
