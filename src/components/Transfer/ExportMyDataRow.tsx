import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common';

export function ExportMyDataRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t('dataExport.myTitle')}
      hasChevron
      onPress={() => navigation.navigate('MyExport')}
    />
  );
}
