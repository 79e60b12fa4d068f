import { z } from 'zod';

// Stored notifications hold these codes, so renaming or removing one needs a migration.
const NOTIFICATION_CODES = [
  // accounts
  'invitation_received',
  'member_removed',

  // scheduling
  'appointment_cancelled',
  'appointment_cancelled_by_patient',
  'appointment_deleted',
  'appointment_moved',
  'appointment_reminder',
  'appointment_restored',
  'appointment_series_cancelled',
  'booking_request_accepted',
  'booking_request_cancelled',
  'booking_request_cancelled_by_clinic',
  'booking_request_changed',
  'booking_request_declined',
  'booking_request_expired',
  'booking_request_received',
  'dentist_visit_booked',
  'dentist_visit_cancelled',
  'dentist_visit_moved',
  'dentist_visit_removed',
  'patient_arrived',

  // partners
  'account_adjustment_corrected',
  'account_adjustment_deleted',
  'account_charge_added',
  'account_credit_added',
  'account_payment_confirmed',
  'account_payment_corrected',
  'account_payment_deleted',
  'account_payment_disputed',
  'account_payment_recorded',
  'case_cancelled',
  'case_cancelled_by_clinic',
  'case_comment_deleted',
  'case_comment_edited',
  'case_commented',
  'case_delivered',
  'case_edited',
  'case_in_work',
  'case_priced',
  'case_ready',
  'case_received',
  'case_result_removed',
  'case_results_added',
  'case_withdrawn',
  'group_buy_cancelled',
  'group_buy_closed',
  'group_buy_failed',
  'group_buy_joined',
  'group_buy_left',
  'group_buy_orders_created',
  'group_buy_reached',
  'order_cancelled',
  'order_confirmed',
  'order_delivered',
  'order_new',
  'order_shipped',
  'price_request_accepted',
  'price_request_cancelled',
  'price_request_declined',
  'price_request_edited',
  'price_request_quoted',
  'price_request_received',
  'price_request_revised',
  'price_request_withdrawn',

  // directory
  'course_deleted',
  'course_relocated',
  'course_rescheduled',
  'enrolment_cancelled',
  'enrolment_cancelled_by_academy',
  'enrolment_created',
  'enrolment_promoted',
  'enrolment_waitlisted',

  // reporting
  'commission_terms_set',
  'payout_corrected',
  'payout_deleted',
  'payout_recorded',
  // lifecycle
  'organisation_deleted',
  'organisation_restored',
] as const;

export const notificationCodeSchema = z.enum(NOTIFICATION_CODES).meta({
  id: 'NotificationCode',
  description:
    'A later release can add codes, so a client needs a fallback for an unknown code.',
});
