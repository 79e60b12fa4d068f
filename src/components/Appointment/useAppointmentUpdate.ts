import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../../contexts/DialogContext';
import {
  useUpdateAppointmentMutation,
  type Appointment,
  type UpdateAppointmentApiArg,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';

interface UpdateOptions {
  confirmation?: Confirmation;
  onSaved?(): void;
}

/** Returns a function that applies a one-tap change, such as a new status. A row of Today has no `version`. */
export function useAppointmentUpdate({
  id,
  clinicId,
  version,
}: Pick<Appointment, 'id' | 'clinicId'> & { version?: number }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [updateAppointment] = useUpdateAppointmentMutation();
  return (
    body: UpdateAppointmentApiArg['body'],
    { confirmation, onSaved }: UpdateOptions = {},
  ) =>
    runAction({
      confirmation,
      run: () =>
        updateAppointment({
          organisationId: clinicId,
          id,
          body: { ...body, version },
        })
          .unwrap()
          .then(onSaved),
      successMessage: t('common.saved'),
    });
}
