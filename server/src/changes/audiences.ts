import { sql, type Sql } from '../db/query.js';

/**
 * How a recipient relates to a changed record:
 * - `organisation` owns it.
 * - `partner` is another organisation that shares it or depends on it.
 * - `patient` is a user who is linked to its patient.
 * - `user` is any other user whom it names.
 */
export const RELATIONS = [
  'organisation',
  'partner',
  'patient',
  'user',
] as const;

export type Relation = (typeof RELATIONS)[number];

/** For each relation, a query with two columns: the id of a record, and the id of a recipient. */
export type Audience = Partial<Record<Relation, Sql>>;

/** The users whose My Visit can name a dentist. */
const DENTIST_VIEWERS = sql`
  SELECT dentist_user_id, user_id FROM appointments JOIN active_patient_links USING (patient_id)
  WHERE status = 'confirmed'
  UNION ALL
  SELECT dentist_user_id, user_id FROM appointments JOIN active_appointment_grants ON appointment_id = id
  WHERE status = 'confirmed'`;

export const USER_AUDIENCE: Audience = {
  organisation: sql`
    SELECT user_id, organisation_id FROM active_memberships
    UNION ALL SELECT user_id, clinic_id FROM active_patient_links
    UNION ALL SELECT user_id, clinic_id FROM active_booking_requests
    UNION ALL SELECT user_id, academy_id FROM active_enrolments`,
  patient: DENTIST_VIEWERS,
  user: sql`SELECT id, id FROM users`,
};

const PARTNER_PAIRS = sql`
  SELECT clinic_id, provider_org_id FROM lab_cases
  UNION ALL SELECT provider_org_id, clinic_id FROM lab_cases
  UNION ALL SELECT from_clinic_id, to_org_id FROM price_requests
  UNION ALL SELECT to_org_id, from_clinic_id FROM price_requests
  UNION ALL SELECT clinic_id, store_id FROM orders
  UNION ALL SELECT store_id, clinic_id FROM orders
    UNION ALL SELECT clinic_id, provider_org_id FROM partner_accounts
    UNION ALL SELECT provider_org_id, clinic_id FROM partner_accounts
  UNION ALL SELECT own.organisation_id, other.organisation_id
    FROM active_memberships own JOIN active_memberships other USING (user_id)
    WHERE own.treats_patients AND other.treats_patients`;

export const ORGANISATION_AUDIENCE: Audience = {
  organisation: sql`SELECT id, id FROM organisations`,
  partner: sql`
    SELECT own_id, partner_id FROM (${PARTNER_PAIRS}) pairs (own_id, partner_id)
    JOIN organisations ON organisations.id = partner_id AND NOT deleted`,
  patient: sql`SELECT clinic_id, user_id FROM active_patient_links`,
  user: sql`
    SELECT organisation_id, user_id FROM active_memberships
    UNION ALL SELECT organisation_id, users.id FROM invitations JOIN users ON destination IN (phone, email)
    UNION ALL SELECT clinic_id, user_id FROM active_booking_requests
    UNION ALL SELECT academy_id, user_id FROM active_enrolments
    UNION ALL SELECT clinic_id, dentist_user_id FROM commission_dentists`,
};

export const MEMBER_AUDIENCE: Audience = {
  partner: sql`SELECT user_id, organisation_id FROM active_memberships WHERE treats_patients`,
  patient: DENTIST_VIEWERS,
  user: sql`SELECT id, id FROM users`,
};

export const INVITATION_AUDIENCE: Audience = {
  organisation: sql`SELECT id, organisation_id FROM invitations`,
  user: sql`SELECT invitations.id, users.id FROM invitations JOIN users ON destination IN (phone, email)`,
};

export const PATIENT_AUDIENCE: Audience = {
  organisation: sql`SELECT id, clinic_id FROM patients`,
  partner: sql`SELECT patient_id, provider_org_id FROM lab_cases`,
  patient: sql`SELECT patient_id, user_id FROM active_patient_links`,
  user: sql`SELECT patient_id, user_id FROM active_appointment_grants JOIN appointments ON id = appointment_id`,
};

export const DEPENDANT_AUDIENCE: Audience = {
  organisation: sql`
    SELECT dependants.id, clinic_id FROM dependants
    JOIN active_patient_links links ON links.user_id = dependants.user_id AND dependant_id = dependants.id
    UNION ALL
    SELECT dependants.id, clinic_id FROM dependants
    JOIN active_booking_requests requests ON requests.user_id = dependants.user_id AND dependant_id = dependants.id`,
};

