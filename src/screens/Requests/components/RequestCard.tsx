import { useState } from 'react';
import { Card } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  BookingRequest,
  BookingRequestPerson,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { AnswerButtons } from './AnswerButtons';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import {
  findUndecidedPerson,
  listRequestPeople,
  type FileChoices,
  type PatientFile,
} from './fileChoices';
import { FileChoiceSheet } from './FileChoiceSheet';
import { PersonDetails } from './PersonDetails';
import { Proposal } from './Proposal';
import { RequestSummary } from './RequestSummary';
import { useRequestAcceptance } from './useRequestAcceptance';

interface FileQuestion {
  person: BookingRequestPerson;
  /** The step that waits until every person has a file. */
  onDecided?(choices: FileChoices): unknown;
}

export function RequestCard({ request }: { request: BookingRequest }) {
  const { timeZone } = useOrganisation();
  const { acceptProposal } = useRequestAcceptance(request, timeZone);
  const timeSheet = useDisclosure();
  const [choices, setChoices] = useState<FileChoices>({});
  const [question, setQuestion] = useState<FileQuestion>();
  const canAnswer = request.allowedActions.includes('accept');

  function askForFiles(
    currentChoices: FileChoices,
    onDecided: FileQuestion['onDecided'],
  ) {
    const person = findUndecidedPerson(request, currentChoices);
    return person
      ? setQuestion({ person, onDecided })
      : onDecided?.(currentChoices);
  }

  function answerQuestion(
    { person, onDecided }: FileQuestion,
    file: PatientFile | null,
  ) {
    const nextChoices = { ...choices, [person.id]: file };
    setChoices(nextChoices);
    setQuestion(undefined);
    return onDecided && askForFiles(nextChoices, onDecided);
  }

  return (
    <Card>
      <RequestSummary request={request} />
      <Proposal
        request={request}
        timeZone={timeZone}
        onChangeTime={
          canAnswer ? () => askForFiles(choices, timeSheet.open) : undefined
        }
      />
      {listRequestPeople(request).map(person => (
        <PersonDetails
          key={person.id}
          request={request}
          person={person}
          choices={choices}
          timeZone={timeZone}
          onChooseFile={canAnswer ? () => setQuestion({ person }) : undefined}
        />
      ))}
      {canAnswer && (
        <AnswerButtons
          request={request}
          onAccept={() => askForFiles(choices, acceptProposal)}
        />
      )}
      {question && (
        <FileChoiceSheet
          key={question.person.id}
          request={request}
          person={question.person}
          onSelect={file => answerQuestion(question, file)}
          onClose={() => setQuestion(undefined)}
        />
      )}
      {timeSheet.isOpen && (
        <ChangeTimeSheet
          request={request}
          choices={choices}
          onClose={timeSheet.close}
        />
      )}
    </Card>
  );
}
