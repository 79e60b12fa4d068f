import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetDentistProfileQuery } from '../../services/api/generated';
import { ListCard, ListRow } from '../common';
import { useTreatsPatients } from './useTreatsPatients';

/** Links to the saved page of a dentist who has left their last clinic, because no tab or More entry does. */
export function FormerDentistPageLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const treatsPatients = useTreatsPatients();
  const { currentData: profile } = useGetDentistProfileQuery(undefined, {
    skip: treatsPatients,
  });
  const hasPage =
    profile !== undefined && (profile.version > 0 || profile.cases.length > 0);

  if (treatsPatients || !hasPage) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="globe-outline"
        title={t('navigation.tabs.PublicPage')}
        subtitle={t('publicPage.draft')}
        hasChevron
        onPress={() => navigation.navigate('PublicPage')}
      />
    </ListCard>
  );
}