export const PATIENT_LINK_AUDIENCE: Audience = {
  organisation: sql`SELECT id, clinic_id FROM active_patient_links`,
  patient: sql`SELECT id, user_id FROM active_patient_links`,
};

export const APPOINTMENT_AUDIENCE: Audience = {
  organisation: sql`SELECT id, clinic_id FROM appointments`,
  partner: sql`
    SELECT id, organisation_id FROM appointments
    JOIN active_memberships ON user_id = dentist_user_id AND treats_patients AND organisation_id <> clinic_id`,
  patient: sql`SELECT appointments.id, user_id FROM appointments JOIN active_patient_links USING (patient_id)`,
  user: sql`SELECT appointment_id, user_id FROM active_appointment_grants`,
};

export const BOOKING_REQUEST_AUDIENCE: Audience = {
  organisation: sql`SELECT id, clinic_id FROM active_booking_requests`,
  user: sql`SELECT id, user_id FROM active_booking_requests`,
};

export const INVOICE_AUDIENCE: Audience = {
  organisation: sql`SELECT id, clinic_id FROM invoices`,
  patient: sql`
    SELECT invoices.id, user_id FROM invoices JOIN active_patient_links USING (patient_id)
    WHERE status <> 'draft'`,
};

export const LAB_CASE_AUDIENCE: Audience = {
  organisation: sql`SELECT id, clinic_id FROM lab_cases`,
  partner: sql`SELECT id, provider_org_id FROM lab_cases`,
  patient: sql`SELECT lab_cases.id, user_id FROM lab_cases JOIN active_patient_links USING (patient_id)`,
};

export const PRICE_REQUEST_AUDIENCE: Audience = {
  organisation: sql`SELECT id, from_clinic_id FROM price_requests`,
  partner: sql`SELECT id, to_org_id FROM price_requests`,
};

export const PRICE_COMPARISON_AUDIENCE: Audience = {
  organisation: sql`SELECT id, clinic_id FROM price_comparisons`,
  partner: sql`SELECT comparison_id, to_org_id FROM price_requests`,
};

export const PRODUCT_AUDIENCE: Audience = {
  // A group buy shows its product's name, photo and list price.
  partner: sql`
    SELECT products.id, clinic_id FROM products
    JOIN group_buys ON group_buys.store_id = products.store_id AND product_id = products.id
    JOIN group_buy_joins ON group_buy_id = group_buys.id
    WHERE ended_at IS NULL`,
};

export const ORDER_AUDIENCE: Audience = {
  organisation: sql`SELECT id, store_id FROM orders`,
  partner: sql`SELECT id, clinic_id FROM orders`,
};

export const GROUP_BUY_AUDIENCE: Audience = {
  organisation: sql`SELECT id, store_id FROM group_buys`,
  partner: sql`
    SELECT group_buy_id, clinic_id FROM group_buy_joins
    UNION ALL SELECT record_id, recipient_id FROM change_subscriptions`,
};

export const COURSE_AUDIENCE: Audience = {
  organisation: sql`SELECT id, academy_id FROM courses`,
  user: sql`SELECT course_id, user_id FROM active_enrolments`,
};

export const ENROLMENT_AUDIENCE: Audience = {
  organisation: sql`SELECT id, academy_id FROM active_enrolments`,
  // An enrolment changes the free seats and the waitlist positions of the whole course.
  user: sql`SELECT changed.id, others.user_id FROM active_enrolments changed JOIN active_enrolments others USING (course_id)`,
};

const ACCOUNT_RECORDS = sql`
  (SELECT id, account_id FROM partner_payments UNION ALL SELECT id, account_id FROM partner_entries) records
  JOIN partner_accounts ON partner_accounts.id = account_id`;

/** Takes the id of a payment or an adjustment. */
export const PARTNER_ACCOUNT_AUDIENCE: Audience = {
  organisation: sql`SELECT records.id, clinic_id FROM ${ACCOUNT_RECORDS}`,
  partner: sql`SELECT records.id, provider_org_id FROM ${ACCOUNT_RECORDS}`,
};

/** Takes the id of a dentist, a payout or a lab case. */
export const COMMISSION_AUDIENCE: Audience = {
  user: sql`
    SELECT id, id FROM users
    UNION ALL SELECT id, dentist_user_id FROM payouts
    UNION ALL SELECT id, dentist_user_id FROM lab_cases`,
};

/** Takes the id of a clinic. */
export const EARNINGS_AUDIENCE: Audience = {
  user: sql`SELECT clinic_id, dentist_user_id FROM commission_dentists`,
};
