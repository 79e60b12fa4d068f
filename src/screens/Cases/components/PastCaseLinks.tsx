import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListLabCasesQuery } from '../../../services/api/generated';

/** `caseCount` is the number of cases delivered this month. */
export function PastCaseLinks({ caseCount }: { caseCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: cancelledCases } = useListLabCasesQuery({
    organisationId: useOrganisation().id,
    status: 'cancelled',
    limit: 1,
  });
  return (
    <ListCard>
      <ListRow
        icon="wallet-outline"
        title={t('navigation.tabs.Accounts')}
        subtitle={t('cases.deliveredThisMonth', { caseCount })}
        hasChevron
        onPress={() => navigation.navigate('Home', { screen: 'Accounts' })}
      />
      {cancelledCases && cancelledCases.items.length > 0 && (
        <ListRow
          icon="close-circle-outline"
          title={t('cases.cancelledCases')}
          hasChevron
          onPress={() => navigation.navigate('CancelledCases')}
        />
      )}
    </ListCard>
  );
}
