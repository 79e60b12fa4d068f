import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import type { LabCaseDetail } from '../../../services/api/generated';

export function LinkedCases({
  labCase: { linkedCases, remakeOfCaseId },
}: {
  labCase: LabCaseDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (linkedCases.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {linkedCases.map(({ id, number }) => (
        <ListRow
          key={id}
          icon="repeat-outline"
          title={t(
            id === remakeOfCaseId ? 'cases.remakeOf' : 'cases.remadeAs',
            { number: formatCaseNumber(number) },
          )}
          hasChevron
          onPress={() =>
            navigation.dispatch(StackActions.push('CaseDetail', { caseId: id }))
          }
        />
      ))}
    </ListCard>
  );
}
