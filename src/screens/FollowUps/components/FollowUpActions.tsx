import { useTranslation } from 'react-i18next';
import { useAppointmentUpdate } from '../../../components/Appointment/useAppointmentUpdate';
import { Button, Columns } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useSetFollowUpStatusMutation,
  type FollowUp,
  type FollowUpKind,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

export interface FollowUpProps {
  kind: FollowUpKind;
  followUp: FollowUp;
  onBook(): void;
}

export function FollowUpActions({ kind, followUp, onBook }: FollowUpProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const clinicId = useOrganisation().id;
  const { id, contactedAt, version } = followUp;
  const [setFollowUpStatus] = useSetFollowUpStatusMutation();
  const updateAppointment = useAppointmentUpdate({ id, clinicId, version });

  function toggleContacted() {
    const status = contactedAt ? 'pending' : 'contacted';
    return runAction({
      run: () =>
        setFollowUpStatus({
          organisationId: clinicId,
          id,
          body: { kind, status, version },
        }).unwrap(),
      successMessage: t(`followUps.moved.${status}`),
    });
  }

  return (
    <Columns>
      <Button
        variant="text"
        icon={contactedAt ? 'arrow-undo-outline' : 'square-outline'}
        label={
          contactedAt
            ? t('followUps.undoContacted')
            : t('followUps.statuses.contacted')
        }
        onPress={toggleContacted}
      />
      {kind === 'confirmation' ? (
        <Button
          variant="text"
          icon="square-outline"
          label={t('followUps.willAttend')}
          onPress={() => updateAppointment({ patientConfirmed: true })}
        />
      ) : (
        <Button
          variant="text"
          icon="calendar-outline"
          label={t('schedule.book')}
          onPress={onBook}
        />
      )}
    </Columns>
  );
}
