import type { MemberContext } from '../../context.js';
import { getLabCase } from './labCaseAccess.js';
import { addEvent, notifyPartner } from './labCaseActivity.service.js';
import { chargeNextQuoteCase } from './labCasePricing.service.js';
import {
  lockOpenPatientCases,
  markCasesCancelled,
} from './labCaseRemoval.repository.js';

/** Cancels the open cases of a patient who is being deleted, and notifies their providers. */
export async function cancelPatientCases(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const openCases = await lockOpenPatientCases(context.db, patientId);
  await markCasesCancelled(
    context.db,
    openCases.map(({ id }) => id),
  );
  for (const { id, chargedPriceRequestId } of openCases) {
    await addEvent(context, id, 'cancelled');
    await notifyPartner(
      context,
      await getLabCase(context, id),
      'cancelled_by_clinic',
    );
    if (chargedPriceRequestId) {
      await chargeNextQuoteCase(context, chargedPriceRequestId);
    }
  }
}
