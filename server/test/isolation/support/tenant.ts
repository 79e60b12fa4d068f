// A tenant is one organisation of each type and one user, with a record of every kind between them.
import {
  addTestMember,
  createTestOrganisation,
  generatePhoneNumber,
  signInUser,
} from '../../support/accounts.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createAccountRecords,
  createCommissionRecords,
} from './accountRecords.js';
import { createChartRecords } from './chartRecords.js';
import { ORGANISATION_TYPES } from './permissionTable.js';
import {
  createAcademyRecords,
  createCaseRecords,
  createClinicRecords,
  createCustomerRecords,
  createImportRecords,
  createMoneyRecords,
  createPriceRequestRecords,
  createRecord,
  createStoreRecords,
} from './tenantRecords.js';
import { createUserRecords } from './userRecords.js';

async function createOrganisationActor(type, secondOwner) {
  const client = await createTestOrganisation({ type, published: true });
  await addTestMember(client, 'owner', secondOwner);
  const file = await uploadTestFile(client);
  const unattachedFile = await uploadTestFile(client);
  await createRecord(client, '/photos', { fileId: file.id });
  const ids = {
    organisation: client.id,
    member: secondOwner.id,
    file: file.id,
    photo: file.id,
    unattachedFile: unattachedFile.id,
    invitation: await createRecord(client, '/invitations', {
      destination: generatePhoneNumber(),
      role: 'staff',
    }),
  };
  return { ...client, token: client.user.token, ids };
}

/**
 * Returns the actors by name: each organisation type, as its owner, and `user`, who is both a
 * dentist and a linked patient of the clinic. An actor is a client with the `ids` of its records.
 */
export async function createTenant() {
  const secondOwner = await signInUser();
  const tenant = { user: { ...(await signInUser()), ids: {} } };
  for (const type of ORGANISATION_TYPES) {
    tenant[type] = await createOrganisationActor(type, secondOwner);
  }
  await createClinicRecords(tenant);
  await createChartRecords(tenant);
  await createMoneyRecords(tenant);
  await createCaseRecords(tenant.clinic, tenant.imaging, 'imaging_referral');
  await createCaseRecords(tenant.clinic, tenant.lab, 'lab_case');
  await createCustomerRecords(tenant);
  await createPriceRequestRecords(tenant);
  await createStoreRecords(tenant);
  await createAccountRecords(tenant);
  await createCommissionRecords(tenant);
  await createAcademyRecords(tenant);
  await Promise.all([
    createImportRecords(tenant.clinic, 'patients'),
    createImportRecords(tenant.store, 'products'),
  ]);
  await createUserRecords(tenant);
  return tenant;
}
