import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreatePatientLinkCodeMutation,
  type Patient,
  type PatientLinkCode,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { Button } from '../common';
import { BirthDateSheet } from './BirthDateSheet';
import { LinkCodeSheet } from './LinkCodeSheet';

/** Creates a link code, after asking for the birth date if the record lacks it. */
export function InviteButton({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [createLinkCode] = useCreatePatientLinkCodeMutation();
  const [linkCode, setLinkCode] = useState<PatientLinkCode>();
  const birthDateSheet = useDisclosure();

  async function showNewCode() {
    setLinkCode(
      await createLinkCode({
        organisationId: patient.clinicId,
        id: patient.id,
      }).unwrap(),
    );
  }

  return (
    <>
      <Button
        icon="person-add-outline"
        label={t('patientLinks.invite')}
        onPress={
          patient.birthDate === null
            ? birthDateSheet.open
            : () => runAction({ run: showNewCode })
        }
      />
      {birthDateSheet.isOpen && (
        <BirthDateSheet
          patient={patient}
          onSaved={showNewCode}
          onClose={birthDateSheet.close}
        />
      )}
      {linkCode && (
        <LinkCodeSheet
          patient={patient}
          linkCode={linkCode}
          onClose={() => setLinkCode(undefined)}
        />
      )}
    </>
  );
}
