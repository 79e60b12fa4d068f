import { getDayRange } from '../../shared/time.js';
import type { PlanItem } from '../plans/plans.schemas.js';
import type {
  ToothChart,
  ToothFinding,
  ToothMark,
} from './toothChart.schemas.js';

export type ChartedItem = Pick<
  PlanItem,
  'tooth' | 'surfaces' | 'mark' | 'status' | 'doneAt'
>;

interface DatedMark {
  mark: ToothMark;
  instant: string;
}

function listItemMarks({
  tooth,
  surfaces,
  mark,
  status,
}: ChartedItem): ToothMark[] {
  if (tooth === null || status === 'cancelled') {
    return [];
  }
  const isExtracted = mark === 'extraction' && status === 'done';
  const type = isExtracted ? 'missing' : (mark ?? 'other');
  return [{ tooth, type, state: status, surfaces }];
}

/** At the same instant a missing tooth comes first, so that it does not hide an implant or a bridge. */
function compareDatedMarks(first: DatedMark, second: DatedMark): number {
  return (
    Date.parse(first.instant) - Date.parse(second.instant) ||
    Number(second.mark.type === 'missing') -
      Number(first.mark.type === 'missing')
  );
}

function isReplacedBy(earlier: ToothMark, later: ToothMark): boolean {
  if (earlier.tooth !== later.tooth) {
    return false;
  }
  if (later.type === 'missing') {
    return true;
  }
  const coversSurfaces =
    later.type === 'crown' ||
    (later.type === 'filling' &&
      earlier.surfaces.every(surface => later.surfaces.includes(surface)));
  return earlier.type === 'decay' && later.state === 'done' && coversSurfaces;
}

/** Applies findings and done work in order of time, and adds the planned work. A finding counts from the start of its day. */
export function buildToothChart(
  findings: ToothFinding[],
  items: ChartedItem[],
  timeZone: string,
): ToothChart {
  const findingMarks = findings.map(
    ({ tooth, type, surfaces, date }): DatedMark => ({
      mark: { tooth, type, state: 'existing', surfaces },
      instant: getDayRange(date, timeZone).start.toISOString(),
    }),
  );
  const doneMarks = items.flatMap(item => {
    const { doneAt } = item;
    return doneAt
      ? listItemMarks(item).map(mark => ({ mark, instant: doneAt }))
      : [];
  });
  let marks: ToothMark[] = [];
  for (const { mark } of [...findingMarks, ...doneMarks].sort(
    compareDatedMarks,
  )) {
    marks = [...marks.filter(earlier => !isReplacedBy(earlier, mark)), mark];
  }
  const plannedItems = items.filter(item => item.status === 'planned');
  return { marks: [...marks, ...plannedItems.flatMap(listItemMarks)] };
}
