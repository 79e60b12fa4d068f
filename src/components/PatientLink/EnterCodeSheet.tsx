import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCreatePatientLinkMutation } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { FormSheet, TextField } from '../common';
import { FamilyMemberField, getDependantId } from '../Family/FamilyMemberField';
import { BirthDateField } from '../Patient/BirthDateField';

export function EnterCodeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createPatientLink] = useCreatePatientLinkMutation();

  const form = useApiForm({
    defaultValues: { code: '', familyMember: '', birthDate: '' },
    async onSubmit({ code, familyMember, birthDate }, idempotency) {
      const { clinic } = await createPatientLink({
        ...idempotency,
        body: { code, birthDate, dependantId: getDependantId(familyMember) },
      }).unwrap();
      showToast(t('patientLinks.linked', { clinicName: clinic.name }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('patientLinks.enterCode')}
      form={form}
      submitLabel={t('patientLinks.link')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('patientLinks.code')}
        isRequired
        isLtr
        maxLength={inputLimits.createPatientLink.code.maxLength}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FamilyMemberField
        control={form.control}
        name="familyMember"
        onSelect={dependant =>
          dependant &&
          form.setValue('birthDate', dependant.birthDate, {
            shouldValidate: true,
          })
        }
      />
      <BirthDateField
        control={form.control}
        name="birthDate"
        label={t('patientLinks.patientBirthDate')}
        isRequired
      />
    </FormSheet>
  );
}
