// A dentist's own view of their commission. They may not read invoices, so a month without terms shows only its payouts.
import Big from 'big.js';
import type { UserContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import {
  listEarningsClinics,
  type EarningsClinic,
} from './commissionDentists.repository.js';
import { computeCommissionFigures } from './commissionFigures.js';
import type {
  ClinicEarnings,
  CommissionEntries,
  EarningsDetail,
} from './commissions.schemas.js';
import {
  listCommissionEntries,
  readCommissionHistory,
} from './commissions.service.js';
import { getCurrentMonth } from './monthTotals.service.js';

async function getClinicEarnings(
  context: UserContext,
  clinic: EarningsClinic,
  month: string | undefined,
): Promise<ClinicEarnings> {
  const { id, name, ...settings } = clinic;
  const history = await readCommissionHistory(context, clinic, month);
  const figures = computeCommissionFigures(history, context.userId);
  const zero = new Big(0).toFixed(clinic.fractionDigits);
  return {
    clinicId: id,
    clinicName: name,
    ...settings,
    ...figures,
    ...(!figures.terms && { collected: zero, labCost: zero }),
  };
}

/** The description is removed too, because its free text can name the patient. */
function removePatientDetails({
  collections,
  labCosts,
  payouts,
}: CommissionEntries): CommissionEntries {
  return {
    collections: collections.map(collection => ({
      ...collection,
      appointmentId: null,
      patientName: null,
      description: '',
    })),
    labCosts: labCosts.map(cost => ({
      ...cost,
      labCase: { ...cost.labCase, patientName: null },
    })),
    payouts,
  };
}

export async function listEarnings(
  context: UserContext,
  month: string | undefined,
): Promise<ClinicEarnings[]> {
  const clinics = await listEarningsClinics(context.db, context.userId);
  return Promise.all(
    clinics.map(clinic => getClinicEarnings(context, clinic, month)),
  );
}

export async function getEarningsDetail(
  context: UserContext,
  clinicId: string,
  requestedMonth: string | undefined,
): Promise<EarningsDetail> {
  const clinics = await listEarningsClinics(context.db, context.userId);
  const clinic = requireFound(
    clinics.find(({ id }) => id === clinicId),
    'clinic',
  );
  const month = requestedMonth ?? getCurrentMonth(context, clinic);
  const [earnings, entries] = await Promise.all([
    getClinicEarnings(context, clinic, month),
    listCommissionEntries(context, clinic, context.userId, month),
  ]);
  if (!earnings.terms) {
    return {
      ...earnings,
      collections: [],
      labCosts: [],
      payouts: entries.payouts,
    };
  }
  return {
    ...earnings,
    ...(clinic.isMember ? entries : removePatientDetails(entries)),
  };
}
