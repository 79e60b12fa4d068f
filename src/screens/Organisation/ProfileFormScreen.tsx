import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  IntegerField,
  LoadingScreen,
  TextField,
} from '../../components/common';
import {
  useConfirmation,
  type Confirmation,
} from '../../contexts/DialogContext';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useGetOrganisationQuery,
  useUpdateOrganisationMutation,
  type OrganisationProfile,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { formatInstantTime, getInstant, getToday } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { IdentityFields } from './components/IdentityFields';
import { RegionCards } from './components/RegionCards';

function getFormValues({ lat, lng, ...profile }: OrganisationProfile) {
  return {
    name: profile.name,
    phone: profile.phone ?? '',
    description: profile.description,
    chairCount: String(profile.chairCount ?? ''),
    country: profile.country,
    city: profile.city,
    address: profile.address,
    pin: lat === null || lng === null ? null : { lat, lng },
    timeZone: profile.timeZone,
    currency: profile.currency,
  };
}

function getBody({
  pin,
  chairCount,
  ...fields
}: ReturnType<typeof getFormValues>) {
  return {
    ...fields,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    chairCount: chairCount ? Number(chairCount) : null,
  };
}

function describeTimeZoneChange(
  previousTimeZone: string,
  timeZone: string,
): Confirmation {
  const exampleStart = getInstant(
    getToday(previousTimeZone),
    '10:00',
    previousTimeZone,
  );
  return {
    title: i18n.t('profile.timeZoneChange.title'),
    message: i18n.t('profile.timeZoneChange.message', {
      previousTime: formatInstantTime(exampleStart, previousTimeZone),
      time: formatInstantTime(exampleStart, timeZone),
    }),
    confirmLabel: i18n.t('profile.timeZoneChange.confirm'),
  };
}

function ProfileForm({ profile }: { profile: OrganisationProfile }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isClinic = profile.type === 'clinic';

  const form = useApiForm({
    record: profile,
    defaultValues: getFormValues(profile),
    async onSubmit({ timeZone }, idempotency) {
      const previousTimeZone = form.loadedValues.timeZone;
      if (
        isClinic &&
        timeZone !== previousTimeZone &&
        !(await requestConfirmation(
          describeTimeZoneChange(previousTimeZone, timeZone),
        ))
      ) {
        return;
      }
      await updateOrganisation({
        organisationId: profile.id,
        ...idempotency,
        body: form.getChanges(getBody),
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
          {isClinic && (
            <IntegerField
              control={control}
              name="chairCount"
              label={t('profile.chairCount')}
              hint={t('profile.chairCountHint')}
              min={inputLimits.updateOrganisation.chairCount.minimum}
              max={inputLimits.updateOrganisation.chairCount.maximum}
            />
          )}
        </Card>
        <RegionCards isCurrencyFixed={profile.isCurrencyFixed} />
      </FormProvider>
    </FormScreen>
  );
}

export function ProfileFormScreen() {
  const { t } = useTranslation();
  const profileQuery = useGetOrganisationQuery({
    organisationId: useOrganisation().id,
  });
  return profileQuery.currentData ? (
    <ProfileForm profile={profileQuery.currentData} />
  ) : (
    <LoadingScreen title={t('profile.edit')} query={profileQuery} />
  );
}
