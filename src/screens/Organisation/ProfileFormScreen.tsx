import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, TextField } from '../../components/common';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import { useUpdateOrganisationMutation } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { IdentityFields } from './components/IdentityFields';
import { RegionCards } from './components/RegionCards';

export function ProfileFormScreen({
  navigation,
  route,
}: RootScreenProps<'OrganisationProfileForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const { profile } = route.params;
  const { lat, lng } = profile;

  const form = useApiForm({
    defaultValues: {
      name: profile.name,
      phone: profile.phone ?? '',
      description: profile.description,
      country: profile.country,
      city: profile.city,
      address: profile.address,
      pin: lat === null || lng === null ? null : { lat, lng },
      timeZone: profile.timeZone,
      currency: profile.currency,
    },
    async onSubmit({ pin, ...fields }) {
      await updateOrganisation({
        organisationId: profile.id,
        body: { ...fields, lat: pin?.lat ?? null, lng: pin?.lng ?? null },
      }).unwrap();
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t('profile.edit')} form={form}>
      <FormProvider {...form}>
        <Card>
          <IdentityFields country={profile.country} />
          <TextField
            control={control}
            name="description"
            label={t('profile.description')}
            hint={t('profile.descriptionHint')}
            multiline
            maxLength={inputLimits.updateOrganisation.description.maxLength}
          />
        </Card>
        <RegionCards isCurrencyFixed={profile.isCurrencyFixed} />
      </FormProvider>
    </FormScreen>
  );
}
