import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getDentistOptions } from '../../../components/Appointment/useDentists';
import {
  Banner,
  ChipGroup,
  EmptyState,
  Toolbar,
} from '../../../components/common';
import type { DaySchedule } from '../../../services/api/generated';
import type { FreeSlot } from './FreeSlotBlock';
import { buildGridColumns } from './gridLayout';
import { TimeGrid } from './TimeGrid';

interface DayViewProps {
  date: string;
  schedule: DaySchedule;
  /** Undefined shows all dentists. */
  dentistUserId: string | undefined;
  onDentistChange(dentistUserId: string | undefined): void;
  onSlotPress(slot: FreeSlot): void;
  onRefresh(): Promise<unknown>;
}

export const DayView = memo(
  ({
    schedule,
    dentistUserId,
    onDentistChange,
    ...gridProps
  }: DayViewProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const columns = useMemo(() => buildGridColumns(schedule), [schedule]);
    const selectedColumn = columns.find(
      column => column.dentistUserId === dentistUserId,
    );

    if (columns.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          message={t('schedule.noDentists')}
          action={{
            label: t('schedule.openTeam'),
            onPress: () => navigation.navigate('Team'),
          }}
        />
      );
    }
    return (
      <>
        <Toolbar>
          {schedule.dentists.length > 1 && (
            <ChipGroup
              isScrollable
              options={[
                { value: undefined, label: t('schedule.allDentists') },
                ...getDentistOptions(schedule.dentists),
              ]}
              value={dentistUserId}
              onChange={onDentistChange}
            />
          )}
          {schedule.unassignedCount > 0 && (
            <Banner
              tone="warning"
              message={t('schedule.unassigned', {
                count: schedule.unassignedCount,
              })}
              action={{
                label: t('schedule.reassign'),
                onPress: () => navigation.navigate('Reassign'),
              }}
            />
          )}
        </Toolbar>
        <TimeGrid
          {...gridProps}
          columns={selectedColumn ? [selectedColumn] : columns}
        />
      </>
    );
  },
);
