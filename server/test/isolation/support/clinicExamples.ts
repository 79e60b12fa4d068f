import { SIGNATURE } from '../../support/charts.js';
import { getCairoInstant } from '../../support/clinicRecords.js';
import { buildSchedule } from '../../support/money.js';
import { buildDaysOff, buildShift } from '../../support/workingHours.js';
import { HEALTH_FILE, PATIENT } from './tenantRecords.js';

export function buildScheduleExamples(ids) {
  const dentistUserId = ids.dentist;
  const day = { query: { date: '2027-02-01', dentistUserId } };
  const slot = {
    dentistUserId,
    start: getCairoInstant('12:00'),
    durationMin: 30,
  };
  const booking = { ...slot, patientId: ids.patient };
  const hours = { shifts: [buildShift('09:00', '15:00')] };
  return {
    getDaySchedule: day,
    listAvailableSlots: {
      query: { ...day.query, appointmentId: ids.appointment },
    },
    listBookingWarnings: {
      query: { ...booking, appointmentId: ids.appointment },
    },
    previewAppointmentSeries: {
      query: { ...booking, unit: 'weeks', count: 2 },
    },
    createAppointmentSeries: {
      body: {
        patientId: ids.patient,
        dentistUserId,
        durationMin: 30,
        starts: [slot.start, getCairoInstant('12:00', '2027-02-08')],
      },
    },
    createWalkIn: { body: { patientId: ids.patient, dentistUserId } },
    getOfflineDays: { query: { startDate: '2027-02-01' } },
    getOfflinePatients: { query: { startDate: '2027-02-01' } },
    createAppointment: {
      body: { ...slot, patientId: ids.patient, reason: 'Swollen gum' },
    },
    updateAppointment: { body: slot },
    acceptBookingRequest: {
      body: {
        ...slot,
        patientId: ids.newPatient,
        companions: [{ id: ids.companion, patientId: ids.patient }],
      },
    },
    listFollowUps: { query: { kind: 'recall' } },
    setFollowUpStatus: { body: { kind: 'recall', status: 'contacted' } },
    setOrganisationHours: { body: hours },
    setDentistHours: { params: { userId: dentistUserId }, body: hours },
    deleteDentistHours: { params: { userId: dentistUserId } },
    createDaysOff: { body: buildDaysOff({ dentistUserId }) },
    updateDaysOff: { body: buildDaysOff({ dentistUserId }) },
  };
}

export function buildRecordExamples(ids) {
  const procedure = { procedure: 'Root canal', price: '2500' };
  return {
    listPatients: { query: { query: 'Hassan' } },
    listPatientDuplicates: { query: PATIENT },
    createPatient: { body: PATIENT },
    mergePatients: {
      body: { duplicatePatientId: ids.newPatient, retainedLinkIds: [ids.link] },
    },
    deletePatient: { params: { id: ids.newPatient } },
    saveVisitNote: { body: { text: 'Deep caries on 36.', version: 0 } },
    updateHealthFile: { body: { ...HEALTH_FILE, version: 1 } },
    recordHealthFileRead: { body: { readAt: getCairoInstant('08:00') } },
    createHealthFileAttachment: { body: { fileId: ids.unattachedFile } },

    createPriceListItem: { body: procedure },
  };
}

export function buildChartExamples(ids) {
  const item = {
    tooth: 46,
    procedure: 'Root canal',
    price: '2500',
    dentistUserId: ids.dentist,
  };
  const finding = { tooth: 16, type: 'decay', surfaces: ['O'] };
  const estimate = { planItemIds: [ids.planItem] };
  return {
    createPlanItem: { body: item },
    createPlanItems: { body: { items: [item] } },
    updatePlanItem: { body: { dentistUserId: ids.dentist } },
    createToothFinding: { body: finding },
    createToothFindings: { body: { items: [finding] } },
    createEstimate: { body: estimate },
    updateEstimate: { body: estimate },
    createConsentTemplate: {
      body: { title: 'Second form', text: 'Sample wording.' },
    },
    createConsent: {
      body: {
        templateId: ids.consentTemplate,
        signerName: 'Hoda Kamel',
        signerRole: 'guardian',
        signature: SIGNATURE,
      },
    },
  };
}

export function buildMoneyExamples(ids) {
  const lines = [
    {
      description: 'Extraction',
      qty: 1,
      unitPrice: '500',
      planItemId: ids.planItem,
      dentistUserId: ids.dentist,
    },
  ];
  const content = { lines, dentistUserId: ids.dentist };
  const payment = { amount: '50', method: 'cash' };
  return {
    listInvoices: { query: { patientId: ids.patient } },
    createInvoice: { body: { ...content, patientId: ids.patient } },
    updateInvoice: { body: content },
    issueInvoice: { params: { id: ids.draftInvoice } },
    deleteInvoice: { params: { id: ids.draftInvoice } },
    replaceInstalments: {
      body: { instalments: buildSchedule(['100', '190']) },
    },
    createPayment: { body: payment },
    createRefund: { body: { ...payment, reason: 'Crown did not fit' } },
    createPatientPayment: {
      body: {
        ...payment,
        allocations: [{ invoiceId: ids.invoice, amount: '50' }],
      },
    },
    createPatientRefund: { body: { ...payment, reason: 'Moved abroad' } },
    createWriteOff: { body: { amount: '50', reason: 'Hardship' } },
    takeAppointmentPayment: { body: { ...payment, lines } },
    createCheckout: {
      body: {
        appointmentId: ids.appointment,
        lines,
        dues: [{ invoiceId: ids.invoice }],
        familyAccounts: [{ patientId: ids.relative }],
        payments: [payment],
      },
    },
    voidInvoice: {
      body: { refund: { method: 'cash', reason: 'Crown did not fit' } },
    },
    createExpense: {
      body: { category: 'rent', amount: '50', date: '2027-02-01' },
    },
  };
}
