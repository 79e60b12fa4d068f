import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Partner, PartnerType } from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import {
  FieldFrame,
  PickerBox,
  type ButtonProps,
  type FieldProps,
} from '../common';
import { ORGANISATION_ICONS } from '../Organisation/organisationTypes';
import { formatPartnerName } from './partnerNames';
import { PartnerSheet } from './PartnerSheet';

export type PartnerReference = Pick<Partner, 'id' | 'name'>;

/** The value of a PartnerField before a partner is chosen. */
export const NO_PARTNER: PartnerReference = { id: '', name: '' };

interface PartnerFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  type: PartnerType;
  /** Offered when no partner is listed or matches the search. */
  emptyAction?: ButtonProps;
}

/** A required field whose form value is a `PartnerReference`. */
export function PartnerField<Values extends FieldValues>({
  control,
  name,
  type,
  emptyAction,
}: PartnerFieldProps<Values>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: ({ id }: PartnerReference) =>
        id !== '' || t('common.fieldErrors.required'),
    },
  });
  const partner: PartnerReference = field.value;
  const label = t(`organisations.types.${type}`);
  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={label}
        icon={ORGANISATION_ICONS[type]}
        text={formatPartnerName(partner.name)}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PartnerSheet
          type={type}
          emptyAction={emptyAction}
          onSelect={selected =>
            field.onChange({ id: selected.id, name: selected.name })
          }
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
