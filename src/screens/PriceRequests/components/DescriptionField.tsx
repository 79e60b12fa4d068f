import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldProps } from '../../../components/common';

export function DescriptionField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('priceRequests.description')}
      hint={t('priceRequests.descriptionHint')}
      multiline
      maxLength={2000}
      isRequired
    />
  );
}
