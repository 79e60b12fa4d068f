import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldProps } from '../../../components/common';
import { inputLimits } from '../../../services/api/generatedConstraints';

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
      maxLength={inputLimits.createPriceComparison.description.maxLength}
      isRequired
    />
  );
}
