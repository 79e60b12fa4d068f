import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common';

export function CaseSearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('cases.find')}
      onPress={() => navigation.navigate('CaseSearch')}
    />
  );
}
