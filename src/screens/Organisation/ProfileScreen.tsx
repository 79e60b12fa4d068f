import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  SwitchRow,
} from '../../components/common';
import { usePublishedUpdate } from '../../components/Organisation/usePublishedUpdate';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetOrganisationQuery } from '../../services/api/generated';
import { NewPatientsRow } from './components/NewPatientsRow';
import { ProfileCard } from './components/ProfileCard';
import { ProfileCompletion } from './components/ProfileCompletion';
import { ProfilePhotos } from './components/ProfilePhotos';

export function ProfileScreen({
  navigation,
}: RootScreenProps<'OrganisationProfile'>) {
  const { t } = useTranslation();
  const { id: organisationId, type } = useOrganisation();
  const canEdit = usePermission('operations.manage');
  const profileQuery = useGetOrganisationQuery({ organisationId });
  const updatePublished = usePublishedUpdate();
  const isClinic = type === 'clinic';

  return (
    <Screen
      title={t(isClinic ? 'profile.clinicTitle' : 'profile.partnerTitle')}
    >
      <QueryView query={profileQuery}>
        {profile => (
          <ScrollContent onRefresh={profileQuery.refetch}>
            <ProfileCard
              profile={profile}
              onEdit={
                canEdit
                  ? () => navigation.navigate('OrganisationProfileForm')
                  : undefined
              }
            />
            {canEdit && <ProfileCompletion profile={profile} />}
            <ListCard>
              <SwitchRow
                icon="compass-outline"
                title={t('profile.published')}
                subtitle={t(
                  profile.published
                    ? 'profile.publishedHint'
                    : `profile.hiddenHints.${type}`,
                )}
                value={profile.published}
                isDisabled={!canEdit}
                onChange={updatePublished}
              />
              {isClinic && <NewPatientsRow profile={profile} />}
              <ListRow
                icon="time-outline"
                title={t('workingHours.title')}
                hasChevron
                onPress={() => navigation.navigate('WorkingHours')}
              />
              {isClinic && (
                <ListRow
                  icon="pricetags-outline"
                  title={t('plans.priceList.title')}
                  hasChevron
                  onPress={() => navigation.navigate('PriceList')}
                />
              )}
            </ListCard>
            {(canEdit || profile.photos.length > 0) && (
              <ProfilePhotos profile={profile} canEdit={canEdit} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
