import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  QueryView,
  ScrollContent,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import {
  useDeleteDentistProfileMutation,
  useGetDentistProfileQuery,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { ProfileCaseList } from './components/ProfileCaseList';
import { ProfileSummary } from './components/ProfileSummary';
import { listProfileSteps } from './components/profileSteps';
import { PublishCard } from './components/PublishCard';

export function PublicPageScreen() {
  const { t } = useTranslation();
  const runAction = useAction();
  const profileQuery = useGetDentistProfileQuery();
  const [deleteProfile] = useDeleteDentistProfileMutation();

  function handleDelete() {
    return runAction({
      confirmation: {
        title: t('publicPage.delete'),
        message: t('publicPage.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run: () => deleteProfile().unwrap(),
      successMessage: t('publicPage.deleted'),
    });
  }

  return (
    <TabScreen title={t('navigation.tabs.PublicPage')}>
      <QueryView query={profileQuery}>
        {profile => (
          <ScrollContent onRefresh={profileQuery.refetch}>
            <ProfileSummary profile={profile} />
            <PublishCard profile={profile} />
            <ProfileCaseList cases={profile.cases} />
            {listProfileSteps(profile).some(step => step.isDone) && (
              <ListCard>
                <ListRow
                  icon="trash-outline"
                  title={t('publicPage.delete')}
                  isDestructive
                  onPress={handleDelete}
                />
              </ListCard>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </TabScreen>
  );
}
