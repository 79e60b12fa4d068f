import { COURSE_END, COURSE_START } from '../../support/courses.js';
import { QUOTE } from '../../support/priceRequests.js';
import { GROUP_BUY_DEADLINE } from '../../support/storeRecords.js';

export function buildCaseExamples(ids, actorName) {
  const attachmentFileIds = [ids.unattachedFile];
  const comment = { body: { text: 'The margin is open.', attachmentFileIds } };
  const description = 'Four zirconia crowns';
  return {
    listLabCases: {
      query: { patientId: ids.patient, partnerId: ids.casePartner },
    },
    createLabCase: {
      body: {
        kind: 'lab_case',
        dueDate: '2027-02-10',
        instructions: 'The patient grinds at night.',
        patientId: ids.patient,
        providerOrgId: ids.casePartner,
        remakeOfCaseId: ids.labCase,
        priceRequestId: ids.acceptedPriceRequest,
        attachmentFileIds,
      },
    },
    updateLabCase: {
      body:
        actorName === 'clinic' ? { attachmentFileIds } : { status: 'in_work' },
    },
    createLabCaseComment: comment,
    updateLabCaseComment: comment,
    addLabCaseResult: { body: { fileId: ids.unattachedFile } },
    listLabCaseTotals: { query: { month: '2027-02' } },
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
        storeId: ids.partner,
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
