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

/** A row of Today has no `version`. */
type SteppedVisit = Appointment & { version?: number };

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
  const runAction = useAction();
  const showToast = useToast();
  const { id: userId } = useAccount();
  const isDentist = useMembership()?.role === 'dentist';
  const [updateAppointment] = useUpdateAppointmentMutation();
  const [pendingStep, setPendingStep] = useState<{
    visit: SteppedVisit;
    step: VisitStep;
  }>();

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
    setPendingStep(undefined);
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

  function takeStep(
    visit: SteppedVisit,
    step: VisitStep,
  ): Promise<void> | void {
    if (!isForAnyDentist(visit)) {
      return saveStep(visit, step);
    }
    return isDentist
      ? saveStep(visit, step, userId)
      : setPendingStep({ visit, step });
  }

  const dentistSheet = pendingStep && (
    <WalkInDentistSheet
      patientName={pendingStep.visit.patientName}
      onSelect={dentistUserId =>
        saveStep(pendingStep.visit, pendingStep.step, dentistUserId)
      }
      onClose={() => setPendingStep(undefined)}
    />
  );
  return { takeStep, dentistSheet };
}
