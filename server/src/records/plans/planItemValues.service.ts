import Big from 'big.js';
import { assertTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { clampAmount, parseAmountField } from '../../shared/money.js';
import { findItemByProcedure } from '../priceList/priceList.repository.js';
import { hasTreatedAtClinic, listDentistUserIds } from './plans.repository.js';
import type {
  NewPlanItem,
  PlanItemChanges,
  PlanItemValues,
} from './plans.schemas.js';

/**
 * Returns who did an item that is marked done without `dentistUserId`. A member with the role dentist marks
 * their own work. An owner or the front desk can mark anyone's, so the assigned dentist comes first,
 * unless they have left the clinic.
 */
async function inferPerformerId(
  { db, organisation, role, userId }: MemberContext,
  assignedUserId: string | null,
): Promise<string | null> {
  if (role === 'dentist') {
    return userId;
  }
  const dentistIds = await listDentistUserIds(db, organisation.id);
  if (assignedUserId && dentistIds.includes(assignedUserId)) {
    return assignedUserId;
  }
  return (
    dentistIds.find(id => id === userId || dentistIds.length === 1) ?? null
  );
}

async function resolveDentistUserId(
  context: MemberContext,
  { dentistUserId, status }: PlanItemChanges,
  previous: PlanItemValues,
): Promise<string | null> {
  if (dentistUserId === undefined) {
    return status === 'done' && previous.status !== 'done'
      ? inferPerformerId(context, previous.dentistUserId)
      : previous.dentistUserId;
  }
  // The item's own dentist, and the dentist of a visit, are accepted even after leaving the clinic.
  const { db, organisation } = context;
  if (
    dentistUserId &&
    dentistUserId !== previous.dentistUserId &&
    !(await hasTreatedAtClinic(db, organisation.id, dentistUserId))
  ) {
    await assertTreatingDentist(context, dentistUserId);
  }
  return dentistUserId;
}

async function resolveMark(
  { db, organisation }: MemberContext,
  { mark, procedure }: PlanItemChanges,
  previous: PlanItemValues,
): Promise<PlanItemValues['mark']> {
  if (mark !== undefined) {
    return mark;
  }
  if (procedure === undefined || procedure === previous.procedure) {
    return previous.mark;
  }
  const listedItem = await findItemByProcedure(db, organisation.id, procedure);
  return listedItem ? listedItem.mark : previous.mark;
}

function resolveSurfaces(
  { surfaces }: PlanItemChanges,
  previous: PlanItemValues,
  tooth: number | null,
): PlanItemValues['surfaces'] {
  if (tooth !== null) {
    return surfaces ?? previous.surfaces;
  }
  if (surfaces?.length) {
    throw new InvalidFieldError(
      'surfaces',
      'invalid',
      'surfaces must be empty without a tooth',
    );
  }
  return [];
}

export async function applyItemChanges(
  context: MemberContext,
  previous: PlanItemValues,
  changes: PlanItemChanges,
): Promise<PlanItemValues> {
  const { fractionDigits } = context.organisation;
  const { tooth, procedure, phase, price, status } = {
    ...previous,
    ...changes,
  };
  return {
    tooth,
    surfaces: resolveSurfaces(changes, previous, tooth),
    procedure,
    mark: await resolveMark(context, changes, previous),
    phase,
    dentistUserId: await resolveDentistUserId(context, changes, previous),
    price: parseAmountField('price', price, fractionDigits),
    discount: clampAmount(new Big(previous.discount), price).toFixed(
      fractionDigits,
    ),
    status,
    doneAt:
      status === 'done' ? (previous.doneAt ?? context.now.toISOString()) : null,
  };
}

const BLANK_ITEM: PlanItemValues = {
  tooth: null,
  surfaces: [],
  procedure: '',
  mark: null,
  phase: 1,
  dentistUserId: null,
  price: '0',
  discount: '0',
  status: 'planned',
  doneAt: null,
};

export function parseNewItem(
  context: MemberContext,
  input: NewPlanItem,
): Promise<PlanItemValues> {
  return applyItemChanges(context, BLANK_ITEM, input);
}
