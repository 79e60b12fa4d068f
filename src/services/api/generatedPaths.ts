// Generated from server/openapi.json by "npm run generate". Do not edit.

import type * as Api from './generated';

export const pathTemplates = {
  getHealth: '/health',
  uploadOrganisationFile: '/organisations/{organisationId}/files',
  downloadOrganisationFile: '/organisations/{organisationId}/files/{id}',
  uploadMyFile: '/me/files',
  downloadMyFile: '/me/files/{id}',
  listChannels: '/auth/channels',
  sendCode: '/auth/code',
  signOut: '/auth/sign-out',
  changeDestination: '/me/destination',
  getAccount: '/me',
  updateAccount: '/me',
  createOrganisation: '/organisations',
  setOrganisationCoverPhoto: '/organisations/{organisationId}/cover-photo',
  removeOrganisationPhoto: '/organisations/{organisationId}/photos/{id}',
  downloadOrganisationPhoto: '/organisation-photos/{id}',
  listMembers: '/organisations/{organisationId}/members',
  listInvitations: '/organisations/{organisationId}/invitations',
  createInvitation: '/organisations/{organisationId}/invitations',
  revokeInvitation: '/organisations/{organisationId}/invitations/{id}',
  listMyInvitations: '/me/invitations',
  acceptInvitation: '/me/invitations/{id}/accept',
  declineInvitation: '/me/invitations/{id}/decline',
  pollNotifications: '/notifications',
  listInbox: '/me/notifications',
  markAllNotificationsRead: '/me/notifications/read',
  markNotificationRead: '/me/notifications/{id}/read',
  registerDevice: '/me/devices',
  listDevices: '/me/devices',
  signOutDevice: '/me/devices/{id}',
  listAuditEntries: '/organisations/{organisationId}/audit-log',
  listPatients: '/organisations/{organisationId}/patients',
  createPatient: '/organisations/{organisationId}/patients',
  listPatientDuplicates: '/organisations/{organisationId}/patient-duplicates',
  getNextFileNumber: '/organisations/{organisationId}/next-file-number',
  getPatient: '/organisations/{organisationId}/patients/{id}',
  updatePatient: '/organisations/{organisationId}/patients/{id}',
  deletePatient: '/organisations/{organisationId}/patients/{id}',
  getPatientDirectory: '/organisations/{organisationId}/patient-directory',
  listPlanItems: '/organisations/{organisationId}/patients/{id}/plan-items',
  createPlanItem: '/organisations/{organisationId}/patients/{id}/plan-items',
  createPlanItems:
    '/organisations/{organisationId}/patients/{id}/plan-items/batch',
  updatePlanItem:
    '/organisations/{organisationId}/patients/{id}/plan-items/{itemId}',
  deletePlanItem:
    '/organisations/{organisationId}/patients/{id}/plan-items/{itemId}',
  getToothChart: '/organisations/{organisationId}/patients/{id}/tooth-chart',
  listToothFindings:
    '/organisations/{organisationId}/patients/{id}/tooth-findings',
  createToothFinding:
    '/organisations/{organisationId}/patients/{id}/tooth-findings',
  createToothFindings:
    '/organisations/{organisationId}/patients/{id}/tooth-findings/batch',
  updateToothFinding:
    '/organisations/{organisationId}/patients/{id}/tooth-findings/{findingId}',
  deleteToothFinding:
    '/organisations/{organisationId}/patients/{id}/tooth-findings/{findingId}',
  listEstimates: '/organisations/{organisationId}/patients/{id}/estimates',
  createEstimate: '/organisations/{organisationId}/patients/{id}/estimates',
  updateEstimate:
    '/organisations/{organisationId}/patients/{id}/estimates/{estimateId}',
  deleteEstimate:
    '/organisations/{organisationId}/patients/{id}/estimates/{estimateId}',
  acceptEstimate:
    '/organisations/{organisationId}/patients/{id}/estimates/{estimateId}/accept',
  downloadEstimatePdf:
    '/organisations/{organisationId}/patients/{id}/estimates/{estimateId}/pdf',
  listConsentTemplates: '/organisations/{organisationId}/consent-templates',
  createConsentTemplate: '/organisations/{organisationId}/consent-templates',
  updateConsentTemplate:
    '/organisations/{organisationId}/consent-templates/{id}',
  deleteConsentTemplate:
    '/organisations/{organisationId}/consent-templates/{id}',
  listConsents: '/organisations/{organisationId}/patients/{id}/consents',
  createConsent: '/organisations/{organisationId}/patients/{id}/consents',
  getConsent:
    '/organisations/{organisationId}/patients/{id}/consents/{consentId}',
  deleteConsent:
    '/organisations/{organisationId}/patients/{id}/consents/{consentId}',
  downloadConsentPdf:
    '/organisations/{organisationId}/patients/{id}/consents/{consentId}/pdf',
  getHealthFile: '/organisations/{organisationId}/patients/{id}/health-file',
  updateHealthFile: '/organisations/{organisationId}/patients/{id}/health-file',
  recordHealthFileRead:
    '/organisations/{organisationId}/patients/{id}/health-file/reads',
  createHealthFileAttachment:
    '/organisations/{organisationId}/patients/{id}/health-file/files',
  downloadHealthFileAttachment:
    '/organisations/{organisationId}/patients/{id}/health-file/files/{fileId}',
  deleteHealthFileAttachment:
    '/organisations/{organisationId}/patients/{id}/health-file/files/{fileId}',
  listPriceListItems: '/organisations/{organisationId}/price-list-items',
  createPriceListItem: '/organisations/{organisationId}/price-list-items',
  listFrequentPriceListItems:
    '/organisations/{organisationId}/price-list-items/frequent',
  updatePriceListItem: '/organisations/{organisationId}/price-list-items/{id}',
  deletePriceListItem: '/organisations/{organisationId}/price-list-items/{id}',
  listDependants: '/me/dependants',
  createDependant: '/me/dependants',
  getDependant: '/me/dependants/{id}',
  updateDependant: '/me/dependants/{id}',
  deleteDependant: '/me/dependants/{id}',
  createPatientLinkCode:
    '/organisations/{organisationId}/patients/{id}/link-codes',
  revokePatientLinkCodes:
    '/organisations/{organisationId}/patients/{id}/link-codes',
  listLinkedAccounts: '/organisations/{organisationId}/patients/{id}/links',
  listPatientLinks: '/me/patient-links',
  createPatientLink: '/me/patient-links',
  previewPatientLink: '/me/patient-links/preview',
  getDaySchedule: '/organisations/{organisationId}/appointments',
  createAppointment: '/organisations/{organisationId}/appointments',
  listUnassignedAppointments:
    '/organisations/{organisationId}/unassigned-appointments',
  listMyBookings: '/me/bookings',
  createWalkIn: '/organisations/{organisationId}/walk-ins',
  getAppointment: '/organisations/{organisationId}/appointments/{id}',
  updateAppointment: '/organisations/{organisationId}/appointments/{id}',
  deleteAppointment: '/organisations/{organisationId}/appointments/{id}',
  previewAppointmentSeries:
    '/organisations/{organisationId}/appointment-series/preview',
  createAppointmentSeries: '/organisations/{organisationId}/appointment-series',
  cancelAppointmentSeries:
    '/organisations/{organisationId}/appointments/{id}/cancel-series',
  listAvailableSlots: '/organisations/{organisationId}/available-slots',
  listBookingWarnings: '/organisations/{organisationId}/booking-warnings',
  listVisits: '/organisations/{organisationId}/patients/{id}/visits',
  getVisitNote: '/organisations/{organisationId}/appointments/{id}/note',
  saveVisitNote: '/organisations/{organisationId}/appointments/{id}/note',
  getWorkingHours: '/organisations/{organisationId}/working-hours',
  setOrganisationHours: '/organisations/{organisationId}/working-hours',
  setDentistHours:
    '/organisations/{organisationId}/members/{userId}/working-hours',
  deleteDentistHours:
    '/organisations/{organisationId}/members/{userId}/working-hours',
  createDaysOff: '/organisations/{organisationId}/days-off',
  updateDaysOff: '/organisations/{organisationId}/days-off/{id}',
  deleteDaysOff: '/organisations/{organisationId}/days-off/{id}',
  listFollowUps: '/organisations/{organisationId}/follow-ups',
  setFollowUpStatus: '/organisations/{organisationId}/follow-ups/{id}',
  listMyAppointments: '/me/appointments',
  getMyAppointment: '/me/appointments/{id}',
  confirmMyAppointment: '/me/appointments/{id}/confirm',
  cancelMyAppointment: '/me/appointments/{id}/cancel',
  listRebookableClinics: '/me/rebookable-clinics',
  getBookableClinic: '/me/rebookable-clinics/{id}',
  listClinicFreeTimes: '/me/rebookable-clinics/{id}/free-times',
  listMyBookingRequests: '/me/booking-requests',
  createBookingRequest: '/me/booking-requests',
  createMoveRequest: '/me/appointments/{id}/move-requests',
  getMyBookingRequest: '/me/booking-requests/{id}',
  updateBookingRequest: '/me/booking-requests/{id}',
  cancelBookingRequest: '/me/booking-requests/{id}/cancel',
  listBookingRequests: '/organisations/{organisationId}/booking-requests',
  getBookingRequest: '/organisations/{organisationId}/booking-requests/{id}',
  acceptBookingRequest:
    '/organisations/{organisationId}/booking-requests/{id}/accept',
  declineBookingRequest:
    '/organisations/{organisationId}/booking-requests/{id}/decline',
  unlinkAccount: '/organisations/{organisationId}/patients/{id}/links/{linkId}',
  endPatientLink: '/me/patient-links/{id}',
  getMyRecord: '/me/patient-links/{id}',
  listInvoices: '/organisations/{organisationId}/invoices',
  createInvoice: '/organisations/{organisationId}/invoices',
  getInvoice: '/organisations/{organisationId}/invoices/{id}',
  updateInvoice: '/organisations/{organisationId}/invoices/{id}',
  deleteInvoice: '/organisations/{organisationId}/invoices/{id}',
  replaceInstalments:
    '/organisations/{organisationId}/invoices/{id}/instalments',
  issueInvoice: '/organisations/{organisationId}/invoices/{id}/issue',
  downloadInvoicePdf: '/organisations/{organisationId}/invoices/{id}/pdf',
  listWriteOffs: '/organisations/{organisationId}/invoices/{id}/write-offs',
  createWriteOff: '/organisations/{organisationId}/invoices/{id}/write-offs',
  updateWriteOff:
    '/organisations/{organisationId}/invoices/{id}/write-offs/{writeOffId}',
  deleteWriteOff:
    '/organisations/{organisationId}/invoices/{id}/write-offs/{writeOffId}',
  listInvoicePayments: '/organisations/{organisationId}/invoices/{id}/payments',
  createPayment: '/organisations/{organisationId}/invoices/{id}/payments',
  updatePayment:
    '/organisations/{organisationId}/invoices/{id}/payments/{paymentId}',
  deletePayment:
    '/organisations/{organisationId}/invoices/{id}/payments/{paymentId}',
  createRefund: '/organisations/{organisationId}/invoices/{id}/refunds',
  updateRefund:
    '/organisations/{organisationId}/invoices/{id}/refunds/{paymentId}',
  deleteRefund:
    '/organisations/{organisationId}/invoices/{id}/refunds/{paymentId}',
  takeAppointmentPayment:
    '/organisations/{organisationId}/appointments/{id}/payment',
  applyDeposit: '/organisations/{organisationId}/invoices/{id}/apply-deposit',
  voidInvoice: '/organisations/{organisationId}/invoices/{id}/void',
  getPayment: '/organisations/{organisationId}/payments/{id}',
  createPatientPayment:
    '/organisations/{organisationId}/patients/{id}/payments',
  createPatientRefund: '/organisations/{organisationId}/patients/{id}/refunds',
  updatePatientPayment:
    '/organisations/{organisationId}/patients/{id}/payments/{paymentId}',
  deletePatientPayment:
    '/organisations/{organisationId}/patients/{id}/payments/{paymentId}',
  updatePatientRefund:
    '/organisations/{organisationId}/patients/{id}/refunds/{paymentId}',
  deletePatientRefund:
    '/organisations/{organisationId}/patients/{id}/refunds/{paymentId}',
  getPatientAccount: '/organisations/{organisationId}/patients/{id}/account',
  listDebtors: '/organisations/{organisationId}/debtors',
  getPatientStatement:
    '/organisations/{organisationId}/patients/{id}/statement',
  downloadStatementPdf:
    '/organisations/{organisationId}/patients/{id}/statement/pdf',
  downloadReceiptPdf: '/organisations/{organisationId}/payments/{id}/receipt',
  getAppointmentCheckout:
    '/organisations/{organisationId}/appointments/{id}/checkout',
  getPatientCheckout: '/organisations/{organisationId}/patients/{id}/checkout',
  createCheckout: '/organisations/{organisationId}/patients/{id}/checkout',
  listDueInstalments: '/organisations/{organisationId}/instalments',
  listExpenses: '/organisations/{organisationId}/expenses',
  createExpense: '/organisations/{organisationId}/expenses',
  listExpenseCategories: '/organisations/{organisationId}/expense-categories',
  getExpense: '/organisations/{organisationId}/expenses/{id}',
  updateExpense: '/organisations/{organisationId}/expenses/{id}',
  deleteExpense: '/organisations/{organisationId}/expenses/{id}',
  listPartners: '/organisations/{organisationId}/partners',
  getPartner: '/organisations/{organisationId}/partners/{id}',
  listCustomers: '/organisations/{organisationId}/customers',
  createCustomer: '/organisations/{organisationId}/customers',
  updateCustomer: '/organisations/{organisationId}/customers/{id}',
  deleteCustomer: '/organisations/{organisationId}/customers/{id}',
  listCaseSenders: '/organisations/{organisationId}/case-senders',
  listCasePrices: '/organisations/{organisationId}/case-prices',
  createCasePrice: '/organisations/{organisationId}/case-prices',
  updateCasePrice: '/organisations/{organisationId}/case-prices/{id}',
  deleteCasePrice: '/organisations/{organisationId}/case-prices/{id}',
  listLabCases: '/organisations/{organisationId}/lab-cases',
  createLabCase: '/organisations/{organisationId}/lab-cases',
  getLabCase: '/organisations/{organisationId}/lab-cases/{id}',
  updateLabCase: '/organisations/{organisationId}/lab-cases/{id}',
  withdrawLabCase: '/organisations/{organisationId}/lab-cases/{id}',
  moveLabCases: '/organisations/{organisationId}/lab-case-moves',
  getLabCaseCounts: '/organisations/{organisationId}/lab-case-counts',
  listExternalProviders: '/organisations/{organisationId}/external-providers',
  getLabCaseDefaults: '/organisations/{organisationId}/lab-case-defaults',
  previewLabCasePrice: '/organisations/{organisationId}/lab-case-price',
  createLabCaseComment:
    '/organisations/{organisationId}/lab-cases/{id}/comments',
  updateLabCaseComment:
    '/organisations/{organisationId}/lab-cases/{id}/comments/{commentId}',
  deleteLabCaseComment:
    '/organisations/{organisationId}/lab-cases/{id}/comments/{commentId}',
  getLabCaseFile:
    '/organisations/{organisationId}/lab-cases/{id}/files/{fileId}',
  addLabCaseResult: '/organisations/{organisationId}/lab-cases/{id}/results',
  removeLabCaseResult:
    '/organisations/{organisationId}/lab-cases/{id}/results/{fileId}',
  saveLabCaseResults:
    '/organisations/{organisationId}/lab-cases/{id}/save-results',
  listPriceRequests: '/organisations/{organisationId}/price-requests',
  createPriceRequest: '/organisations/{organisationId}/price-requests',
  getPriceRequest: '/organisations/{organisationId}/price-requests/{id}',
  quotePriceRequest: '/organisations/{organisationId}/price-requests/{id}',
  withdrawPriceRequest: '/organisations/{organisationId}/price-requests/{id}',
  acceptPriceRequest:
    '/organisations/{organisationId}/price-requests/{id}/accept',
  declinePriceRequest:
    '/organisations/{organisationId}/price-requests/{id}/decline',
  listPriceComparisons: '/organisations/{organisationId}/price-comparisons',
  createPriceComparison: '/organisations/{organisationId}/price-comparisons',
  getPriceComparison: '/organisations/{organisationId}/price-comparisons/{id}',
  updatePriceComparison:
    '/organisations/{organisationId}/price-comparisons/{id}',
  deletePriceComparison:
    '/organisations/{organisationId}/price-comparisons/{id}',
  listProducts: '/organisations/{organisationId}/products',
  createProduct: '/organisations/{organisationId}/products',
  getProduct: '/organisations/{organisationId}/products/{id}',
  updateProduct: '/organisations/{organisationId}/products/{id}',
  deleteProduct: '/organisations/{organisationId}/products/{id}',
  restockProduct: '/organisations/{organisationId}/products/{id}/restock',
  listCatalogueProducts:
    '/organisations/{organisationId}/partners/{id}/products',
  listProductCategories: '/organisations/{organisationId}/product-categories',
  listCatalogueCategories:
    '/organisations/{organisationId}/partners/{id}/product-categories',
  downloadProductPhoto: '/organisations/{organisationId}/product-photos/{id}',
  listOrders: '/organisations/{organisationId}/orders',
  createOrder: '/organisations/{organisationId}/orders',
  getOrderCounts: '/organisations/{organisationId}/order-counts',
  getOrder: '/organisations/{organisationId}/orders/{id}',
  changeOrderStatus: '/organisations/{organisationId}/orders/{id}',
  listGroupBuys: '/organisations/{organisationId}/group-buys',
  createGroupBuy: '/organisations/{organisationId}/group-buys',
  getGroupBuy: '/organisations/{organisationId}/group-buys/{id}',
  updateGroupBuy: '/organisations/{organisationId}/group-buys/{id}',
  deleteGroupBuy: '/organisations/{organisationId}/group-buys/{id}',
  closeGroupBuy: '/organisations/{organisationId}/group-buys/{id}/close',
  listGroupBuyJoins: '/organisations/{organisationId}/group-buys/{id}/joins',
  joinGroupBuy: '/organisations/{organisationId}/group-buys/{id}/joins',
  withdrawFromGroupBuy: '/organisations/{organisationId}/group-buys/{id}/joins',
  listPartnerAccounts: '/organisations/{organisationId}/partner-accounts',
  getPartnerAccount:
    '/organisations/{organisationId}/partner-accounts/{partnerId}',
  getPartnerStatement:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/statement',
  downloadPartnerStatementPdf:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/statement/pdf',
  listPartnerPayments:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/payments',
  createPartnerPayment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/payments',
  updatePartnerPayment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/payments/{id}',
  deletePartnerPayment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/payments/{id}',
  confirmPartnerPayment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/payments/{id}/confirm',
  disputePartnerPayment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/payments/{id}/dispute',
  listAccountAdjustments:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/adjustments',
  createAccountAdjustment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/adjustments',
  updateAccountAdjustment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/adjustments/{id}',
  deleteAccountAdjustment:
    '/organisations/{organisationId}/partner-accounts/{partnerId}/adjustments/{id}',
  listExploreListings: '/explore/organisations',
  getExploreListing: '/explore/organisations/{id}',
  listExploreClusters: '/explore/clusters',
  getExploreBounds: '/explore/bounds',
  getDentistProfile: '/me/dentist-profile',
  saveDentistProfile: '/me/dentist-profile',
  deleteDentistProfile: '/me/dentist-profile',
  listProfileCases: '/me/profile-cases',
  createProfileCase: '/me/profile-cases',
  getProfileCase: '/me/profile-cases/{id}',
  updateProfileCase: '/me/profile-cases/{id}',
  deleteProfileCase: '/me/profile-cases/{id}',
  getPublicPage: '/d/{slug}',
  getPublicPagePhoto: '/d/{slug}/photos/{fileId}',
  getPagePreviewLink: '/me/dentist-profile/preview',
  getPagePreview: '/page-previews/{token}',
  getPagePreviewPhoto: '/page-previews/{token}/photos/{fileId}',
  getPublicPageAsset: '/assets/{name}',
  getSitemap: '/sitemap.xml',
  getRobots: '/robots.txt',
  getPrivacyPage: '/privacy',
  getAccountDeletionPage: '/account-deletion',
  listCourses: '/organisations/{organisationId}/courses',
  createCourse: '/organisations/{organisationId}/courses',
  getCourse: '/organisations/{organisationId}/courses/{id}',
  updateCourse: '/organisations/{organisationId}/courses/{id}',
  deleteCourse: '/organisations/{organisationId}/courses/{id}',
  listOpenCourses: '/explore/courses',
  getCourseListing: '/explore/courses/{id}',
  listCourseParticipants:
    '/organisations/{organisationId}/courses/{id}/enrolments',
  addCourseParticipant:
    '/organisations/{organisationId}/courses/{id}/enrolments',
  downloadCourseParticipants:
    '/organisations/{organisationId}/courses/{id}/enrolments/xlsx',
  updateCourseParticipant:
    '/organisations/{organisationId}/courses/{id}/enrolments/{enrolmentId}',
  deleteCourseParticipant:
    '/organisations/{organisationId}/courses/{id}/enrolments/{enrolmentId}',
  listMyEnrolments: '/me/enrolments',
  createEnrolment: '/me/enrolments',
  getMyEnrolment: '/me/enrolments/{id}',
  cancelMyEnrolment: '/me/enrolments/{id}/cancel',
  getToday: '/organisations/{organisationId}/today',
  getAppointmentOverview:
    '/organisations/{organisationId}/appointments/{id}/overview',
  getMonthlyReport: '/organisations/{organisationId}/reports/monthly',
  downloadMonthlyReport: '/organisations/{organisationId}/reports/monthly/xlsx',
  getDailyReport: '/organisations/{organisationId}/reports/daily',
  listDayPayments: '/organisations/{organisationId}/payments',
  getCommissionReport: '/organisations/{organisationId}/commissions',
  getDentistCommission: '/organisations/{organisationId}/commissions/{userId}',
  listCommissionTerms:
    '/organisations/{organisationId}/members/{userId}/commission-terms',
  setCommissionTerms:
    '/organisations/{organisationId}/members/{userId}/commission-terms',
  setLabCaseCost: '/organisations/{organisationId}/lab-cases/{id}/cost',
  listMyEarnings: '/me/earnings',
  getMyClinicEarnings: '/me/earnings/{id}',
  listPayouts: '/organisations/{organisationId}/members/{userId}/payouts',
  createPayout: '/organisations/{organisationId}/members/{userId}/payouts',
  updatePayout: '/organisations/{organisationId}/members/{userId}/payouts/{id}',
  deletePayout: '/organisations/{organisationId}/members/{userId}/payouts/{id}',
  listMyPlanItems: '/me/patient-links/{id}/plan-items',
  listMyInvoices: '/me/patient-links/{id}/invoices',
  downloadMyInvoicePdf: '/me/patient-links/{id}/invoices/{invoiceId}/pdf',
  getMyHealthFile: '/me/patient-links/{id}/health-file',
  downloadMyHealthFileAttachment:
    '/me/patient-links/{id}/health-file/files/{fileId}',
  getMyToothChart: '/me/patient-links/{id}/tooth-chart',
  listMyEstimates: '/me/patient-links/{id}/estimates',
  downloadMyEstimatePdf: '/me/patient-links/{id}/estimates/{estimateId}/pdf',
  listMyConsents: '/me/patient-links/{id}/consents',
  downloadMyConsentPdf: '/me/patient-links/{id}/consents/{consentId}/pdf',
  getOfflineDays: '/organisations/{organisationId}/offline-days',
  getOfflinePatients: '/organisations/{organisationId}/offline-patients',
  getMyPatientAccount: '/me/patient-links/{id}/account',
  getMyStatement: '/me/patient-links/{id}/statement',
  downloadMyStatementPdf: '/me/patient-links/{id}/statement/pdf',
  downloadMyReceiptPdf: '/me/patient-links/{id}/payments/{paymentId}/receipt',
  verifyCode: '/auth/verify',
  updateMember: '/organisations/{organisationId}/members/{userId}',
  removeMember: '/organisations/{organisationId}/members/{userId}',
  leaveOrganisation: '/organisations/{organisationId}/leave',
  getOrganisation: '/organisations/{organisationId}',
  updateOrganisation: '/organisations/{organisationId}',
  addOrganisationPhoto: '/organisations/{organisationId}/photos',
  mergePatients: '/organisations/{organisationId}/patients/{id}/merge',
  previewAccountDeletion: '/me/deletion',
  requestAccountDeletion: '/me/deletion',
  previewOrganisationDeletion: '/organisations/{organisationId}/deletion',
  requestOrganisationDeletion: '/organisations/{organisationId}/deletion',
  listDeletedOrganisations: '/me/deleted-organisations',
  restoreOrganisation: '/me/deleted-organisations/{id}/restore',
  listImports: '/organisations/{organisationId}/imports',
  createImport: '/organisations/{organisationId}/imports',
  getImport: '/organisations/{organisationId}/imports/{id}',
  updateImport: '/organisations/{organisationId}/imports/{id}',
  deleteImport: '/organisations/{organisationId}/imports/{id}',
  startImport: '/organisations/{organisationId}/imports/{id}/start',
  downloadImportProblems:
    '/organisations/{organisationId}/imports/{id}/problems',
  getOrganisationExportSummary:
    '/organisations/{organisationId}/export/summary',
  downloadOrganisationExport: '/organisations/{organisationId}/export',
  getMyExportSummary: '/me/export/summary',
  downloadMyExport: '/me/export',
};

