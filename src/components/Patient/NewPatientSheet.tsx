import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useCreatePatientMutation,
  useLazyListPatientDuplicatesQuery,
  type Patient,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { normalizePhoneNumber } from '../../utils/phone';
import { resolveCountry } from '../../utils/regions';
import { Banner, Button, FormSheet } from '../common';
import {
  getPatientBody,
  getPatientFormValues,
  PatientFormFields,
  type PatientFormValues,
} from './PatientFormFields';
import { PatientRow } from './PatientRow';
import { PersonalDetailFields } from './PersonalDetailFields';
import { useProposedFileNumber } from './useProposedFileNumber';

interface NewPatientSheetProps {
  /** The search text, which fills the phone field or else the name. */
  query: string;
  /** Receives the new patient, or the existing one that the user picked instead. */
  onSaved(patient: Patient): void;
  onClose(): void;
}

/** Returns the values on which the duplicate check depends. */
function getIdentity({ name, phone, birthDate }: PatientFormValues): string {
  return JSON.stringify([name, phone, birthDate]);
}

export function NewPatientSheet({
  query,
  onSaved,
  onClose,
}: NewPatientSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, country } = useOrganisation();
  const [listDuplicates] = useLazyListPatientDuplicatesQuery();
  const [createPatient] = useCreatePatientMutation();
  const [duplicateCheck, setDuplicateCheck] = useState<{
    identity: string;
    duplicates: Patient[];
  }>();
  const [isSent, setIsSent] = useState(false);
  const details = useDisclosure();

  const queryPhone = normalizePhoneNumber(query, resolveCountry(country));
  const form = useApiForm({
    defaultValues: getPatientFormValues(
      queryPhone ? { phone: queryPhone } : { name: query },
    ),
    async onSubmit(values, idempotency) {
      const { name, phone, birthDate } = values;
      const identity = getIdentity(values);
      // Each identity is checked once, so that a second Save creates the patient anyway.
      if (duplicateCheck?.identity !== identity) {
        const { items } = await listDuplicates({
          organisationId,
          name,
          phone,
          birthDate: birthDate || undefined,
        }).unwrap();
        setDuplicateCheck({ identity, duplicates: items });
        if (items.length > 0) {
          return;
        }
      }
      setIsSent(true);
      const patient = await createPatient({
        organisationId,
        ...idempotency,
        body: getPatientBody(values),
      }).unwrap();
      showToast(t('patients.added'));
      onSaved(patient);
    },
  });

  useProposedFileNumber(form, isSent);

  const duplicates =
    duplicateCheck?.identity === getIdentity(form.watch())
      ? duplicateCheck.duplicates
      : [];
  return (
    <FormSheet
      title={t('patients.new')}
      form={form}
      submitLabel={
        duplicates.length > 0 ? t('patients.addAnyway') : t('patients.add')
      }
      onClose={onClose}
    >
      {duplicates.length > 0 && (
        <Banner tone="warning" message={t('patients.likelyDuplicate')} />
      )}
      {duplicates.map(patient => (
        <PatientRow
          key={patient.id}
          patient={patient}
          onPress={() => onSaved(patient)}
        />
      ))}
      <PatientFormFields control={form.control} />
      {details.isOpen ? (
        <PersonalDetailFields control={form.control} />
      ) : (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('patients.moreDetails')}
          onPress={details.open}
        />
      )}
    </FormSheet>
  );
}
