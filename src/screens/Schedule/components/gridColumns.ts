import {
  getEndTime,
  isActiveVisit,
} from '../../../components/Appointment/appointmentState';
import type {
  Appointment,
  DaySchedule,
  Interval,
  WorkingPeriod,
} from '../../../services/api/generated';
import { DEFAULT_MINUTE_HEIGHT, MIN_BLOCK_HEIGHT } from './gridLayout';

const WALK_IN_BLOCK_MS = 15 * 60_000;

/** An appointment, and the time at which the grid draws it. */
interface GridBlock {
  appointment: Appointment;
  startMs: number;
  endMs: number;
}

export interface GridColumn {
  key: string;
  /** `former` holds the appointments of a dentist who has left, or of no dentist. */
  kind: 'dentist' | 'former' | 'walkIns';
  dentistUserId: string | null;
  dentistName: string | null;
  /** Sorted by start, and without overlaps. */
  blocks: GridBlock[];
  busyElsewhere: Interval[];
  workingPeriods: WorkingPeriod[];
}

function getLastEndMs({ blocks }: GridColumn): number {
  return blocks.at(-1)?.endMs ?? -Infinity;
}

function createExtraColumn(key: string, kind: GridColumn['kind']): GridColumn {
  return {
    key,
    kind,
    dentistUserId: null,
    dentistName: null,
    blocks: [],
    busyElsewhere: [],
    workingPeriods: [],
  };
}

/** Walk-ins reserve no time, so they are drawn as a queue in order of arrival. */
function buildWalkInColumn(walkIns: Appointment[]): GridColumn {
  const column = createExtraColumn('walkIns', 'walkIns');
  for (const appointment of walkIns) {
    const startMs = Math.max(
      Date.parse(appointment.start),
      getLastEndMs(column),
    );
    column.blocks.push({
      appointment,
      startMs,
      endMs: startMs + WALK_IN_BLOCK_MS,
    });
  }
  return column;
}

/** One column per dentist, then as many as the other appointments need to avoid overlaps, then the walk-ins. */
export function buildGridColumns({
  dentists,
  items,
}: DaySchedule): GridColumn[] {
  const columns = dentists.map(
    ({ userId, displayName, ...times }): GridColumn => ({
      ...times,
      key: userId,
      kind: 'dentist',
      dentistUserId: userId,
      dentistName: displayName,
      blocks: [],
    }),
  );
  const visits = items.filter(isActiveVisit);
  for (const appointment of visits.filter(visit => !visit.isWalkIn)) {
    const { id, dentistUserId, dentistName } = appointment;
    const startMs = Date.parse(appointment.start);
    let column = columns.find(
      candidate =>
        candidate.dentistUserId === dentistUserId &&
        getLastEndMs(candidate) <= startMs,
    );
    if (!column) {
      column = {
        ...createExtraColumn(id, 'former'),
        dentistUserId,
        dentistName,
      };
      columns.push(column);
    }
    column.blocks.push({
      appointment,
      startMs,
      endMs: getEndTime(appointment),
    });
  }
  const walkIns = visits.filter(visit => visit.isWalkIn);
  return walkIns.length > 0
    ? [...columns, buildWalkInColumn(walkIns)]
    : columns;
}

/** Increases the scale of a day on which a short visit is closely followed by another, so that each name fits. */
export function getMinuteHeight(columns: GridColumn[]): number {
  const startGapsMs = columns.flatMap(({ blocks }) =>
    blocks.map(
      (block, index) =>
        (blocks[index + 1]?.startMs ?? Infinity) - block.startMs,
    ),
  );
  const shortestGapMinutes = Math.min(...startGapsMs) / 60_000;
  return Math.max(DEFAULT_MINUTE_HEIGHT, MIN_BLOCK_HEIGHT / shortestGapMinutes);
}

/** Keeps one dentist's visits, and the walk-ins for any dentist. A dentist who is not in `schedule` filters nothing. */
export function filterSchedule(
  schedule: DaySchedule,
  dentistUserId: string | undefined,
): DaySchedule {
  const dentists = schedule.dentists.filter(
    dentist => dentist.userId === dentistUserId,
  );
  if (dentists.length === 0) {
    return schedule;
  }
  const items = schedule.items.filter(
    visit =>
      visit.dentistUserId === dentistUserId ||
      (visit.isWalkIn && visit.dentistUserId === null),
  );
  return { ...schedule, dentists, items };
}
