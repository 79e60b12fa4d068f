import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import {
  useCreateDependantMutation,
  useUpdateDependantMutation,
  type Dependant,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { ChipField, FormSheet, TextField } from '../common';
import { BirthDateField } from '../Patient/BirthDateField';
import { listRelationOptions } from './relations';

interface DependantSheetProps {
  /** Omitted to add a dependant. */
  dependant?: Dependant;
  onSaved?(dependant: Dependant): void;
  onClose(): void;
}

export function DependantSheet({
  dependant,
  onSaved,
  onClose,
}: DependantSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createDependant] = useCreateDependantMutation();
  const [updateDependant] = useUpdateDependantMutation();

  const form = useApiForm({
    record: dependant,
    defaultValues: {
      name: dependant?.name ?? '',
      birthDate: dependant?.birthDate ?? '',
      relation: dependant?.relation ?? '',
    },
    async onSubmit(body, idempotency) {
      const request = dependant
        ? updateDependant({
            id: dependant.id,
            ...idempotency,
            body: form.getChanges(),
          })
        : createDependant({ ...idempotency, body });
      const savedDependant = await request.unwrap();
      showToast(
        dependant ? t('common.saved') : t('patientView.dependantAdded'),
      );
      onClose();
      onSaved?.(savedDependant);
    },
  });

  return (
    <FormSheet
      title={
        dependant
          ? t('patientView.editDependant')
          : t('patientView.addDependant')
      }
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('patients.name')}
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField control={form.control} name="birthDate" isRequired />
      <ChipField
        control={form.control}
        name="relation"
        label={t('patientView.relation')}
        options={listRelationOptions()}
        isRequired
      />
    </FormSheet>
  );
}
