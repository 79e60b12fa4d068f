// The expected permissions, declared separately from the routes so that a wrong declaration fails a test.

export const ORGANISATION_TYPES = [
  'clinic',
  'lab',
  'imaging',
  'store',
  'academy',
];

/** In each row, a key of `operations` lists organisation types, and its value their operationIds. */
const ROWS = [
  {
    // Reading the schedule, patients, health files, plans, cases, members, hours and the price list
    clinicRoles: ['owner', 'frontdesk', 'dentist', 'staff'],
    partnerRoles: ['owner', 'staff'],
    operations: {
      'clinic lab imaging store academy': `
        getOrganisation listMembers getWorkingHours leaveOrganisation`,
      clinic: `
        getAppointmentOverview listBookingWarnings previewAppointmentSeries
        getToday getDaySchedule getAppointment listUnassignedAppointments listAvailableSlots
        listFollowUps listBookingRequests getBookingRequest listPatients listPatientDuplicates
        getPatient listVisits getVisitNote getHealthFile downloadHealthFileAttachment
        listPlanItems listLinkedAccounts listPriceListItems listPartners getPartner
        getNextFileNumber getPatientDirectory getOfflineDays getOfflinePatients recordHealthFileRead
        listFrequentPriceListItems listToothFindings getToothChart listEstimates downloadEstimatePdf
        listConsentTemplates listConsents getConsent downloadConsentPdf
        listExternalProviders`,
      'clinic lab imaging': 'listLabCases getLabCase getLabCaseFile',
      'lab imaging': 'getLabCaseCounts listCaseSenders listCasePrices',
      'lab imaging store': 'listCustomers',
      academy:
        'listCourses getCourse listCourseParticipants downloadCourseParticipants',
    },
  },
  {
    // Writing appointments, patients, health files, plans and cases; answering requests
    clinicRoles: ['owner', 'frontdesk', 'dentist'],
    partnerRoles: ['owner', 'staff'],
    operations: {
      'clinic lab imaging store academy': `
        uploadOrganisationFile downloadOrganisationFile`,
      clinic: `
        createWalkIn createAppointmentSeries cancelAppointmentSeries
        createAppointment updateAppointment deleteAppointment saveVisitNote setFollowUpStatus
        acceptBookingRequest declineBookingRequest createPatient updatePatient
        updateHealthFile createHealthFileAttachment deleteHealthFileAttachment
        createPlanItem createPlanItems updatePlanItem deletePlanItem
        createToothFinding createToothFindings updateToothFinding deleteToothFinding
        createEstimate updateEstimate acceptEstimate deleteEstimate createConsent
        getLabCaseDefaults saveLabCaseResults`,
      'clinic lab imaging': `
        createLabCase withdrawLabCase previewLabCasePrice
        updateLabCase createLabCaseComment updateLabCaseComment deleteLabCaseComment`,
      'lab imaging': 'addLabCaseResult removeLabCaseResult moveLabCases',
      'lab imaging store': 'createCustomer updateCustomer deleteCustomer',
      academy: `
        createCourse updateCourse deleteCourse addCourseParticipant updateCourseParticipant deleteCourseParticipant`,
    },
  },
  {
    // Invoices, payments, expenses and reports
    clinicRoles: ['owner', 'frontdesk'],
    partnerRoles: ['owner', 'staff'],
    operations: {
      clinic: `
        listInvoices createInvoice getInvoice updateInvoice deleteInvoice issueInvoice voidInvoice
        downloadInvoicePdf replaceInstalments listDueInstalments
        listInvoicePayments createPayment updatePayment deletePayment takeAppointmentPayment
        getPatientAccount createPatientPayment updatePatientPayment deletePatientPayment applyDeposit listWriteOffs
        getAppointmentCheckout getPatientCheckout createCheckout getPayment downloadReceiptPdf
        getPatientStatement downloadStatementPdf listDebtors
        listExpenses listExpenseCategories createExpense getExpense updateExpense deleteExpense
        getMonthlyReport downloadMonthlyReport getDailyReport listDayPayments`,
      'clinic lab imaging store': `
        listPartnerAccounts getPartnerAccount getPartnerStatement downloadPartnerStatementPdf
        listPartnerPayments createPartnerPayment updatePartnerPayment deletePartnerPayment
        confirmPartnerPayment disputePartnerPayment
        listAccountAdjustments createAccountAdjustment updateAccountAdjustment deleteAccountAdjustment`,
    },
  },
  {
    // Orders, price requests, group buys, import and link codes; editing the price list, hours and profile
    clinicRoles: ['owner', 'frontdesk'],
    partnerRoles: ['owner', 'staff'],
    operations: {
      'clinic lab imaging store academy': `
        updateOrganisation setOrganisationHours
        addOrganisationPhoto setOrganisationCoverPhoto removeOrganisationPhoto`,
      clinic: `
        listCatalogueProducts listCatalogueCategories joinGroupBuy withdrawFromGroupBuy
        createPriceRequest acceptPriceRequest declinePriceRequest withdrawPriceRequest
        listPriceComparisons createPriceComparison getPriceComparison updatePriceComparison
        deletePriceComparison createPatientLinkCode revokePatientLinkCodes unlinkAccount
        createPriceListItem updatePriceListItem deletePriceListItem
        createConsentTemplate updateConsentTemplate deleteConsentTemplate
        setDentistHours deleteDentistHours createDaysOff updateDaysOff deleteDaysOff`,
      'clinic lab imaging store': 'listPriceRequests getPriceRequest',
      'lab imaging store': 'quotePriceRequest',
      'lab imaging': 'createCasePrice updateCasePrice deleteCasePrice',
      'clinic store': `
        listOrders createOrder getOrder changeOrderStatus listGroupBuys getGroupBuy downloadProductPhoto
        listImports createImport getImport updateImport deleteImport startImport
        downloadImportProblems`,
      store: `
        listProducts createProduct getProduct updateProduct restockProduct deleteProduct
        getOrderCounts createGroupBuy updateGroupBuy deleteGroupBuy closeGroupBuy
        listGroupBuyJoins listProductCategories`,
    },
  },
  {
    // Managing members, refunds, deleting a patient, export, the audit log, deleting the organisation
    clinicRoles: ['owner'],
    partnerRoles: ['owner'],
    operations: {
      'clinic lab imaging store academy': `
        updateMember removeMember listInvitations createInvitation revokeInvitation
        listAuditEntries previewOrganisationDeletion requestOrganisationDeletion
        getOrganisationExportSummary downloadOrganisationExport`,
      clinic: `createRefund updateRefund deleteRefund deletePatient mergePatients
        createPatientRefund updatePatientRefund deletePatientRefund deleteConsent
        getCommissionReport getDentistCommission listCommissionTerms setCommissionTerms setLabCaseCost
        listPayouts createPayout updatePayout deletePayout
        createWriteOff updateWriteOff deleteWriteOff`,
    },
  },
];

const RULES = ROWS.flatMap(({ operations, ...roles }) =>
  Object.entries(operations).map(([types, operationIds]) => ({
    ...roles,
    organisationTypes: types.split(' '),
    operationIds: operationIds.trim().split(/\s+/),
  })),
);

export const listedOperationIds = RULES.flatMap(rule => rule.operationIds);

export function getPermissionRule({ operationId }) {
  const rule = RULES.find(({ operationIds }) =>
    operationIds.includes(operationId),
  );
  if (!rule) {
    throw new Error(
      `add ${operationId} to a row of test/isolation/support/permissionTable.ts`,
    );
  }
  return rule;
}
