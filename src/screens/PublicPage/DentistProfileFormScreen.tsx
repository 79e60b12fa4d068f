import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  LoadingScreen,
  TextField,
} from '../../components/common';
import { PhotoField } from '../../components/File/PhotoField';
import { useToast } from '../../contexts/ToastContext';
import {
  useGetDentistProfileQuery,
  useSaveDentistProfileMutation,
  type DentistProfile,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { getOwnPhoto } from './components/ownPhoto';
import { appendSkill, type ProfileFormValues } from './components/profileForm';
import { SkillsField } from './components/SkillsField';

function DentistProfileForm({ profile }: { profile: DentistProfile }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [saveProfile] = useSaveDentistProfileMutation();
  const navigation = useNavigation();

  const form = useApiForm<ProfileFormValues>({
    record: profile,
    defaultValues: {
      photo: profile.photoFileId ? getOwnPhoto(profile.photoFileId) : null,
      bio: profile.bio,
      skills: profile.skills,
      newSkill: '',
      slug: profile.slug,
    },
    fieldNames: { photoFileId: 'photo' },
    async onSubmit({ photo, bio, skills, newSkill, slug }, idempotency) {
      const body = {
        slug,
        bio,
        skills: appendSkill(skills, newSkill),
        photoFileId: photo?.id ?? null,
        published: profile.published,
        version: form.loadedVersion,
      };
      await saveProfile({ ...idempotency, body }).unwrap();
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t('publicPage.edit')} form={form}>
      <Card>
        <PhotoField
          control={control}
          name="photo"
          label={t('publicPage.photo')}
          owner="user"
        />
        <TextField
          control={control}
          name="bio"
          label={t('publicPage.bio')}
          hint={t('publicPage.bioHint')}
          maxLength={inputLimits.saveDentistProfile.bio.maxLength}
          multiline
        />
        <SkillsField control={control} />
        <TextField
          control={control}
          name="slug"
          label={t('publicPage.slug')}
          hint={
            profile.published
              ? t('publicPage.publishedSlugHint')
              : t('publicPage.slugHint')
          }
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={inputLimits.saveDentistProfile.slug.maxLength}
          isLtr
          isRequired
        />
      </Card>
    </FormScreen>
  );
}

export function DentistProfileFormScreen() {
  const { t } = useTranslation();
  const profileQuery = useGetDentistProfileQuery();
  return profileQuery.currentData ? (
    <DentistProfileForm profile={profileQuery.currentData} />
  ) : (
    <LoadingScreen title={t('publicPage.edit')} query={profileQuery} />
  );
}
