import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState } from '../../../components/common';
import type { DaySchedule } from '../../../services/api/generated';
import { DayList } from './DayList';
import type { FreeSlot } from './FreeSlotBlock';
import { buildGridColumns, filterSchedule } from './gridColumns';
import { TimeGrid } from './TimeGrid';

interface DayViewProps {
  date: string;
  schedule: DaySchedule;
  /** Undefined shows all dentists. */
  dentistUserId: string | undefined;
  isList: boolean;
  onSlotPress(slot: FreeSlot): void;
  onRefresh(): Promise<unknown>;
}

export const DayView = memo(
  ({
    date,
    schedule,
    dentistUserId,
    isList,
    onSlotPress,
    onRefresh,
  }: DayViewProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const filteredSchedule = useMemo(
      () => filterSchedule(schedule, dentistUserId),
      [schedule, dentistUserId],
    );
    const columns = useMemo(
      () => buildGridColumns(filteredSchedule),
      [filteredSchedule],
    );
    const selectedDentist = schedule.dentists.find(
      dentist => dentist.userId === dentistUserId,
    );

    if (columns.length === 0 && !isList) {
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
        {isList ? (
          <DayList
            appointments={filteredSchedule.items}
            dentistName={selectedDentist?.displayName}
            onRefresh={onRefresh}
          />
        ) : (
          <TimeGrid
            key={date}
            date={date}
            columns={columns}
            onSlotPress={onSlotPress}
            onRefresh={onRefresh}
          />
        )}
      </>
    );
  },
);
