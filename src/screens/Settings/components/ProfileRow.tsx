import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  ListRow,
  SelectField,
  TextField,
} from '../../../components/common';
import { useAccount } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import { useUpdateAccountMutation } from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { getCountryName, listCountryOptions } from '../../../utils/regions';
import { joinDetails } from '../../../utils/text';

function ProfileSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const account = useAccount();
  const [countryOptions] = useState(listCountryOptions);
  const [updateAccount] = useUpdateAccountMutation();
  const form = useApiForm({
    record: account,
    defaultValues: {
      displayName: account.displayName,
      country: account.country,
    },
    async onSubmit(_values, idempotency) {
      await updateAccount({ ...idempotency, body: form.getChanges() }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('settings.profile')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('signIn.yourName')}
        hint={t('signIn.nameHint')}
        isRequired
        autoComplete="name"
        autoCapitalize="words"
      />
      <SelectField
        control={form.control}
        name="country"
        label={t('common.country')}
        hint={t('settings.countryHint')}
        options={countryOptions}
        isRequired
      />
    </FormSheet>
  );
}

export function ProfileRow() {
  const { t } = useTranslation();
  const { displayName, country } = useAccount();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('settings.profile')}
        subtitle={joinDetails(displayName, getCountryName(country))}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && <ProfileSheet onClose={sheet.close} />}
    </>
  );
}
