import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ChipGroup, FieldFrame } from '../../../components/common';
import { DependantSheet } from '../../../components/Family/DependantSheet';
import { NEW_DEPENDANT, SELF } from '../../../components/Family/familyMembers';
import { useToast } from '../../../contexts/ToastContext';
import type { Dependant } from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import type { QueryResult } from '../../../services/api/queryStatus';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { shortenName } from '../../../utils/text';
import type { BookAgainValues } from './useBookAgainForm';

const MAX_PERSON_COUNT =
  inputLimits.createBookingRequest.companionDependantIds.maxItems + 1;

/** Selects the people of a request. A user with dependants must choose, so that a child's visit is not requested for the parent. */
export function FamilyMembersField({
  control,
  dependantsQuery: { currentData, error, refetch },
}: {
  control: Control<BookAgainValues>;
  dependantsQuery: QueryResult<{ items: Dependant[] }>;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const dependantSheet = useDisclosure();
  const dependants = currentData?.items ?? [];
  const names = dependants.map(dependant => dependant.name);
  const options = [
    { value: SELF, label: t('patientView.me') },
    ...dependants.map(({ id, name }) => ({
      value: id,
      label: shortenName(name, names),
    })),
  ];

  // A selected dependant can be removed on another tab while the form stays mounted.
  function isOption(value: string): boolean {
    return options.some(option => option.value === value);
  }

  function validateMembers(values: string[]): string | undefined {
    const isChosen = values.length > 0 || dependants.length === 0;
    return isChosen && values.every(isOption)
      ? undefined
      : t('patientView.choosePeople');
  }

  const { field, fieldState } = useController({
    control,
    name: 'familyMembers',
    rules: { validate: validateMembers },
  });
  const members = field.value.filter(isOption);

  function toggleMember(value: string) {
    if (members.includes(value)) {
      field.onChange(members.filter(member => member !== value));
    } else if (members.length === MAX_PERSON_COUNT) {
      showToast(
        t('common.errors.limit_reached', { limit: MAX_PERSON_COUNT }),
        'warning',
      );
    } else {
      field.onChange(value === SELF ? [SELF, ...members] : [...members, value]);
    }
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={t('patientView.whoIsItFor')}
      hint={dependants.length > 0 ? t('patientView.peopleHint') : undefined}
      errorMessage={fieldState.error?.message}
    >
      <ChipGroup
        options={[
          ...options,
          { value: NEW_DEPENDANT, label: t('patientView.someoneElse') },
        ]}
        value={undefined}
        checkedValues={
          dependants.length === 0 && field.value.length === 0 ? [SELF] : members
        }
        onChange={value =>
          value === NEW_DEPENDANT ? dependantSheet.open() : toggleMember(value)
        }
      />
      {error !== undefined && !currentData && (
        <Banner
          tone="warning"
          message={t('patientView.familyNotLoaded')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {dependantSheet.isOpen && (
        <DependantSheet
          onSaved={dependant => toggleMember(dependant.id)}
          onClose={dependantSheet.close}
        />
      )}
    </FieldFrame>
  );
}
