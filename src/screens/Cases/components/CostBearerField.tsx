import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipField,
  type FieldProps,
  type Option,
} from '../../../components/common';
import type {
  LabCase,
  RemakeCostBearer,
} from '../../../services/api/generated';

interface CostBearerFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  /** Gives the names of the two parties. */
  labCase: LabCase;
}

export function CostBearerField<Values extends FieldValues>({
  labCase,
  ...props
}: CostBearerFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <ChipField
      {...props}
      label={t('cases.costBearer')}
      options={
        [
          { value: 'provider', label: labCase.providerName },
          { value: 'clinic', label: labCase.clinicName },
        ] satisfies Option<RemakeCostBearer>[]
      }
      isRequired
    />
  );
}
