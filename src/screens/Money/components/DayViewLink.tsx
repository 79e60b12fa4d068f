import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';

export function DayViewLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="calculator-outline"
        title={t('reports.dayView')}
        subtitle={t('reports.dayViewHint')}
        hasChevron
        onPress={() => navigation.navigate('DayReport')}
      />
    </ListCard>
  );
}
