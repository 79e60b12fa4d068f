import { useState } from 'react';
import { Card } from '../../../components/common';
import type { PatientReference } from '../../../components/Patient/PatientField';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { BookingRequest } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { AnswerButtons } from './AnswerButtons';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import { PatientFileChoice } from './PatientFileChoice';
import { Proposal } from './Proposal';
import { RequestSummary } from './RequestSummary';

function getDefaultPatient({
  patientId,
  patientName,
}: BookingRequest): PatientReference | null {
  return patientId === null ? null : { id: patientId, name: patientName };
}

export function RequestCard({ request }: { request: BookingRequest }) {
  const { timeZone } = useOrganisation();
  const canAnswer = request.allowedActions.includes('accept');
  const timeSheet = useDisclosure();
  const [chosenPatient, setChosenPatient] = useState(
    getDefaultPatient(request),
  );
  const patientId = request.isLinked
    ? request.patientId
    : (chosenPatient?.id ?? null);

  return (
    <Card>
      <RequestSummary request={request} />
      <Proposal
        request={request}
        timeZone={timeZone}
        onChangeTime={canAnswer ? timeSheet.open : undefined}
      />
      {canAnswer && !request.isLinked && (
        <PatientFileChoice
          request={request}
          patient={chosenPatient}
          onChange={setChosenPatient}
        />
      )}
      {canAnswer && (
        <AnswerButtons
          request={request}
          timeZone={timeZone}
          patientId={patientId}
        />
      )}
      {timeSheet.isOpen && (
        <ChangeTimeSheet
          request={request}
          patientId={patientId}
          onClose={timeSheet.close}
        />
      )}
    </Card>
  );
}
