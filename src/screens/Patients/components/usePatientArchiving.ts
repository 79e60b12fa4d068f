import { useTranslation } from 'react-i18next';
import {
  useUpdatePatientMutation,
  type Patient,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

export function usePatientArchiving({ id, clinicId, name }: Patient) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [updatePatient] = useUpdatePatientMutation();

  function saveArchived(archived: boolean) {
    return updatePatient({
      organisationId: clinicId,
      id,
      body: { archived },
    }).unwrap();
  }

  return {
    archivePatient: () =>
      runAction({
        confirmation: {
          title: t('patients.archive'),
          message: t('patients.archiveMessage', { name }),
          confirmLabel: t('patients.archive'),
        },
        run: () => saveArchived(true),
        successMessage: t('patients.archived'),
      }),
    restorePatient: () =>
      runAction({
        run: () => saveArchived(false),
        successMessage: t('patients.restored'),
      }),
  };
}
