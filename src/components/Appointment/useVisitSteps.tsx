import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useMembership } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useUpdateAppointmentMutation,
  type Appointment,
  type UpdateAppointmentApiArg,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { joinDetails } from '../../utils/text';
import { WalkInDentistSheet } from './WalkInDentistSheet';

type Changes = UpdateAppointmentApiArg['body'];

export type VisitStep = 'markArrived' | 'seat' | 'markAttended';

type SteppedVisit = Appointment & { version: number };

interface DentistQuestion {
  patientName: string;
  onAnswer(dentistUserId: string): Promise<void>;
}

const STEP_CHANGES: Record<VisitStep, Changes> = {
  markArrived: { arrived: true },
  seat: { seated: true },
  markAttended: { status: 'attended' },
};

function isForAnyDentist({ isWalkIn, dentistUserId }: Appointment): boolean {
  return isWalkIn && dentistUserId === null;
}

function getUndoChanges(visit: Appointment): Changes {
  return {
    status: visit.status,
    arrived: visit.arrivedAt !== null,
    seated: visit.seatedAt !== null,
    ...(isForAnyDentist(visit) && { dentistUserId: null }),
  };
}

/** Advances a visit to its next step, and offers Undo. The caller renders `dentistSheet`, which asks who takes a walk-in. */
export function useVisitSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const showToast = useToast();
  const { id: userId } = useAccount();
  const isDentist = useMembership()?.role === 'dentist';
  const [updateAppointment] = useUpdateAppointmentMutation();
  const [question, setQuestion] = useState<DentistQuestion>();

  function saveChanges({ clinicId, id }: Appointment, body: Changes) {
    return updateAppointment({ organisationId: clinicId, id, body }).unwrap();
  }

  /** `version` is that of the saved step, so that a colleague's later change is not undone. */
  function undoStep(visit: Appointment, version: number) {
    return runAction({
      run: () => saveChanges(visit, { ...getUndoChanges(visit), version }),
    });
  }

  function saveStep(
    visit: SteppedVisit,
    step: VisitStep,
    dentistUserId?: string,
  ) {
    return runAction({
      async run() {
        const { version } = await saveChanges(visit, {
          ...STEP_CHANGES[step],
          dentistUserId,
          version: visit.version,
        });
        showToast(
          joinDetails(t(`schedule.stepResults.${step}`), visit.patientName),
          'success',
          {
            label: t('schedule.undo'),
            onPress: () => undoStep(visit, version),
          },
        );
      },
    });
  }

  /** A dentist takes the walk-in themselves, and any other member is asked. */
  function chooseDentist(
    { patientName }: Appointment,
    onAnswer: DentistQuestion['onAnswer'],
  ): Promise<void> | void {
    return isDentist
      ? onAnswer(userId)
      : setQuestion({ patientName, onAnswer });
  }

  function takeStep(
    visit: SteppedVisit,
    step: VisitStep,
  ): Promise<void> | void {
    return isForAnyDentist(visit)
      ? chooseDentist(visit, dentistUserId =>
          saveStep(visit, step, dentistUserId),
        )
      : saveStep(visit, step);
  }

  /** Finishes a walk-in for any dentist first, so that its invoice names a dentist. */
  function openCheckout(visit: SteppedVisit): Promise<void> | void {
    const { id, status, version } = visit;
    const navigateToCheckout = () =>
      navigation.navigate('Checkout', { appointmentId: id });
    if (status !== 'confirmed' || !isForAnyDentist(visit)) {
      return navigateToCheckout();
    }
    return chooseDentist(visit, dentistUserId =>
      runAction({
        run: () =>
          saveChanges(visit, {
            status: 'attended',
            dentistUserId,
            version,
          }).then(navigateToCheckout),
      }),
    );
  }

  const dentistSheet = question && (
    <WalkInDentistSheet
      patientName={question.patientName}
      onSelect={dentistUserId => {
        setQuestion(undefined);
        return question.onAnswer(dentistUserId);
      }}
      onClose={() => setQuestion(undefined)}
    />
  );
  return { takeStep, openCheckout, dentistSheet };
}
