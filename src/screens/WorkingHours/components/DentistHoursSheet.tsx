import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '../../../components/common';
import { WeeklyHours } from '../../../components/WorkingHours/WeeklyHours';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import {
  useDeleteDentistHoursMutation,
  type DentistHours,
  type Shift,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

interface DentistHoursSheetProps {
  dentist: DentistHours;
  clinicShifts: Shift[];
  onClose(): void;
}

export function DentistHoursSheet({
  dentist: { shifts: ownShifts, ...dentist },
  clinicShifts,
  onClose,
}: DentistHoursSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const { id: organisationId, country } = useOrganisation();
  const canEdit = usePermission('operations.manage');
  const [deleteDentistHours] = useDeleteDentistHoursMutation();
  const shifts = ownShifts ?? clinicShifts;

  function openForm() {
    onClose();
    navigation.navigate('WeeklyHoursForm', { dentistUserId: dentist.userId });
  }

  function deleteOwnHours() {
    return runAction({
      confirmation: {
        title: t('workingHours.useClinicHours'),
        message: t('workingHours.useClinicHoursMessage', {
          name: dentist.displayName,
        }),
        confirmLabel: t('workingHours.useClinicHours'),
      },
      run: () =>
        deleteDentistHours({ organisationId, userId: dentist.userId })
          .unwrap()
          .then(onClose),
      successMessage: t('common.saved'),
    });
  }

  return (
    <BottomSheet title={dentist.displayName} onClose={onClose}>
      <WeeklyHours shifts={shifts} country={country} />
      {canEdit && (
        <Button
          label={
            ownShifts
              ? t('workingHours.editHours')
              : t('workingHours.setOwnHours')
          }
          onPress={openForm}
        />
      )}
      {canEdit && ownShifts && (
        <Button
          variant="outline"
          label={t('workingHours.useClinicHours')}
          onPress={deleteOwnHours}
        />
      )}
    </BottomSheet>
  );
}
