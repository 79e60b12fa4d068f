import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  InlineQueryView,
} from '../../../components/common';
import type { PatientReference } from '../../../components/Patient/PatientField';
import { PatientRow } from '../../../components/Patient/PatientRow';
import { PatientSearch } from '../../../components/Patient/PatientSearch';
import {
  useListPatientDuplicatesQuery,
  type BookingRequest,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { getNewFileMessage } from './newFileMessage';

interface PatientFileChoiceProps {
  request: BookingRequest;
  /** Null stands for a new record. */
  patient: PatientReference | null;
  onChange(patient: PatientReference | null): void;
}

function Namesakes({
  request,
  onChange,
}: Omit<PatientFileChoiceProps, 'patient'>) {
  const { t } = useTranslation();
  const namesakesQuery = useListPatientDuplicatesQuery({
    organisationId: request.clinicId,
    name: request.dependantName ?? request.requesterName,
  });
  return (
    <InlineQueryView
      query={namesakesQuery}
      errorMessage={t('requests.namesakesUnavailable')}
    >
      {({ items }) =>
        items.map(patient => (
          <PatientRow
            key={patient.id}
            patient={patient}
            onPress={() => onChange(patient)}
          />
        ))
      }
    </InlineQueryView>
  );
}

/** For a request without a link: says which record Accept will use, and lets the clinic pick another. */
export function PatientFileChoice({
  request,
  patient,
  onChange,
}: PatientFileChoiceProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectPatient(selectedPatient: PatientReference | null) {
    sheet.close();
    onChange(selectedPatient);
  }

  return (
    <>
      <Banner
        tone={request.hasNamesake && !patient ? 'warning' : 'neutral'}
        message={
          patient
            ? t('requests.willUseFile', { name: patient.name })
            : getNewFileMessage(request)
        }
        action={{ label: t('requests.chooseFile'), onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <BottomSheet
          title={t('requests.file')}
          footer={
            patient && (
              <Button
                variant="outline"
                label={t('requests.newFile')}
                onPress={() => selectPatient(null)}
              />
            )
          }
          onClose={sheet.close}
        >
          <AppText color="textSecondary">
            {t('requests.chooseFileHint', { name: request.requesterName })}
          </AppText>
          <Namesakes request={request} onChange={selectPatient} />
          <PatientSearch onSelect={selectPatient} />
        </BottomSheet>
      )}
    </>
  );
}
