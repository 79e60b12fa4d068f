import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ListCard,
  ListRow,
  SectionTitle,
  StatusBadge,
} from '../../../components/common';
import { usePermission } from '../../../contexts/SessionContext';
import type { DaysOff, WorkingHours } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { joinDetails } from '../../../utils/text';
import { DaysOffSheet } from './DaysOffSheet';
import { formatDays } from './formatDays';

export function DaysOffSection({ hours }: { hours: WorkingHours }) {
  const { t } = useTranslation();
  const canEdit = usePermission('operations.manage');
  const [editedDaysOff, setEditedDaysOff] = useSelectedItem(
    hours.daysOff,
    'id',
  );
  const sheet = useDisclosure();

  function openSheet(daysOff?: DaysOff) {
    setEditedDaysOff(daysOff);
    sheet.open();
  }

  function renderDaysOff(daysOff: DaysOff) {
    const { id, dentistName, note, appointmentCount } = daysOff;
    return (
      <ListRow
        key={id}
        title={formatDays(daysOff)}
        subtitle={joinDetails(
          dentistName ?? t('workingHours.wholeClinic'),
          note,
        )}
        trailing={
          appointmentCount > 0 && (
            <StatusBadge
              tone="warning"
              label={t('workingHours.stillBooked', { appointmentCount })}
            />
          )
        }
        hasChevron={canEdit}
        onPress={canEdit ? () => openSheet(daysOff) : undefined}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('workingHours.daysOff')} />
      {hours.daysOff.length > 0 ? (
        <ListCard>{hours.daysOff.map(renderDaysOff)}</ListCard>
      ) : (
        <AppText color="textSecondary">{t('workingHours.noDaysOff')}</AppText>
      )}
      {canEdit && (
        <Button
          variant="outline"
          icon="add"
          label={t('workingHours.addDaysOff')}
          onPress={() => openSheet()}
        />
      )}
      {sheet.isOpen && (
        <DaysOffSheet
          daysOff={editedDaysOff}
          dentists={hours.dentists}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