/** The path and query parameters of each operation. */
export interface UrlParameters {
  getHealth: Record<string, never>;
  uploadOrganisationFile: Pick<
    Api.UploadOrganisationFileApiArg,
    'organisationId'
  >;
  downloadOrganisationFile: Pick<
    Api.DownloadOrganisationFileApiArg,
    'organisationId' | 'id' | 'variant'
  >;
  uploadMyFile: Record<string, never>;
  downloadMyFile: Pick<Api.DownloadMyFileApiArg, 'id' | 'variant'>;
  listChannels: Record<string, never>;
  sendCode: Record<string, never>;
  signOut: Record<string, never>;
  changeDestination: Record<string, never>;
  getAccount: Record<string, never>;
  updateAccount: Record<string, never>;
  createOrganisation: Record<string, never>;
  setOrganisationCoverPhoto: Pick<
    Api.SetOrganisationCoverPhotoApiArg,
    'organisationId'
  >;
  removeOrganisationPhoto: Pick<
    Api.RemoveOrganisationPhotoApiArg,
    'organisationId' | 'id'
  >;
  downloadOrganisationPhoto: Pick<
    Api.DownloadOrganisationPhotoApiArg,
    'id' | 'variant'
  >;
  listMembers: Pick<Api.ListMembersApiArg, 'organisationId'>;
  listInvitations: Pick<Api.ListInvitationsApiArg, 'organisationId'>;
  createInvitation: Pick<Api.CreateInvitationApiArg, 'organisationId'>;
  revokeInvitation: Pick<Api.RevokeInvitationApiArg, 'organisationId' | 'id'>;
  listMyInvitations: Record<string, never>;
  acceptInvitation: Pick<Api.AcceptInvitationApiArg, 'id'>;
  declineInvitation: Pick<Api.DeclineInvitationApiArg, 'id'>;
  pollNotifications: Pick<
    Api.PollNotificationsApiArg,
    'cursor' | 'changeCursor' | 'waitSeconds' | 'unreadCount'
  >;
  listInbox: Pick<Api.ListInboxApiArg, 'cursor' | 'limit'>;
  markAllNotificationsRead: Record<string, never>;
  markNotificationRead: Pick<Api.MarkNotificationReadApiArg, 'id'>;
  registerDevice: Record<string, never>;
  listDevices: Pick<Api.ListDevicesApiArg, 'cursor' | 'limit'>;
  signOutDevice: Pick<Api.SignOutDeviceApiArg, 'id'>;
  listAuditEntries: Pick<
    Api.ListAuditEntriesApiArg,
    'organisationId' | 'cursor' | 'limit' | 'category'
  >;
  listPatients: Pick<
    Api.ListPatientsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'query' | 'status'
  >;
  createPatient: Pick<Api.CreatePatientApiArg, 'organisationId'>;
  listPatientDuplicates: Pick<
    Api.ListPatientDuplicatesApiArg,
    'organisationId' | 'name' | 'phone' | 'birthDate'
  >;
  getNextFileNumber: Pick<Api.GetNextFileNumberApiArg, 'organisationId'>;
  getPatient: Pick<Api.GetPatientApiArg, 'organisationId' | 'id'>;
  updatePatient: Pick<Api.UpdatePatientApiArg, 'organisationId' | 'id'>;
  deletePatient: Pick<Api.DeletePatientApiArg, 'organisationId' | 'id'>;
  getPatientDirectory: Pick<
    Api.GetPatientDirectoryApiArg,
    'organisationId' | 'cursor' | 'limit'
  >;
  listPlanItems: Pick<Api.ListPlanItemsApiArg, 'organisationId' | 'id'>;
  createPlanItem: Pick<Api.CreatePlanItemApiArg, 'organisationId' | 'id'>;
  createPlanItems: Pick<Api.CreatePlanItemsApiArg, 'organisationId' | 'id'>;
  updatePlanItem: Pick<
    Api.UpdatePlanItemApiArg,
    'organisationId' | 'id' | 'itemId'
  >;
  deletePlanItem: Pick<
    Api.DeletePlanItemApiArg,
    'organisationId' | 'id' | 'itemId'
  >;
  getToothChart: Pick<Api.GetToothChartApiArg, 'organisationId' | 'id'>;
  listToothFindings: Pick<Api.ListToothFindingsApiArg, 'organisationId' | 'id'>;
  createToothFinding: Pick<
    Api.CreateToothFindingApiArg,
    'organisationId' | 'id'
  >;
  createToothFindings: Pick<
    Api.CreateToothFindingsApiArg,
    'organisationId' | 'id'
  >;
  updateToothFinding: Pick<
    Api.UpdateToothFindingApiArg,
    'organisationId' | 'id' | 'findingId'
  >;
  deleteToothFinding: Pick<
    Api.DeleteToothFindingApiArg,
    'organisationId' | 'id' | 'findingId'
  >;
  listEstimates: Pick<Api.ListEstimatesApiArg, 'organisationId' | 'id'>;
  createEstimate: Pick<Api.CreateEstimateApiArg, 'organisationId' | 'id'>;
  updateEstimate: Pick<
    Api.UpdateEstimateApiArg,
    'organisationId' | 'id' | 'estimateId'
  >;
  deleteEstimate: Pick<
    Api.DeleteEstimateApiArg,
    'organisationId' | 'id' | 'estimateId'
  >;
  acceptEstimate: Pick<
    Api.AcceptEstimateApiArg,
    'organisationId' | 'id' | 'estimateId'
  >;
  downloadEstimatePdf: Pick<
    Api.DownloadEstimatePdfApiArg,
    'organisationId' | 'id' | 'estimateId' | 'locale'
  >;
  listConsentTemplates: Pick<Api.ListConsentTemplatesApiArg, 'organisationId'>;
  createConsentTemplate: Pick<
    Api.CreateConsentTemplateApiArg,
    'organisationId'
  >;
  updateConsentTemplate: Pick<
    Api.UpdateConsentTemplateApiArg,
    'organisationId' | 'id'
  >;
  deleteConsentTemplate: Pick<
    Api.DeleteConsentTemplateApiArg,
    'organisationId' | 'id'
  >;
  listConsents: Pick<Api.ListConsentsApiArg, 'organisationId' | 'id'>;
  createConsent: Pick<Api.CreateConsentApiArg, 'organisationId' | 'id'>;
  getConsent: Pick<Api.GetConsentApiArg, 'organisationId' | 'id' | 'consentId'>;
  deleteConsent: Pick<
    Api.DeleteConsentApiArg,
    'organisationId' | 'id' | 'consentId'
  >;
  downloadConsentPdf: Pick<
    Api.DownloadConsentPdfApiArg,
    'organisationId' | 'id' | 'consentId'
  >;
  getHealthFile: Pick<Api.GetHealthFileApiArg, 'organisationId' | 'id'>;
  updateHealthFile: Pick<Api.UpdateHealthFileApiArg, 'organisationId' | 'id'>;
  recordHealthFileRead: Pick<
    Api.RecordHealthFileReadApiArg,
    'organisationId' | 'id'
  >;
  createHealthFileAttachment: Pick<
    Api.CreateHealthFileAttachmentApiArg,
    'organisationId' | 'id'
  >;
  downloadHealthFileAttachment: Pick<
    Api.DownloadHealthFileAttachmentApiArg,
    'organisationId' | 'id' | 'fileId' | 'variant'
  >;
  deleteHealthFileAttachment: Pick<
    Api.DeleteHealthFileAttachmentApiArg,
    'organisationId' | 'id' | 'fileId'
  >;
  listPriceListItems: Pick<Api.ListPriceListItemsApiArg, 'organisationId'>;
  createPriceListItem: Pick<Api.CreatePriceListItemApiArg, 'organisationId'>;
  listFrequentPriceListItems: Pick<
    Api.ListFrequentPriceListItemsApiArg,
    'organisationId'
  >;
  updatePriceListItem: Pick<
    Api.UpdatePriceListItemApiArg,
    'organisationId' | 'id'
  >;
  deletePriceListItem: Pick<
    Api.DeletePriceListItemApiArg,
    'organisationId' | 'id'
  >;
  listDependants: Record<string, never>;
  createDependant: Record<string, never>;
  getDependant: Pick<Api.GetDependantApiArg, 'id'>;
  updateDependant: Pick<Api.UpdateDependantApiArg, 'id'>;
  deleteDependant: Pick<Api.DeleteDependantApiArg, 'id'>;
  createPatientLinkCode: Pick<
    Api.CreatePatientLinkCodeApiArg,
    'organisationId' | 'id'
  >;
  revokePatientLinkCodes: Pick<
    Api.RevokePatientLinkCodesApiArg,
    'organisationId' | 'id'
  >;
  listLinkedAccounts: Pick<
    Api.ListLinkedAccountsApiArg,
    'organisationId' | 'id'
  >;
  listPatientLinks: Record<string, never>;
  createPatientLink: Record<string, never>;
  previewPatientLink: Record<string, never>;
  getDaySchedule: Pick<
    Api.GetDayScheduleApiArg,
    'organisationId' | 'date' | 'dentistUserId'
  >;
  createAppointment: Pick<Api.CreateAppointmentApiArg, 'organisationId'>;
  listUnassignedAppointments: Pick<
    Api.ListUnassignedAppointmentsApiArg,
    'organisationId' | 'cursor' | 'limit'
  >;
  listMyBookings: Pick<Api.ListMyBookingsApiArg, 'cursor' | 'limit'>;
  createWalkIn: Pick<Api.CreateWalkInApiArg, 'organisationId'>;
  getAppointment: Pick<Api.GetAppointmentApiArg, 'organisationId' | 'id'>;
  updateAppointment: Pick<Api.UpdateAppointmentApiArg, 'organisationId' | 'id'>;
  deleteAppointment: Pick<Api.DeleteAppointmentApiArg, 'organisationId' | 'id'>;
  previewAppointmentSeries: Pick<
    Api.PreviewAppointmentSeriesApiArg,
    | 'organisationId'
    | 'patientId'
    | 'dentistUserId'
    | 'start'
    | 'durationMin'
    | 'unit'
    | 'interval'
    | 'count'
  >;
  createAppointmentSeries: Pick<
    Api.CreateAppointmentSeriesApiArg,
    'organisationId'
  >;
  cancelAppointmentSeries: Pick<
    Api.CancelAppointmentSeriesApiArg,
    'organisationId' | 'id'
  >;
  listAvailableSlots: Pick<
    Api.ListAvailableSlotsApiArg,
    | 'organisationId'
    | 'date'
    | 'durationMin'
    | 'dentistUserId'
    | 'appointmentId'
  >;
  listBookingWarnings: Pick<
    Api.ListBookingWarningsApiArg,
    | 'organisationId'
    | 'patientId'
    | 'dentistUserId'
    | 'start'
    | 'durationMin'
    | 'appointmentId'
  >;
  listVisits: Pick<
    Api.ListVisitsApiArg,
    'organisationId' | 'id' | 'cursor' | 'limit'
  >;
  getVisitNote: Pick<Api.GetVisitNoteApiArg, 'organisationId' | 'id'>;
  saveVisitNote: Pick<Api.SaveVisitNoteApiArg, 'organisationId' | 'id'>;
  getWorkingHours: Pick<Api.GetWorkingHoursApiArg, 'organisationId'>;
  setOrganisationHours: Pick<Api.SetOrganisationHoursApiArg, 'organisationId'>;
  setDentistHours: Pick<Api.SetDentistHoursApiArg, 'organisationId' | 'userId'>;
  deleteDentistHours: Pick<
    Api.DeleteDentistHoursApiArg,
    'organisationId' | 'userId'
  >;
  createDaysOff: Pick<Api.CreateDaysOffApiArg, 'organisationId'>;
  updateDaysOff: Pick<Api.UpdateDaysOffApiArg, 'organisationId' | 'id'>;
  deleteDaysOff: Pick<Api.DeleteDaysOffApiArg, 'organisationId' | 'id'>;
  listFollowUps: Pick<
    Api.ListFollowUpsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'kind' | 'status'
  >;
  setFollowUpStatus: Pick<Api.SetFollowUpStatusApiArg, 'organisationId' | 'id'>;
  listMyAppointments: Pick<Api.ListMyAppointmentsApiArg, 'cursor' | 'limit'>;
  getMyAppointment: Pick<Api.GetMyAppointmentApiArg, 'id'>;
  confirmMyAppointment: Pick<Api.ConfirmMyAppointmentApiArg, 'id'>;
  cancelMyAppointment: Pick<Api.CancelMyAppointmentApiArg, 'id'>;
  listRebookableClinics: Record<string, never>;
  getBookableClinic: Pick<Api.GetBookableClinicApiArg, 'id'>;
  listClinicFreeTimes: Pick<
    Api.ListClinicFreeTimesApiArg,
    | 'id'
    | 'date'
    | 'dentistUserId'
    | 'durationMin'
    | 'personCount'
    | 'movedAppointmentId'
  >;
  listMyBookingRequests: Pick<
    Api.ListMyBookingRequestsApiArg,
    'cursor' | 'limit' | 'status'
  >;
  createBookingRequest: Record<string, never>;
  createMoveRequest: Pick<Api.CreateMoveRequestApiArg, 'id'>;
  getMyBookingRequest: Pick<Api.GetMyBookingRequestApiArg, 'id'>;
  updateBookingRequest: Pick<Api.UpdateBookingRequestApiArg, 'id'>;
  cancelBookingRequest: Pick<Api.CancelBookingRequestApiArg, 'id'>;
  listBookingRequests: Pick<
    Api.ListBookingRequestsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'state'
  >;
  getBookingRequest: Pick<Api.GetBookingRequestApiArg, 'organisationId' | 'id'>;
  acceptBookingRequest: Pick<
    Api.AcceptBookingRequestApiArg,
    'organisationId' | 'id'
  >;
  declineBookingRequest: Pick<
    Api.DeclineBookingRequestApiArg,
    'organisationId' | 'id'
  >;
  unlinkAccount: Pick<
    Api.UnlinkAccountApiArg,
    'organisationId' | 'id' | 'linkId'
  >;
  endPatientLink: Pick<Api.EndPatientLinkApiArg, 'id'>;
  getMyRecord: Pick<Api.GetMyRecordApiArg, 'id'>;
  listInvoices: Pick<
    Api.ListInvoicesApiArg,
    'organisationId' | 'cursor' | 'limit' | 'query' | 'status' | 'patientId'
  >;
  createInvoice: Pick<Api.CreateInvoiceApiArg, 'organisationId'>;
  getInvoice: Pick<Api.GetInvoiceApiArg, 'organisationId' | 'id'>;
  updateInvoice: Pick<Api.UpdateInvoiceApiArg, 'organisationId' | 'id'>;
  deleteInvoice: Pick<Api.DeleteInvoiceApiArg, 'organisationId' | 'id'>;
  replaceInstalments: Pick<
    Api.ReplaceInstalmentsApiArg,
    'organisationId' | 'id'
  >;
  issueInvoice: Pick<Api.IssueInvoiceApiArg, 'organisationId' | 'id'>;
  downloadInvoicePdf: Pick<
    Api.DownloadInvoicePdfApiArg,
    'organisationId' | 'id' | 'locale'
  >;
  listWriteOffs: Pick<Api.ListWriteOffsApiArg, 'organisationId' | 'id'>;
  createWriteOff: Pick<Api.CreateWriteOffApiArg, 'organisationId' | 'id'>;
  updateWriteOff: Pick<
    Api.UpdateWriteOffApiArg,
    'organisationId' | 'id' | 'writeOffId'
  >;
  deleteWriteOff: Pick<
    Api.DeleteWriteOffApiArg,
    'organisationId' | 'id' | 'writeOffId'
  >;
  listInvoicePayments: Pick<
    Api.ListInvoicePaymentsApiArg,
    'organisationId' | 'id'
  >;
  createPayment: Pick<Api.CreatePaymentApiArg, 'organisationId' | 'id'>;
  updatePayment: Pick<
    Api.UpdatePaymentApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  deletePayment: Pick<
    Api.DeletePaymentApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  createRefund: Pick<Api.CreateRefundApiArg, 'organisationId' | 'id'>;
  updateRefund: Pick<
    Api.UpdateRefundApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  deleteRefund: Pick<
    Api.DeleteRefundApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  takeAppointmentPayment: Pick<
    Api.TakeAppointmentPaymentApiArg,
    'organisationId' | 'id'
  >;
  applyDeposit: Pick<Api.ApplyDepositApiArg, 'organisationId' | 'id'>;
  voidInvoice: Pick<Api.VoidInvoiceApiArg, 'organisationId' | 'id'>;
  getPayment: Pick<Api.GetPaymentApiArg, 'organisationId' | 'id'>;
  createPatientPayment: Pick<
    Api.CreatePatientPaymentApiArg,
    'organisationId' | 'id'
  >;
  createPatientRefund: Pick<
    Api.CreatePatientRefundApiArg,
    'organisationId' | 'id'
  >;
  updatePatientPayment: Pick<
    Api.UpdatePatientPaymentApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  deletePatientPayment: Pick<
    Api.DeletePatientPaymentApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  updatePatientRefund: Pick<
    Api.UpdatePatientRefundApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  deletePatientRefund: Pick<
    Api.DeletePatientRefundApiArg,
    'organisationId' | 'id' | 'paymentId'
  >;
  getPatientAccount: Pick<Api.GetPatientAccountApiArg, 'organisationId' | 'id'>;
  listDebtors: Pick<
    Api.ListDebtorsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'sort'
  >;
  getPatientStatement: Pick<
    Api.GetPatientStatementApiArg,
    'organisationId' | 'id'
  >;
  downloadStatementPdf: Pick<
    Api.DownloadStatementPdfApiArg,
    'organisationId' | 'id' | 'locale'
  >;
  downloadReceiptPdf: Pick<
    Api.DownloadReceiptPdfApiArg,
    'organisationId' | 'id' | 'locale'
  >;
  getAppointmentCheckout: Pick<
    Api.GetAppointmentCheckoutApiArg,
    'organisationId' | 'id'
  >;
  getPatientCheckout: Pick<
    Api.GetPatientCheckoutApiArg,
    'organisationId' | 'id'
  >;
  createCheckout: Pick<Api.CreateCheckoutApiArg, 'organisationId' | 'id'>;
  listDueInstalments: Pick<
    Api.ListDueInstalmentsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'status'
  >;
  listExpenses: Pick<
    Api.ListExpensesApiArg,
    'organisationId' | 'cursor' | 'limit' | 'category'
  >;
  createExpense: Pick<Api.CreateExpenseApiArg, 'organisationId'>;
  listExpenseCategories: Pick<
    Api.ListExpenseCategoriesApiArg,
    'organisationId'
  >;
  getExpense: Pick<Api.GetExpenseApiArg, 'organisationId' | 'id'>;
  updateExpense: Pick<Api.UpdateExpenseApiArg, 'organisationId' | 'id'>;
  deleteExpense: Pick<Api.DeleteExpenseApiArg, 'organisationId' | 'id'>;
  listPartners: Pick<
    Api.ListPartnersApiArg,
    'organisationId' | 'cursor' | 'limit' | 'type' | 'query'
  >;
  getPartner: Pick<Api.GetPartnerApiArg, 'organisationId' | 'id'>;
  listCustomers: Pick<
    Api.ListCustomersApiArg,
    'organisationId' | 'cursor' | 'limit' | 'query'
  >;
  createCustomer: Pick<Api.CreateCustomerApiArg, 'organisationId'>;
  updateCustomer: Pick<Api.UpdateCustomerApiArg, 'organisationId' | 'id'>;
  deleteCustomer: Pick<Api.DeleteCustomerApiArg, 'organisationId' | 'id'>;
  listCaseSenders: Pick<
    Api.ListCaseSendersApiArg,
    'organisationId' | 'cursor' | 'limit' | 'query'
  >;
  listCasePrices: Pick<
    Api.ListCasePricesApiArg,
    'organisationId' | 'cursor' | 'limit'
  >;
  createCasePrice: Pick<Api.CreateCasePriceApiArg, 'organisationId'>;
  updateCasePrice: Pick<Api.UpdateCasePriceApiArg, 'organisationId' | 'id'>;
  deleteCasePrice: Pick<Api.DeleteCasePriceApiArg, 'organisationId' | 'id'>;
  listLabCases: Pick<
    Api.ListLabCasesApiArg,
    | 'organisationId'
    | 'cursor'
    | 'limit'
    | 'partnerId'
    | 'dueBy'
    | 'technicianUserId'
    | 'status'
    | 'kind'
    | 'patientId'
    | 'externalProviderName'
    | 'deliveredMonth'
    | 'query'
  >;
  createLabCase: Pick<Api.CreateLabCaseApiArg, 'organisationId'>;
  getLabCase: Pick<Api.GetLabCaseApiArg, 'organisationId' | 'id'>;
  updateLabCase: Pick<Api.UpdateLabCaseApiArg, 'organisationId' | 'id'>;
  withdrawLabCase: Pick<Api.WithdrawLabCaseApiArg, 'organisationId' | 'id'>;
  moveLabCases: Pick<Api.MoveLabCasesApiArg, 'organisationId'>;
  getLabCaseCounts: Pick<
    Api.GetLabCaseCountsApiArg,
    'organisationId' | 'partnerId' | 'dueBy' | 'technicianUserId'
  >;
  listExternalProviders: Pick<
    Api.ListExternalProvidersApiArg,
    'organisationId' | 'kind'
  >;
  getLabCaseDefaults: Pick<
    Api.GetLabCaseDefaultsApiArg,
    'organisationId' | 'planItemId'
  >;
  previewLabCasePrice: Pick<
    Api.PreviewLabCasePriceApiArg,
    | 'organisationId'
    | 'partnerId'
    | 'priceRequestId'
    | 'workType'
    | 'material'
    | 'studyType'
    | 'toothCount'
  >;
  createLabCaseComment: Pick<
    Api.CreateLabCaseCommentApiArg,
    'organisationId' | 'id'
  >;
  updateLabCaseComment: Pick<
    Api.UpdateLabCaseCommentApiArg,
    'organisationId' | 'id' | 'commentId'
  >;
  deleteLabCaseComment: Pick<
    Api.DeleteLabCaseCommentApiArg,
    'organisationId' | 'id' | 'commentId'
  >;
  getLabCaseFile: Pick<
    Api.GetLabCaseFileApiArg,
    'organisationId' | 'id' | 'fileId' | 'variant'
  >;
  addLabCaseResult: Pick<Api.AddLabCaseResultApiArg, 'organisationId' | 'id'>;
  removeLabCaseResult: Pick<
    Api.RemoveLabCaseResultApiArg,
    'organisationId' | 'id' | 'fileId'
  >;
  saveLabCaseResults: Pick<
    Api.SaveLabCaseResultsApiArg,
    'organisationId' | 'id'
  >;
  listPriceRequests: Pick<
    Api.ListPriceRequestsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'status'
  >;
  createPriceRequest: Pick<Api.CreatePriceRequestApiArg, 'organisationId'>;
  getPriceRequest: Pick<Api.GetPriceRequestApiArg, 'organisationId' | 'id'>;
  quotePriceRequest: Pick<Api.QuotePriceRequestApiArg, 'organisationId' | 'id'>;
  withdrawPriceRequest: Pick<
    Api.WithdrawPriceRequestApiArg,
    'organisationId' | 'id'
  >;
  acceptPriceRequest: Pick<
    Api.AcceptPriceRequestApiArg,
    'organisationId' | 'id'
  >;
  declinePriceRequest: Pick<
    Api.DeclinePriceRequestApiArg,
    'organisationId' | 'id'
  >;
  listPriceComparisons: Pick<
    Api.ListPriceComparisonsApiArg,
    'organisationId' | 'cursor' | 'limit'
  >;
  createPriceComparison: Pick<
    Api.CreatePriceComparisonApiArg,
    'organisationId'
  >;
  getPriceComparison: Pick<
    Api.GetPriceComparisonApiArg,
    'organisationId' | 'id'
  >;
  updatePriceComparison: Pick<
    Api.UpdatePriceComparisonApiArg,
    'organisationId' | 'id'
  >;
  deletePriceComparison: Pick<
    Api.DeletePriceComparisonApiArg,
    'organisationId' | 'id'
  >;
  listProducts: Pick<
    Api.ListProductsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'query' | 'category' | 'stockLevel'
  >;
  createProduct: Pick<Api.CreateProductApiArg, 'organisationId'>;
  getProduct: Pick<Api.GetProductApiArg, 'organisationId' | 'id'>;
  updateProduct: Pick<Api.UpdateProductApiArg, 'organisationId' | 'id'>;
  deleteProduct: Pick<Api.DeleteProductApiArg, 'organisationId' | 'id'>;
  restockProduct: Pick<Api.RestockProductApiArg, 'organisationId' | 'id'>;
  listCatalogueProducts: Pick<
    Api.ListCatalogueProductsApiArg,
    'organisationId' | 'id' | 'cursor' | 'limit' | 'query' | 'category' | 'ids'
  >;
  listProductCategories: Pick<
    Api.ListProductCategoriesApiArg,
    'organisationId'
  >;
  listCatalogueCategories: Pick<
    Api.ListCatalogueCategoriesApiArg,
    'organisationId' | 'id'
  >;
  downloadProductPhoto: Pick<
    Api.DownloadProductPhotoApiArg,
    'organisationId' | 'id' | 'variant'
  >;
  listOrders: Pick<
    Api.ListOrdersApiArg,
    'organisationId' | 'cursor' | 'limit' | 'status' | 'cartKey'
  >;
  createOrder: Pick<Api.CreateOrderApiArg, 'organisationId'>;
  getOrderCounts: Pick<Api.GetOrderCountsApiArg, 'organisationId'>;
  getOrder: Pick<Api.GetOrderApiArg, 'organisationId' | 'id'>;
  changeOrderStatus: Pick<Api.ChangeOrderStatusApiArg, 'organisationId' | 'id'>;
  listGroupBuys: Pick<
    Api.ListGroupBuysApiArg,
    'organisationId' | 'cursor' | 'limit' | 'phase'
  >;
  createGroupBuy: Pick<Api.CreateGroupBuyApiArg, 'organisationId'>;
  getGroupBuy: Pick<Api.GetGroupBuyApiArg, 'organisationId' | 'id'>;
  updateGroupBuy: Pick<Api.UpdateGroupBuyApiArg, 'organisationId' | 'id'>;
  deleteGroupBuy: Pick<Api.DeleteGroupBuyApiArg, 'organisationId' | 'id'>;
  closeGroupBuy: Pick<Api.CloseGroupBuyApiArg, 'organisationId' | 'id'>;
  listGroupBuyJoins: Pick<
    Api.ListGroupBuyJoinsApiArg,
    'organisationId' | 'id' | 'cursor' | 'limit'
  >;
  joinGroupBuy: Pick<Api.JoinGroupBuyApiArg, 'organisationId' | 'id'>;
  withdrawFromGroupBuy: Pick<
    Api.WithdrawFromGroupBuyApiArg,
    'organisationId' | 'id'
  >;
  listPartnerAccounts: Pick<Api.ListPartnerAccountsApiArg, 'organisationId'>;
  getPartnerAccount: Pick<
    Api.GetPartnerAccountApiArg,
    'organisationId' | 'partnerId'
  >;
  getPartnerStatement: Pick<
    Api.GetPartnerStatementApiArg,
    'organisationId' | 'partnerId' | 'month'
  >;
  downloadPartnerStatementPdf: Pick<
    Api.DownloadPartnerStatementPdfApiArg,
    'organisationId' | 'partnerId' | 'month' | 'locale'
  >;
  listPartnerPayments: Pick<
    Api.ListPartnerPaymentsApiArg,
    'organisationId' | 'partnerId' | 'month'
  >;
  createPartnerPayment: Pick<
    Api.CreatePartnerPaymentApiArg,
    'organisationId' | 'partnerId'
  >;
  updatePartnerPayment: Pick<
    Api.UpdatePartnerPaymentApiArg,
    'organisationId' | 'partnerId' | 'id'
  >;
  deletePartnerPayment: Pick<
    Api.DeletePartnerPaymentApiArg,
    'organisationId' | 'partnerId' | 'id'
  >;
  confirmPartnerPayment: Pick<
    Api.ConfirmPartnerPaymentApiArg,
    'organisationId' | 'partnerId' | 'id'
  >;
  disputePartnerPayment: Pick<
    Api.DisputePartnerPaymentApiArg,
    'organisationId' | 'partnerId' | 'id'
  >;
  listAccountAdjustments: Pick<
    Api.ListAccountAdjustmentsApiArg,
    'organisationId' | 'partnerId' | 'month'
  >;
  createAccountAdjustment: Pick<
    Api.CreateAccountAdjustmentApiArg,
    'organisationId' | 'partnerId'
  >;
  updateAccountAdjustment: Pick<
    Api.UpdateAccountAdjustmentApiArg,
    'organisationId' | 'partnerId' | 'id'
  >;
  deleteAccountAdjustment: Pick<
    Api.DeleteAccountAdjustmentApiArg,
    'organisationId' | 'partnerId' | 'id'
  >;
  listExploreListings: Pick<
    Api.ListExploreListingsApiArg,
    | 'country'
    | 'type'
    | 'query'
    | 'cursor'
    | 'limit'
    | 'south'
    | 'north'
    | 'west'
    | 'east'
    | 'lat'
    | 'lng'
  >;
  getExploreListing: Pick<Api.GetExploreListingApiArg, 'id'>;
  listExploreClusters: Pick<
    Api.ListExploreClustersApiArg,
    'country' | 'type' | 'query' | 'south' | 'north' | 'west' | 'east'
  >;
  getExploreBounds: Pick<
    Api.GetExploreBoundsApiArg,
    'country' | 'type' | 'query'
  >;
  getDentistProfile: Record<string, never>;
  saveDentistProfile: Record<string, never>;
  deleteDentistProfile: Record<string, never>;
  listProfileCases: Record<string, never>;
  createProfileCase: Record<string, never>;
  getProfileCase: Pick<Api.GetProfileCaseApiArg, 'id'>;
  updateProfileCase: Pick<Api.UpdateProfileCaseApiArg, 'id'>;
  deleteProfileCase: Pick<Api.DeleteProfileCaseApiArg, 'id'>;
  getPublicPage: Pick<Api.GetPublicPageApiArg, 'slug' | 'lang'>;
  getPublicPagePhoto: Pick<
    Api.GetPublicPagePhotoApiArg,
    'slug' | 'fileId' | 'variant'
  >;
  getPagePreviewLink: Record<string, never>;
  getPagePreview: Pick<Api.GetPagePreviewApiArg, 'token' | 'lang'>;
  getPagePreviewPhoto: Pick<
    Api.GetPagePreviewPhotoApiArg,
    'token' | 'fileId' | 'variant'
  >;
  getPublicPageAsset: Pick<Api.GetPublicPageAssetApiArg, 'name'>;
  getSitemap: Pick<Api.GetSitemapApiArg, 'part'>;
  getRobots: Record<string, never>;
  getPrivacyPage: Pick<Api.GetPrivacyPageApiArg, 'lang'>;
  getAccountDeletionPage: Pick<Api.GetAccountDeletionPageApiArg, 'lang'>;
  listCourses: Pick<
    Api.ListCoursesApiArg,
    'organisationId' | 'cursor' | 'limit' | 'period'
  >;
  createCourse: Pick<Api.CreateCourseApiArg, 'organisationId'>;
  getCourse: Pick<Api.GetCourseApiArg, 'organisationId' | 'id'>;
  updateCourse: Pick<Api.UpdateCourseApiArg, 'organisationId' | 'id'>;
  deleteCourse: Pick<Api.DeleteCourseApiArg, 'organisationId' | 'id'>;
  listOpenCourses: Pick<
    Api.ListOpenCoursesApiArg,
    'cursor' | 'limit' | 'academyId' | 'country'
  >;
  getCourseListing: Pick<Api.GetCourseListingApiArg, 'id'>;
  listCourseParticipants: Pick<
    Api.ListCourseParticipantsApiArg,
    'organisationId' | 'id' | 'cursor' | 'limit' | 'status'
  >;
  addCourseParticipant: Pick<
    Api.AddCourseParticipantApiArg,
    'organisationId' | 'id'
  >;
  downloadCourseParticipants: Pick<
    Api.DownloadCourseParticipantsApiArg,
    'organisationId' | 'id' | 'locale'
  >;
  updateCourseParticipant: Pick<
    Api.UpdateCourseParticipantApiArg,
    'organisationId' | 'id' | 'enrolmentId'
  >;
  deleteCourseParticipant: Pick<
    Api.DeleteCourseParticipantApiArg,
    'organisationId' | 'id' | 'enrolmentId'
  >;
  listMyEnrolments: Pick<
    Api.ListMyEnrolmentsApiArg,
    'cursor' | 'limit' | 'period'
  >;
  createEnrolment: Record<string, never>;
  getMyEnrolment: Pick<Api.GetMyEnrolmentApiArg, 'id'>;
  cancelMyEnrolment: Pick<Api.CancelMyEnrolmentApiArg, 'id'>;
  getToday: Pick<Api.GetTodayApiArg, 'organisationId'>;
  getAppointmentOverview: Pick<
    Api.GetAppointmentOverviewApiArg,
    'organisationId' | 'id'
  >;
  getMonthlyReport: Pick<
    Api.GetMonthlyReportApiArg,
    'organisationId' | 'month'
  >;
  downloadMonthlyReport: Pick<
    Api.DownloadMonthlyReportApiArg,
    'organisationId' | 'month' | 'locale'
  >;
  getDailyReport: Pick<Api.GetDailyReportApiArg, 'organisationId' | 'date'>;
  listDayPayments: Pick<
    Api.ListDayPaymentsApiArg,
    'organisationId' | 'cursor' | 'limit' | 'date'
  >;
  getCommissionReport: Pick<
    Api.GetCommissionReportApiArg,
    'organisationId' | 'month'
  >;
  getDentistCommission: Pick<
    Api.GetDentistCommissionApiArg,
    'organisationId' | 'userId' | 'month'
  >;
  listCommissionTerms: Pick<
    Api.ListCommissionTermsApiArg,
    'organisationId' | 'userId'
  >;
  setCommissionTerms: Pick<
    Api.SetCommissionTermsApiArg,
    'organisationId' | 'userId'
  >;
  setLabCaseCost: Pick<Api.SetLabCaseCostApiArg, 'organisationId' | 'id'>;
  listMyEarnings: Pick<Api.ListMyEarningsApiArg, 'month'>;
  getMyClinicEarnings: Pick<Api.GetMyClinicEarningsApiArg, 'id' | 'month'>;
  listPayouts: Pick<Api.ListPayoutsApiArg, 'organisationId' | 'userId'>;
  createPayout: Pick<Api.CreatePayoutApiArg, 'organisationId' | 'userId'>;
  updatePayout: Pick<
    Api.UpdatePayoutApiArg,
    'organisationId' | 'userId' | 'id'
  >;
  deletePayout: Pick<
    Api.DeletePayoutApiArg,
    'organisationId' | 'userId' | 'id'
  >;
  listMyPlanItems: Pick<Api.ListMyPlanItemsApiArg, 'id'>;
  listMyInvoices: Pick<Api.ListMyInvoicesApiArg, 'id' | 'cursor' | 'limit'>;
  downloadMyInvoicePdf: Pick<
    Api.DownloadMyInvoicePdfApiArg,
    'id' | 'invoiceId' | 'locale'
  >;
  getMyHealthFile: Pick<Api.GetMyHealthFileApiArg, 'id'>;
  downloadMyHealthFileAttachment: Pick<
    Api.DownloadMyHealthFileAttachmentApiArg,
    'id' | 'fileId' | 'variant'
  >;
  getMyToothChart: Pick<Api.GetMyToothChartApiArg, 'id'>;
  listMyEstimates: Pick<Api.ListMyEstimatesApiArg, 'id'>;
  downloadMyEstimatePdf: Pick<
    Api.DownloadMyEstimatePdfApiArg,
    'id' | 'estimateId' | 'locale'
  >;
  listMyConsents: Pick<Api.ListMyConsentsApiArg, 'id'>;
  downloadMyConsentPdf: Pick<
    Api.DownloadMyConsentPdfApiArg,
    'id' | 'consentId'
  >;
  getOfflineDays: Pick<
    Api.GetOfflineDaysApiArg,
    'organisationId' | 'startDate' | 'digests'
  >;
  getOfflinePatients: Pick<
    Api.GetOfflinePatientsApiArg,
    | 'organisationId'
    | 'startDate'
    | 'digests'
    | 'openedPatientIds'
    | 'changedIds'
  >;
  getMyPatientAccount: Pick<Api.GetMyPatientAccountApiArg, 'id'>;
  getMyStatement: Pick<Api.GetMyStatementApiArg, 'id'>;
  downloadMyStatementPdf: Pick<
    Api.DownloadMyStatementPdfApiArg,
    'id' | 'locale'
  >;
  downloadMyReceiptPdf: Pick<
    Api.DownloadMyReceiptPdfApiArg,
    'id' | 'paymentId' | 'locale'
  >;
  verifyCode: Record<string, never>;
  updateMember: Pick<Api.UpdateMemberApiArg, 'organisationId' | 'userId'>;
  removeMember: Pick<Api.RemoveMemberApiArg, 'organisationId' | 'userId'>;
  leaveOrganisation: Pick<Api.LeaveOrganisationApiArg, 'organisationId'>;
  getOrganisation: Pick<Api.GetOrganisationApiArg, 'organisationId'>;
  updateOrganisation: Pick<Api.UpdateOrganisationApiArg, 'organisationId'>;
  addOrganisationPhoto: Pick<Api.AddOrganisationPhotoApiArg, 'organisationId'>;
  mergePatients: Pick<Api.MergePatientsApiArg, 'organisationId' | 'id'>;
  previewAccountDeletion: Record<string, never>;
  requestAccountDeletion: Record<string, never>;
  previewOrganisationDeletion: Pick<
    Api.PreviewOrganisationDeletionApiArg,
    'organisationId'
  >;
  requestOrganisationDeletion: Pick<
    Api.RequestOrganisationDeletionApiArg,
    'organisationId'
  >;
  listDeletedOrganisations: Record<string, never>;
  restoreOrganisation: Pick<Api.RestoreOrganisationApiArg, 'id'>;
  listImports: Pick<
    Api.ListImportsApiArg,
    'organisationId' | 'cursor' | 'limit'
  >;
  createImport: Pick<Api.CreateImportApiArg, 'organisationId'>;
  getImport: Pick<Api.GetImportApiArg, 'organisationId' | 'id'>;
  updateImport: Pick<Api.UpdateImportApiArg, 'organisationId' | 'id'>;
  deleteImport: Pick<Api.DeleteImportApiArg, 'organisationId' | 'id'>;
  startImport: Pick<Api.StartImportApiArg, 'organisationId' | 'id'>;
  downloadImportProblems: Pick<
    Api.DownloadImportProblemsApiArg,
    'organisationId' | 'id' | 'locale'
  >;
  getOrganisationExportSummary: Pick<
    Api.GetOrganisationExportSummaryApiArg,
    'organisationId'
  >;
  downloadOrganisationExport: Pick<
    Api.DownloadOrganisationExportApiArg,
    'organisationId'
  >;
  getMyExportSummary: Record<string, never>;
  downloadMyExport: Record<string, never>;
}
