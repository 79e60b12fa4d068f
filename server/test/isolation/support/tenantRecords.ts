// Each function adds records to the `ids` of the actors who can reach them.
import { addTestMember } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createTestCourse,
  enrolNewUsers,
  postCancellation,
} from '../../support/courses.js';
import {
  createCustomerCase,
  createTestCustomer,
} from '../../support/customers.js';
import { uploadTestFile } from '../../support/files.js';
import { createTestImport } from '../../support/imports.js';
import { createTestLabCase, moveLabCase } from '../../support/labCases.js';
import {
  createTestDeposit,
  createTestExpense,
  createTestRefund,
  postWriteOff,
} from '../../support/money.js';
import {
  createTestPlanItem,
  createTestPriceListItem,
  patchHealthFile,
} from '../../support/patientRecords.js';
import {
  BIRTH_DATE,
  createLinkablePatient,
} from '../../support/patientView.js';
import {
  createQuotedPriceRequest,
  createTestPriceRequest,
} from '../../support/priceRequests.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  joinGroupBuy,
} from '../../support/storeRecords.js';
import { createTestDaysOff } from '../../support/workingHours.js';

export const PATIENT = {
  name: 'Mona Hassan',
  phone: '+201110000100',
  birthDate: BIRTH_DATE,
};

export const HEALTH_FILE = {
  allergies: ['Penicillin'],
  conditions: ['Type 2 diabetes'],
  medications: ['Metformin'],
};

/** Returns the id of the new record. */
export async function createRecord(client, path, body = undefined) {
  const { id } = await readBody(client.post(path, body));
  return id;
}

export async function createClinicRecords({ clinic, user }) {
  await addTestMember(clinic, 'dentist', user);
  const patient = await createTestPatient(clinic, PATIENT);
  const visit = { patientId: patient.id, dentistUserId: user.id };
  const appointment = await createTestAppointment(clinic, visit);
  await createTestAppointment(clinic, {
    ...visit,
    start: getCairoInstant('10:00', '2027-01-04'),
  });
  await readBody(patchHealthFile(clinic, patient, HEALTH_FILE));
  await createRecord(clinic, `/patients/${patient.id}/health-file/files`, {
    fileId: clinic.ids.file,
  });
  Object.assign(clinic.ids, {
    dentist: user.id,
    patient: patient.id,
    newPatient: (await createLinkablePatient(clinic)).id,
    appointment: appointment.id,
    followUp: appointment.id,
    planItem: (await createTestPlanItem(clinic, patient)).id,
    priceListItem: (await createTestPriceListItem(clinic)).id,
    daysOff: (await createTestDaysOff(clinic)).id,
  });
}

export async function createMoneyRecords({ clinic }) {
  const fields = { patientId: clinic.ids.patient };
  const invoice = await createIssuedInvoice(clinic, fields);
  // Covers the refund when the other payment is deleted.
  await createTestPayment(clinic, invoice);
  Object.assign(clinic.ids, {
    invoice: invoice.id,
    draftInvoice: (await createDraftInvoice(clinic, fields)).id,
    payment: (await createTestPayment(clinic, invoice)).id,
    refund: (await createTestRefund(clinic, invoice, { stillOwed: true })).id,
    writeOff: (await readBody(postWriteOff(clinic, invoice, '10'))).id,
    deposit: (await createTestDeposit(clinic, clinic.ids.patient)).id,
    relative: (
      await createTestPatient(clinic, {
        name: 'Laila Hassan',
        phone: PATIENT.phone,
      })
    ).id,
    expense: (await createTestExpense(clinic)).id,
  });
}

export async function createCaseRecords(clinic, provider, kind) {
  const labCase = await createTestLabCase(clinic, provider, {
    kind,
    patientId: clinic.ids.patient,
    attachmentFileIds: [clinic.ids.file],
  });
  const path = `/lab-cases/${labCase.id}`;
  await createRecord(provider, `${path}/results`, {
    fileId: provider.ids.file,
  });
  provider.ids.result = provider.ids.file;
  for (const [party, otherParty] of [
    [clinic, provider],
    [provider, clinic],
  ]) {
    Object.assign(party.ids, {
      labCase: labCase.id,
      casePartner: otherParty.id,
      patient: clinic.ids.patient,
      comment: await createRecord(party, `${path}/comments`, {
        text: 'Noted.',
      }),
    });
  }
}

export async function createCustomerRecords({ lab, imaging, store }) {
  for (const provider of [lab, imaging, store]) {
    provider.ids.customer = (await createTestCustomer(provider)).id;
    provider.ids.unusedCustomer = (
      await createTestCustomer(provider, { name: 'Shubra Smiles' })
    ).id;
  }
  for (const [provider, kind, work] of [
    [lab, 'lab_case', { workType: 'crown' }],
    [imaging, 'imaging_referral', { studyType: 'cbct' }],
  ]) {
    const { ids } = provider;
    ids.casePrice = await createRecord(provider, '/case-prices', {
      ...work,
      price: '1000',
    });
    const labCase = await createCustomerCase(
      provider,
      { id: ids.customer },
      { kind },
    );
    await moveLabCase(provider, labCase, 'ready');
    ids.customerCase = labCase.id;
  }
}

export async function createPriceRequestRecords({
  clinic,
  lab,
  imaging,
  store,
}) {
  for (const partner of [lab, imaging, store]) {
    const { id } = await createQuotedPriceRequest(clinic, partner);
    partner.ids.priceRequest = id;
  }
  const openRequest = await createTestPriceRequest(clinic, lab);
  const quotedRequest = await createQuotedPriceRequest(clinic, lab);
  Object.assign(clinic.ids, {
    priceRequest: lab.ids.priceRequest,
    priceComparison: openRequest.comparisonId,
    acceptedPriceRequest: await createRecord(
      clinic,
      `/price-requests/${quotedRequest.id}/accept`,
    ),
  });
}

export async function createStoreRecords({ clinic, store }) {
  const product = await createTestProduct(store, {
    photoFileId: store.ids.file,
  });
  const offeredProduct = await createTestProduct(store);
  const groupBuy = await createTestGroupBuy(store, offeredProduct);
  await joinGroupBuy(clinic, groupBuy, 1);
  const ids = {
    partner: store.id,
    product: product.id,
    productPhoto: store.ids.file,
    order: (await createTestOrder(clinic, [product, 1])).id,
    groupBuy: groupBuy.id,
    unjoinedGroupBuy: (await createTestGroupBuy(store, offeredProduct)).id,
  };
  Object.assign(clinic.ids, ids);
  Object.assign(store.ids, ids);
}

export async function createAcademyRecords({ academy, user }) {
  const course = await createTestCourse(academy);
  const [formerStudent] = await enrolNewUsers(course, 1);
  await readBody(postCancellation(formerStudent));
  const ids = {
    academy: academy.id,
    course: course.id,
    enrolment: await createRecord(user, '/me/enrolments', {
      courseId: course.id,
    }),
    cancelledEnrolment: formerStudent.enrolmentId,
    emptyCourse: (await createTestCourse(academy)).id,
  };
  Object.assign(academy.ids, ids);
  Object.assign(user.ids, ids);
}

export async function createImportRecords(actor, kind) {
  const content = Buffer.from('Name,SKU,Price\nAlginate,ALG-450,310');
  Object.assign(actor.ids, {
    import: (await createTestImport(actor, content, { kind })).id,
    csvFile: (await uploadTestFile(actor, { name: 'list.csv', content })).id,
  });
}
