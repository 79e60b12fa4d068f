import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useListDependantsQuery,
  type Dependant,
} from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import {
  Banner,
  ChipGroup,
  FieldFrame,
  useField,
  type FieldProps,
} from '../common';
import { DependantSheet } from './DependantSheet';

/** The value of a FamilyMemberField for the user. */
export const SELF = 'self';
const NEW_DEPENDANT = 'new';

export function getDependantId(fieldValue: string): string | undefined {
  return fieldValue === SELF ? undefined : fieldValue;
}

interface FamilyMemberFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  /** `dependant` is undefined for the user. */
  onSelect?(dependant: Dependant | undefined): void;
}

/** A required field whose form value is SELF or the id of a dependant. */
export function FamilyMemberField<Values extends FieldValues>({
  onSelect,
  ...props
}: FamilyMemberFieldProps<Values>) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useListDependantsQuery();
  const dependants = data?.items ?? [];
  const dependantSheet = useDisclosure();
  const options = [
    { value: SELF, label: t('patientView.me') },
    ...dependants.map(({ id, name }) => ({ value: id, label: name })),
  ];
  // The selected dependant can be removed on another tab while the form stays mounted.
  const field = useField(
    { ...props, label: t('patientView.whoIsItFor'), isRequired: true },
    value =>
      options.some(option => option.value === value)
        ? undefined
        : t('common.fieldErrors.required'),
  );

  function selectDependant(dependant: Dependant | undefined) {
    field.setValue(dependant?.id ?? SELF);
    onSelect?.(dependant);
  }

  function selectValue(value: string) {
    if (value === NEW_DEPENDANT) {
      dependantSheet.open();
    } else {
      selectDependant(dependants.find(({ id }) => id === value));
    }
  }

  return (
    <FieldFrame fieldRef={field.ref} {...field.frameProps}>
      <ChipGroup
        options={[
          ...options,
          { value: NEW_DEPENDANT, label: t('patientView.someoneElse') },
        ]}
        value={field.value}
        onChange={selectValue}
      />
      {isError && !data && (
        <Banner
          tone="warning"
          message={t('patientView.familyNotLoaded')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {dependantSheet.isOpen && (
        <DependantSheet
          onSaved={selectDependant}
          onClose={dependantSheet.close}
        />
      )}
    </FieldFrame>
  );
}
