import { useTranslation } from 'react-i18next';
import {
  useUpdateAppointmentMutation,
  type Appointment,
  type UpdateAppointmentApiArg,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';

/** Returns a function that applies a one-tap change, such as a new status. A row of a list has no `version`. */
export function useAppointmentUpdate({
  id,
  clinicId,
  version,
}: Pick<Appointment, 'id' | 'clinicId'> & { version?: number }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [updateAppointment] = useUpdateAppointmentMutation();
  return (body: UpdateAppointmentApiArg['body']) =>
    runAction({
      run: () =>
        updateAppointment({
          organisationId: clinicId,
          id,
          body: { ...body, version },
        }).unwrap(),
      successMessage: t('common.saved'),
    });
}
