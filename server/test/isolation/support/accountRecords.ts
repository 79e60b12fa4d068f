import { readBody } from '../../support/client.js';
import { createTestPayout, setTestTerms } from '../../support/commissions.js';
import {
  createExternalLabCase,
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import {
  createAccountPayment,
  createTestAdjustment,
  listAccounts,
  setCasePrice,
} from '../../support/partnerAccounts.js';

/** Each party gets a payment of its own and one of the other's. The clinic's ids are those of its account with the lab. */
export async function createAccountRecords({ clinic, lab, imaging, store }) {
  for (const provider of [imaging, store, lab]) {
    provider.ids.adjustment = (await createTestAdjustment(provider, clinic)).id;
    for (const [party, otherParty] of [
      [clinic, provider],
      [provider, clinic],
    ]) {
      const { id } = await createAccountPayment(party, otherParty);
      Object.assign(party.ids, {
        partnerAccount: otherParty.id,
        ownAccountPayment: id,
      });
      otherParty.ids.paymentToConfirm = id;
    }
  }
  // A clinic adjusts only the account of a lab that has not joined.
  await createExternalLabCase(clinic, { patientId: clinic.ids.patient });
  const accounts = await listAccounts(clinic);
  const externalLab = accounts.find(account => !account.isShared);
  clinic.ids.externalLab = externalLab.id;
  clinic.ids.adjustment = (await createTestAdjustment(clinic, externalLab)).id;
}

export async function createCommissionRecords({ clinic, user }) {
  const foreignLab = await createTestPartner({ currency: 'USD' });
  const foreignCase = await createTestLabCase(clinic, foreignLab, {
    patientId: clinic.ids.patient,
  });
  await setCasePrice(foreignLab, foreignCase, '40');
  await readBody(
    clinic.patch(`/invoices/${clinic.ids.invoice}`, { dentistUserId: user.id }),
  );
  await setTestTerms(clinic, { user });
  clinic.ids.payout = (await createTestPayout(clinic, { user })).id;
  clinic.ids.foreignCase = foreignCase.id;
  user.ids.earning = clinic.id;
}
