import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import type { WorkingHours } from '../../../services/api/generated';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { DentistHoursSheet } from './DentistHoursSheet';

export function DentistHoursSection({ hours }: { hours: WorkingHours }) {
  const { t } = useTranslation();
  const [selectedDentist, setSelectedDentist] = useSelectedItem(
    hours.dentists,
    'userId',
  );
  return (
    <>
      <SectionTitle title={t('workingHours.dentists')} />
      <ListCard>
        {hours.dentists.map(dentist => (
          <ListRow
            key={dentist.userId}
            leading={<Avatar name={dentist.displayName} size={36} />}
            title={dentist.displayName}
            subtitle={
              dentist.shifts
                ? t('workingHours.ownHours')
                : t('workingHours.clinicHours')
            }
            hasChevron
            onPress={() => setSelectedDentist(dentist)}
          />
        ))}
      </ListCard>
      {selectedDentist && (
        <DentistHoursSheet
          dentist={selectedDentist}
          clinicShifts={hours.shifts}
          onClose={() => setSelectedDentist(undefined)}
        />
      )}
    </>
  );
}
