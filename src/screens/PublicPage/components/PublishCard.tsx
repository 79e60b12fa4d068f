import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  SwitchRow,
} from '../../../components/common';
import { useTreatsPatients } from '../../../components/PublicPage/useTreatsPatients';
import {
  useSaveDentistProfileMutation,
  type DentistProfile,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useLinks } from '../../../shared/hooks/useLinks';
import { isolateLtr } from '../../../utils/text';

export function PublishCard({ profile }: { profile: DentistProfile }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const treatsPatients = useTreatsPatients();
  const { shareText } = useLinks();
  const [saveProfile, { isLoading }] = useSaveDentistProfileMutation();
  const { slug, bio, skills, photoFileId, url, version } = profile;

  function setPublished(published: boolean) {
    const body = { slug, bio, skills, photoFileId, published, version };
    return runAction({
      run: () => saveProfile({ body }).unwrap(),
      successMessage: published
        ? t('publicPage.nowPublished')
        : t('publicPage.nowHidden'),
    });
  }

  return (
    <ListCard>
      <SwitchRow
        icon="globe-outline"
        title={t('publicPage.publish')}
        subtitle={
          treatsPatients
            ? t('publicPage.publishHint')
            : t('publicPage.needsClinic')
        }
        value={profile.published}
        isDisabled={isLoading || !treatsPatients}
        onChange={setPublished}
      />
      <ListRow
        icon="link-outline"
        title={
          profile.published
            ? t('publicPage.address')
            : t('publicPage.futureAddress')
        }
        subtitle={isolateLtr(url)}
        trailing={
          profile.published && (
            <Button
              variant="text"
              icon="share-social-outline"
              label={t('common.share')}
              onPress={() => shareText(url)}
            />
          )
        }
      />
    </ListCard>
  );
}
