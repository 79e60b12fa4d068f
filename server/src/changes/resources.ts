import type { Permission } from '../shared/roles.js';
import {
  APPOINTMENT_AUDIENCE,
  BOOKING_REQUEST_AUDIENCE,
  COMMISSION_AUDIENCE,
  COURSE_AUDIENCE,
  DEPENDANT_AUDIENCE,
  EARNINGS_AUDIENCE,
  ENROLMENT_AUDIENCE,
  GROUP_BUY_AUDIENCE,
  INVITATION_AUDIENCE,
  INVOICE_AUDIENCE,
  LAB_CASE_AUDIENCE,
  MEMBER_AUDIENCE,
  ORDER_AUDIENCE,
  ORGANISATION_AUDIENCE,
  PARTNER_ACCOUNT_AUDIENCE,
  PATIENT_AUDIENCE,
  PATIENT_LINK_AUDIENCE,
  PRICE_COMPARISON_AUDIENCE,
  PRICE_REQUEST_AUDIENCE,
  PRODUCT_AUDIENCE,
  USER_AUDIENCE,
  type Audience,
  type Relation,
} from './audiences.js';

interface ResourceDefinition {
  /** The recipients that may read the resource. */
  readers: Relation[];
  /** The permission that a member needs to read the resource; `records.read` by default. */
  permission?: Permission;
  /**
   * Selects a record's recipients by its id. Without an audience, the only recipient is the writer's
   * organisation or account.
   */
  audience?: Audience;
}

const RESOURCES = {
  account: { readers: ['user'], audience: USER_AUDIENCE },
  organisations: {
    readers: ['organisation', 'partner', 'patient', 'user'],
    audience: ORGANISATION_AUDIENCE,
  },
  members: { readers: ['organisation'], audience: MEMBER_AUDIENCE },
  invitations: {
    readers: ['organisation', 'user'],
    permission: 'organisation.administer',
    audience: INVITATION_AUDIENCE,
  },
  devices: { readers: ['user'] },
  notifications: { readers: ['user'] },
  patients: {
    readers: ['organisation', 'patient'],
    audience: PATIENT_AUDIENCE,
  },
  // Includes signed consents.
  healthFiles: {
    readers: ['organisation', 'patient'],
    audience: PATIENT_AUDIENCE,
  },
  // Includes tooth findings and estimates.
  planItems: {
    readers: ['organisation', 'patient'],
    audience: PATIENT_AUDIENCE,
  },
  priceList: { readers: ['organisation'] },
  consentTemplates: { readers: ['organisation'] },
  dependants: { readers: ['user'], audience: DEPENDANT_AUDIENCE },
  patientLinks: {
    readers: ['organisation', 'patient'],
    audience: PATIENT_LINK_AUDIENCE,
  },
  workingHours: { readers: ['organisation'] },
  appointments: {
    readers: ['organisation', 'patient', 'user'],
    audience: APPOINTMENT_AUDIENCE,
  },
  availability: { readers: ['organisation', 'partner'] },
  visitNotes: { readers: ['organisation'] },
  followUps: { readers: ['organisation'] },
  bookingRequests: {
    readers: ['organisation', 'patient', 'user'],
    audience: BOOKING_REQUEST_AUDIENCE,
  },
  invoices: {
    readers: ['organisation', 'patient'],
    permission: 'money.manage',
    audience: INVOICE_AUDIENCE,
  },
  patientAccounts: {
    readers: ['organisation', 'patient'],
    permission: 'money.manage',
    audience: PATIENT_AUDIENCE,
  },
  expenses: { readers: ['organisation'], permission: 'money.manage' },
  customers: { readers: ['organisation'] },
  casePrices: { readers: ['organisation'] },
  labCases: {
    readers: ['organisation', 'partner'],
    audience: LAB_CASE_AUDIENCE,
  },
  priceRequests: {
    readers: ['organisation', 'partner'],
    permission: 'operations.manage',
    audience: PRICE_REQUEST_AUDIENCE,
  },
  priceComparisons: {
    readers: ['organisation'],
    permission: 'operations.manage',
    audience: PRICE_COMPARISON_AUDIENCE,
  },
  products: {
    readers: ['organisation'],
    permission: 'operations.manage',
    audience: PRODUCT_AUDIENCE,
  },
  orders: {
    readers: ['organisation', 'partner'],
    permission: 'operations.manage',
    audience: ORDER_AUDIENCE,
  },
  groupBuys: {
    readers: ['organisation', 'partner'],
    permission: 'operations.manage',
    audience: GROUP_BUY_AUDIENCE,
  },
  partnerAccounts: {
    readers: ['organisation', 'partner'],
    permission: 'money.manage',
    audience: PARTNER_ACCOUNT_AUDIENCE,
  },
  commissions: {
    readers: ['organisation'],
    permission: 'organisation.administer',
    audience: COMMISSION_AUDIENCE,
  },
  earnings: { readers: ['user'], audience: EARNINGS_AUDIENCE },
  dentistProfile: { readers: ['user'] },
  courses: { readers: ['organisation', 'user'], audience: COURSE_AUDIENCE },
  enrolments: {
    readers: ['organisation', 'user'],
    audience: ENROLMENT_AUDIENCE,
  },
  imports: { readers: ['organisation'], permission: 'operations.manage' },
} satisfies Record<string, ResourceDefinition>;

/** The name of a kind of data. Routes declare it, the change feed carries it, and the app uses it as a cache tag. */
export type Resource = keyof typeof RESOURCES;

export const RESOURCE_NAMES = Object.keys(RESOURCES) as Resource[];

export function getResourceDefinition(resource: Resource): ResourceDefinition {
  return RESOURCES[resource];
}
