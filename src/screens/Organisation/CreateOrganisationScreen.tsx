import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CheckboxField,
  FormScreen,
  SelectField,
} from '../../components/common';
import { ORGANISATION_TYPES } from '../../components/Organisation/organisationTypes';
import { useDevice } from '../../contexts/DeviceContext';
import { useAccount } from '../../contexts/SessionContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useCreateOrganisationMutation,
  useLazyGetAccountQuery,
} from '../../services/api/generated';
import type { Coordinates } from '../../services/device/location';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { getDefaultCurrency } from '../../utils/regions';
import { getDefaultTimeZone } from '../../utils/timeZones';
import { IdentityFields } from './components/IdentityFields';
import { RegionCards } from './components/RegionCards';

export function CreateOrganisationScreen({
  route,
}: RootScreenProps<'CreateOrganisation'>) {
  const { t } = useTranslation();
  const { region } = useDevice();
  const account = useAccount();
  const openWorkspace = useOpenWorkspace();
  const [createOrganisation] = useCreateOrganisationMutation();
  const [fetchAccount] = useLazyGetAccountQuery();

  const form = useApiForm({
    defaultValues: {
      type: route.params.type,
      name: '',
      phone: '',
      treatsPatients: true,
      country: account.country,
      city: '',
      address: '',
      pin: null as Coordinates | null,
      timeZone: getDefaultTimeZone(account.country, region.timeZone),
      currency: getDefaultCurrency(account.country),
    },
    async onSubmit({ pin, ...fields }, idempotency) {
      const organisation = await createOrganisation({
        ...idempotency,
        body: { ...fields, ...pin },
      }).unwrap();
      await fetchAccount().unwrap();
      openWorkspace(organisation.id);
    },
  });
  const { control } = form;
  const [type, country] = form.watch(['type', 'country']);

  return (
    <FormScreen
      title={t('organisations.create')}
      form={form}
      submitLabel={t('common.create')}
    >
      <FormProvider {...form}>
        <Card>
          <SelectField
            control={control}
            name="type"
            label={t('organisations.type')}
            options={ORGANISATION_TYPES.map(value => ({
              value,
              label: t(`organisations.types.${value}`),
            }))}
            isRequired
          />
          <IdentityFields country={country} />
          {type === 'clinic' && (
            <CheckboxField
              control={control}
              name="treatsPatients"
              label={t('organisations.treatsPatients')}
              hint={t('organisations.treatsPatientsHint')}
            />
          )}
        </Card>
        <RegionCards isCurrencyFixed={false} />
      </FormProvider>
    </FormScreen>
  );
}
