import { COURSE_END, COURSE_START } from '../../support/courses.js';
import { QUOTE } from '../../support/priceRequests.js';
import { GROUP_BUY_DEADLINE } from '../../support/storeRecords.js';

function buildNewCase(ids, actorName) {
  const partyFields = {
    clinic: {
      patientId: ids.patient,
      dentistUserId: ids.dentist,
      planItemId: ids.planItem,
      providerOrgId: ids.casePartner,
      remakeOfCaseId: ids.labCase,
      priceRequestId: ids.acceptedPriceRequest,
    },
    lab: { customerId: ids.customer, tryInOfCaseId: ids.customerCase },
    imaging: { customerId: ids.customer, kind: 'imaging_referral' },
  };
  return {
    kind: 'lab_case',
    dueDate: '2027-02-10',
    instructions: 'The patient grinds at night.',
    attachmentFileIds: [ids.unattachedFile],
    ...partyFields[actorName],
  };
}

export function buildCaseExamples(ids, actorName) {
  const isImaging = actorName === 'imaging';
  const work = isImaging ? { studyType: 'cbct' } : { workType: 'crown' };
  // No case has a technician, so the other actors omit that filter to get a case.
  const boardFilter = {
    partnerId: ids.casePartner,
    ...(isImaging && { technicianUserId: ids.member }),
  };
  const attachmentFileIds = [ids.unattachedFile];
  const comment = { body: { text: 'The margin is open.', attachmentFileIds } };
  const description = 'Four zirconia crowns';
  return {
    listLabCases: { query: { patientId: ids.patient, ...boardFilter } },
    getLabCaseCounts: { query: boardFilter },
    createLabCase: { body: buildNewCase(ids, actorName) },
    withdrawLabCase: { params: { id: ids.customerCase ?? ids.labCase } },
    moveLabCases: { body: { status: 'in_work', cases: [{ id: ids.labCase }] } },
    getLabCaseDefaults: { query: { planItemId: ids.planItem } },
    previewLabCasePrice: {
      query: {
        partnerId: ids.customer ?? ids.casePartner,
        ...(isImaging ? { priceRequestId: ids.priceRequest } : work),
      },
    },
    createCasePrice: {
      body: { ...work, partnerId: ids.casePartner, price: '900' },
    },
    updateCasePrice: { body: { partnerId: ids.customer, price: '950' } },
    deleteCustomer: { params: { id: ids.unusedCustomer } },
    createCustomer: { body: { name: 'Giza Care', phone: '01005550102' } },
    updateLabCase: {
      body:
        actorName === 'clinic'
          ? { attachmentFileIds, dentistUserId: ids.dentist }
          : { status: 'in_work', technicianUserId: ids.member },
    },
    createLabCaseComment: comment,
    updateLabCaseComment: comment,
    addLabCaseResult: { body: { fileId: ids.unattachedFile } },
    listExternalProviders: { query: { kind: 'lab_case' } },
    createPriceRequest: { body: { toOrgId: ids.partner, description } },
    createPriceComparison: { body: { toOrgIds: [ids.partner], description } },
    updatePriceComparison: { body: { description } },
    quotePriceRequest: { body: QUOTE },
  };
}

export function buildStoreExamples(ids) {
  const photoFileId = ids.unattachedFile;
  return {
    createProduct: {
      body: {
        sku: 'MSK-050',
        name: 'Face masks',
        price: '95',
        stock: 5,
        photoFileId,
      },
    },
    updateProduct: { body: { photoFileId, expectedStock: 10 } },
    restockProduct: { body: { qty: 1 } },
    listCatalogueProducts: { query: { ids: ids.product } },
    createOrder: {
      body: {
        ...(ids.customer
          ? { customerId: ids.customer }
          : { storeId: ids.partner }),
        lines: [{ productId: ids.product, qty: 1 }],
      },
    },
    changeOrderStatus: { body: { status: 'cancelled' } },
    createGroupBuy: {
      body: {
        productId: ids.product,
        unitPrice: '80',
        minQty: 10,
        deadline: GROUP_BUY_DEADLINE,
      },
    },
    updateGroupBuy: { params: { id: ids.unjoinedGroupBuy } },
    deleteGroupBuy: { params: { id: ids.unjoinedGroupBuy } },
    joinGroupBuy: { body: { qty: 2 } },
  };
}

export function buildPartnerAccountExamples(ids) {
  const date = '2027-02-01';
  const ownPayment = { params: { id: ids.ownAccountPayment } };
  const paymentToConfirm = { params: { id: ids.paymentToConfirm } };
  const params = { partnerId: ids.externalLab ?? ids.partnerAccount };
  return {
    createPartnerPayment: { body: { amount: '50', method: 'cash', date } },
    updatePartnerPayment: ownPayment,
    deletePartnerPayment: ownPayment,
    confirmPartnerPayment: paymentToConfirm,
    disputePartnerPayment: paymentToConfirm,
    createAccountAdjustment: {
      params,
      body: { type: 'credit', amount: '50', date, reason: 'Late delivery' },
    },
    updateAccountAdjustment: { params },
    deleteAccountAdjustment: { params },
  };
}

export function buildCommissionExamples(ids) {
  const params = { userId: ids.dentist };
  return {
    getDentistCommission: { params },
    listCommissionTerms: { params },
    setCommissionTerms: {
      params,
      body: { percent: '45', labCostDeduction: 'none', startMonth: '2027-02' },
    },
    setLabCaseCost: {
      params: { id: ids.foreignCase },
      body: { amount: '1980' },
    },
    listPayouts: { params },
    createPayout: { params, body: { amount: '50', date: '2027-02-01' } },
    updatePayout: { params },
    deletePayout: { params },
  };
}

export function buildAcademyExamples(ids) {
  return {
    createCourse: {
      body: {
        title: 'Implant basics',
        start: COURSE_START,
        end: COURSE_END,
        seats: 5,
        fee: '0',
      },
    },
    addCourseParticipant: {
      body: { name: 'Dr. Rehab Fouad', phone: '+201005550077' },
    },
    deleteCourseParticipant: {
      params: { enrolmentId: ids.cancelledEnrolment },
    },
    listOpenCourses: { query: { academyId: ids.academy } },
    createEnrolment: { body: { courseId: ids.emptyCourse } },
  };
}

export function buildImportExamples(ids, actorName) {
  const kind = actorName === 'store' ? 'products' : 'patients';
  return { createImport: { body: { kind, fileId: ids.csvFile } } };
}
