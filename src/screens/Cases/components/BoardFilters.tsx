import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OptionSheet } from '../../../components/common';
import { CaseSenderSheet } from '../../../components/LabCase/CaseSenderSheet';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useListMembersQuery,
  type CaseSender,
} from '../../../services/api/generated';
import { spacing } from '../../../styles';
import { addToDate } from '../../../utils/dates';
import { FilterButton } from './FilterButton';

/** The last due date of each period, in days from today. */
const DUE_DAY_OFFSETS = { overdue: -1, today: 0, tomorrow: 1, week: 6 };

type DuePeriod = keyof typeof DUE_DAY_OFFSETS;

const DUE_PERIODS: DuePeriod[] = ['overdue', 'today', 'tomorrow', 'week'];

export interface BoardFilter {
  sender?: CaseSender;
  duePeriod?: DuePeriod;
  technicianUserId?: string;
}

export type BoardQuery = ReturnType<typeof getBoardQuery>;

export function getBoardQuery(
  { sender, duePeriod, technicianUserId }: BoardFilter,
  today: string,
) {
  return {
    partnerId: sender?.id,
    dueBy: duePeriod && addToDate(today, DUE_DAY_OFFSETS[duePeriod], 'days'),
    technicianUserId,
  };
}

interface BoardFiltersProps {
  filter: BoardFilter;
  onChange(filter: BoardFilter): void;
}

export function BoardFilters({ filter, onChange }: BoardFiltersProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<keyof BoardFilter>();
  const members =
    useListMembersQuery({ organisationId: useOrganisation().id }).currentData
      ?.items ?? [];
  const { sender, duePeriod, technicianUserId } = filter;
  const technician = members.find(({ userId }) => userId === technicianUserId);

  function closeSheet() {
    setOpenSheet(undefined);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <FilterButton
          label={sender?.name ?? t('cases.board.allClinics')}
          isActive={sender !== undefined}
          onPress={() => setOpenSheet('sender')}
        />
        <FilterButton
          label={
            duePeriod
              ? t(`cases.board.duePeriods.${duePeriod}`)
              : t('cases.dueDate')
          }
          isActive={duePeriod !== undefined}
          onPress={() => setOpenSheet('duePeriod')}
        />
        {(members.length > 1 || technicianUserId !== undefined) && (
          <FilterButton
            label={technician?.displayName ?? t('cases.technician')}
            isActive={technicianUserId !== undefined}
            onPress={() => setOpenSheet('technicianUserId')}
          />
        )}
      </ScrollView>
      {openSheet === 'sender' && (
        <CaseSenderSheet
          selectedId={sender?.id}
          onSelect={value => onChange({ ...filter, sender: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'duePeriod' && (
        <OptionSheet<DuePeriod | ''>
          title={t('cases.dueDate')}
          options={[
            { value: '', label: t('common.all') },
            ...DUE_PERIODS.map(value => ({
              value,
              label: t(`cases.board.duePeriods.${value}`),
            })),
          ]}
          value={duePeriod ?? ''}
          onChange={value =>
            onChange({ ...filter, duePeriod: value || undefined })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'technicianUserId' && (
        <OptionSheet
          title={t('cases.technician')}
          options={[
            { value: '', label: t('common.all') },
            ...members.map(({ userId, displayName }) => ({
              value: userId,
              label: displayName,
            })),
          ]}
          value={technicianUserId ?? ''}
          onChange={value =>
            onChange({ ...filter, technicianUserId: value || undefined })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's padding, so that chips scroll to the edge.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
