// Decides what a checkout offers, and what it includes by default.
import Big from 'big.js';
import type { PlanItem } from '../../records/index.js';
import type {
  CheckoutDue,
  SuggestedLine,
  UnpaidDue,
} from './checkout.schemas.js';

interface VisitWork {
  reason: string;
  listedPrice: string | null;
  /** The first instant of the appointment's day. */
  dayStart: string;
  planItems: PlanItem[];
  fractionDigits: number;
  /** Excludes the dues of relatives. */
  dues: UnpaidDue[];
}

function matchesReason(
  { procedure }: PlanItem,
  { reason }: VisitWork,
): boolean {
  return procedure.toLowerCase() === reason.toLowerCase();
}

function isDoneInVisit({ doneAt }: PlanItem, { dayStart }: VisitWork): boolean {
  return doneAt !== null && doneAt >= dayStart;
}

/** The item has been invoiced, and is either not done or not paid. */
function isInvoicedAndOpen(
  { invoiceId, status }: PlanItem,
  { dues }: VisitWork,
): boolean {
  return (
    invoiceId !== null &&
    (status === 'planned' || dues.some(due => due.invoiceId === invoiceId))
  );
}

/** Returns the plan item that matches the appointment's reason, so that the same work is not billed twice. */
function findReasonItem(
  items: PlanItem[],
  visit: VisitWork,
): PlanItem | undefined {
  const matches = items.filter(item => matchesReason(item, visit));
  return (
    matches.find(item => isDoneInVisit(item, visit)) ??
    matches.find(item => isInvoicedAndOpen(item, visit)) ??
    matches.find(item => item.invoiceId === null)
  );
}

export function suggestLines(visit: VisitWork): SuggestedLine[] {
  const items = visit.planItems.filter(item => item.status !== 'cancelled');
  const reasonItem = findReasonItem(items, visit);
  const itemLines = items
    .filter(
      item =>
        item.invoiceId === null &&
        (item.status === 'done' || matchesReason(item, visit)),
    )
    .map(item => ({
      planItemId: item.id,
      planItemVersion: item.version,
      procedure: item.procedure,
      tooth: item.tooth,
      performerName: item.status === 'done' ? item.dentistName : null,
      price: new Big(item.price)
        .minus(item.discount)
        .toFixed(visit.fractionDigits),
      isInvoiced: false,
      isSelected: item === reasonItem || isDoneInVisit(item, visit),
    }));
  if (reasonItem?.invoiceId === null) {
    return itemLines;
  }
  // The user must enter the price of an unpriced reason, so it is selected only when there is nothing else to pay.
  const isOnlyCharge =
    visit.dues.length === 0 && !itemLines.some(line => line.isSelected);
  const reasonLine = {
    planItemId: null,
    planItemVersion: null,
    procedure: visit.reason,
    tooth: null,
    performerName: null,
    price: visit.listedPrice,
    isInvoiced: reasonItem !== undefined,
    isSelected: !reasonItem && (visit.listedPrice !== null || isOnlyCharge),
  };
  return visit.reason || reasonLine.isSelected
    ? [reasonLine, ...itemLines]
    : itemLines;
}

/**
 * Offers what is due by `today`, and otherwise each invoice's next instalment. It selects the
 * patient's own that are due or, when there is nothing else to pay, their next one.
 */
export function suggestDues(
  dues: UnpaidDue[],
  {
    patientId,
    today,
    lines,
  }: { patientId: string; today: string; lines: SuggestedLine[] },
): CheckoutDue[] {
  const hasSelectedLine = lines.some(line => line.isSelected);
  return dues
    .filter(
      due =>
        due.dueDate <= today ||
        due === dues.find(({ invoiceId }) => invoiceId === due.invoiceId),
    )
    .map((due, index) => ({
      ...due,
      isSelected:
        due.patientId === patientId &&
        (due.dueDate <= today || (index === 0 && !hasSelectedLine)),
    }));
}
