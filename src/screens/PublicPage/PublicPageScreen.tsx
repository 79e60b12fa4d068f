import { useTranslation } from 'react-i18next';
import {
  Banner,
  DeleteRow,
  ListCard,
  QueryView,
  ScrollContent,
} from '../../components/common';
import { useTreatsPatients } from '../../components/PublicPage/useTreatsPatients';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useAccount } from '../../contexts/SessionContext';
import {
  useDeleteDentistProfileMutation,
  useGetDentistProfileQuery,
} from '../../services/api/generated';
import { ProfileCaseList } from './components/ProfileCaseList';
import { listProfileSteps } from './components/profileSteps';
import { ProfileSummary } from './components/ProfileSummary';
import { PublishCard } from './components/PublishCard';

export function PublicPageScreen() {
  const { t } = useTranslation();
  const profileQuery = useGetDentistProfileQuery();
  const [deleteProfile] = useDeleteDentistProfileMutation();

  const isDentist = useTreatsPatients();
  const hasPublishedClinic = useAccount().memberships.some(
    ({ treatsPatients, organisation }) =>
      treatsPatients && organisation.published,
  );
  return (
    <TabScreen title={t('navigation.tabs.PublicPage')}>
      <QueryView query={profileQuery}>
        {profile => (
          <ScrollContent onRefresh={profileQuery.refetch}>
            <ProfileSummary profile={profile} />
            <PublishCard profile={profile} />
            {isDentist && !hasPublishedClinic && (
              <Banner
                tone="warning"
                icon="location-outline"
                message={t('publicPage.noPublishedClinic')}
              />
            )}
            <ProfileCaseList cases={profile.cases} />
            {listProfileSteps(profile).some(step => step.isDone) && (
              <ListCard>
                <DeleteRow
                  title={t('publicPage.delete')}
                  message={t('publicPage.deleteMessage')}
                  successMessage={t('publicPage.deleted')}
                  onDelete={() => deleteProfile().unwrap()}
                />
              </ListCard>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </TabScreen>
  );
}
