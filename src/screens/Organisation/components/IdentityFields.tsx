import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhoneField, TextField } from '../../../components/common';

/** Edits `name` and `phone` of the enclosing FormProvider. */
export function IdentityFields({ country }: { country: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ name: string; phone: string }>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        isRequired
        autoCapitalize="words"
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('organisations.phone')}
        defaultCountry={country}
        acceptsHotline
      />
    </>
  );
}
