import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { proposeRebooking } from '../../../components/Appointment/appointmentForm';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import { useAppointmentUpdate } from '../../../components/Appointment/useAppointmentUpdate';
import {
  useVisitSteps,
  type VisitStep,
} from '../../../components/Appointment/useVisitSteps';
import type { IconName } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useDeleteAppointmentMutation,
  type AppointmentAction,
  type AppointmentDetail,
  type AppointmentOverview,
  type AppointmentStatus,
} from '../../../services/api/generated';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { CancelSheet } from './CancelSheet';

export interface OfferedAction {
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  onPress(): unknown;
}

/** Returns the visit's next step, if the viewer can take it. */
function findMainAction({
  allowedActions,
  status,
  checkedOutAt,
}: AppointmentDetail): AppointmentAction | undefined {
  const candidatesByStatus: Record<AppointmentStatus, AppointmentAction[]> = {
    confirmed: ['markArrived', 'seat', 'markAttended', 'edit'],
    attended: checkedOutAt ? [] : ['checkOut'],
    no_show: ['rebook'],
    cancelled: ['rebook'],
  };
  return candidatesByStatus[status].find(action =>
    allowedActions.includes(action),
  );
}

/** Divides the allowed actions among the main button, the status card and the menu. The caller renders `sheets`. */
export function useAppointmentActions(overview: AppointmentOverview) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const { appointment, note } = overview;
  const {
    id,
    clinicId,
    allowedActions,
    patientConfirmed,
    patientName: name,
  } = appointment;
  const { takeStep, openCheckout, dentistSheet } = useVisitSteps();
  const updateAppointment = useAppointmentUpdate(appointment);
  const confirmDeletion = useDeletion();
  const [deleteAppointment] = useDeleteAppointmentMutation();
  const editSheet = useDisclosure();
  const rebookSheet = useDisclosure();
  const cancelSheet = useDisclosure();

  function defineStep(step: VisitStep, icon: IconName): OfferedAction {
    return {
      icon,
      title: t(`schedule.steps.${step}`),
      onPress: () => takeStep(appointment, step),
    };
  }

  function handleDelete() {
    return confirmDeletion({
      title: t('schedule.delete'),
      message: note.text
        ? t('patients.note.deleteVisitMessage', { name })
        : t('schedule.deleteMessage', { name }),
      successMessage: t('schedule.deleted'),
      run: () =>
        deleteAppointment({ organisationId: clinicId, id })
          .unwrap()
          .then(navigation.goBack),
    });
  }

  // CancelSheet offers cancelSeries.
  const actions: Partial<Record<AppointmentAction, OfferedAction>> = {
    edit: {
      icon: 'create-outline',
      title: t('schedule.edit'),
      onPress: editSheet.open,
    },
    rebook: {
      icon: 'calendar-outline',
      title: t('schedule.rebook'),
      onPress: rebookSheet.open,
    },
    setPatientConfirmed: {
      icon: 'chatbubble-ellipses-outline',
      title: patientConfirmed
        ? t('schedule.markUnconfirmed')
        : t('schedule.markConfirmed'),
      onPress: () => updateAppointment({ patientConfirmed: !patientConfirmed }),
    },
    markArrived: defineStep('markArrived', 'enter-outline'),
    seat: defineStep('seat', 'tooth-outline'),
    markAttended: defineStep('markAttended', 'checkmark-done-outline'),
    markNoShow: {
      icon: 'eye-off-outline',
      title: t('schedule.markNoShow'),
      onPress: () => updateAppointment({ status: 'no_show' }),
    },
    restore: {
      icon: 'refresh-outline',
      title: appointment.isWalkIn
        ? t('schedule.restoreWalkIn')
        : t('schedule.restore'),
      onPress: () => updateAppointment({ status: 'confirmed', arrived: false }),
    },
    checkOut: {
      icon: 'cash-outline',
      title: appointment.checkedOutAt
        ? t('checkout.again')
        : t('checkout.title'),
      onPress: () => openCheckout(appointment),
    },
    cancel: {
      icon: 'close-circle-outline',
      title:
        appointment.status === 'no_show'
          ? t('schedule.correctToCancelled')
          : t('schedule.cancel'),
      isDestructive: true,
      onPress: cancelSheet.open,
    },
    delete: {
      icon: 'trash-outline',
      title: t('schedule.delete'),
      isDestructive: true,
      onPress: handleDelete,
    },
  };

  const mainActionName = findMainAction(appointment);
  // Any step can be skipped, so Checkout is one tap away before the visit is finished too.
  const shortcutName =
    appointment.status === 'confirmed'
      ? allowedActions.find(action => action === 'checkOut')
      : undefined;
  return {
    mainAction: mainActionName && actions[mainActionName],
    checkoutShortcut: shortcutName && actions[shortcutName],
    menuActions: allowedActions
      .filter(action => action !== mainActionName && action !== shortcutName)
      .flatMap(action => actions[action] ?? []),
    sheets: (
      <>
        {dentistSheet}
        {editSheet.isOpen && (
          <AppointmentSheet
            appointment={appointment}
            onClose={editSheet.close}
          />
        )}
        {rebookSheet.isOpen && (
          <AppointmentSheet
            appointment={proposeRebooking(appointment, timeZone)}
            onClose={rebookSheet.close}
          />
        )}
        {cancelSheet.isOpen && (
          <CancelSheet overview={overview} onClose={cancelSheet.close} />
        )}
      </>
    ),
  };
}
