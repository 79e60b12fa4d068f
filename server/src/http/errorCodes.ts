import { z } from 'zod';

const ERROR_CODES = [
  // any domain
  'busy',
  'conflict',
  'forbidden',
  'idempotency_key_reused',
  'illegal_transition',
  'internal_error',
  'limit_reached',
  'malformed_request',
  'not_a_member',
  'not_found',
  'rate_limited',
  'stale_version',
  'too_large',
  'unauthorized',
  'unavailable',
  'validation_failed',

  // platform
  'file_storage_unavailable',
  'file_too_large',
  'image_timeout',
  'organisation_storage_full',
  'user_storage_full',

  // accounts
  'delivery_failed',
  'destination_taken',
  'last_owner',
  'organisation_limit_reached',
  'sign_in_locked',

  // records
  'dependant_exists',
  'estimate_invoiced',
  'estimate_outdated',
  'family_member_already_linked',
  'guardian_limit_reached',
  'own_account_exists',
  'plan_item_on_invoice',
  'record_already_linked',

  // scheduling
  'appointment_conflict',
  'booking_request_pending',
  'clinic_not_visited',
  'new_patient_request_limit',
  'patient_choice_required',
  'patient_chosen_twice',

  // billing
  'appointment_already_invoiced',
  'expense_has_source',
  'patient_has_credit',
  'patient_has_invoices',
  'plan_item_already_invoiced',
  'credit_without_patient',

  // partners
  'case_free_of_charge',
  'case_patient_deleted',
  'case_price_changed',
  'case_started',
  'customer_in_use',
  'group_buy_ended',
  'group_buy_join_fixed',
  'group_buy_terms_fixed',
  'insufficient_stock',
  'price_changed',
  'price_request_answered',
  'price_request_limit_reached',
  'product_in_group_buy',
  'quote_accepted',
  'quote_changed',
  'stock_changed',

  // directory
  'already_enrolled',
  'course_ended',
  'course_started',

  // lifecycle
  'currency_fixed',
  'date_order_required',
  'decimal_separator_required',
  'import_content_too_large',
  'import_running',
  'import_too_many_rows',
  'invalid_encoding',
  'missing_column',
  'organisation_has_open_records',
] as const;

const FIELD_ERROR_CODES = [
  // any domain
  'idempotency_key_reused',
  'in_future',
  'in_past',
  'invalid',
  'invalid_phone',
  'not_positive',
  'required',
  'taken',
  'too_big',
  'too_long',
  'too_many_fraction_digits',
  'too_small',

  // platform
  'empty_file',
  'file_not_found',
  'not_an_image',

  // accounts
  'already_member',
  'invalid_email',
  'not_a_dentist',
  'wrong_code',

  // records
  'already_listed',
  'birth_date_missing',
  'dependant_linked',
  'link_code_ended',
  'plan_item_unavailable',
  'wrong_birth_date',
  'wrong_link_code',
  'conflicting_links',

  // scheduling
  'before_first_day',
  'over_a_year_ahead',
  'shifts_overlap',
  'time_not_free',

  // billing
  'exceeds_amount_due',
  'exceeds_deposit',
  'exceeds_subtotal',
  'instalment_sum_mismatch',
  'plan_item_not_billable',
  'refund_before_payment',
  'refunds_exceed_payments',

  // partners
  'case_price_exists',
  'customer_exists',
  'partner_unavailable',
  'product_unavailable',
  'sku_taken',

  // directory
  'already_participant',
  'below_enrolled_count',
  'course_ends_before_start',
  'invalid_slug',
  'unchecked',

  // lifecycle
  'import_no_rows',
  'import_unmatched_quote',
  'import_unreadable',
  'name_mismatch',
] as const;

export const errorCodeSchema = z.enum(ERROR_CODES).meta({
  id: 'ErrorCode',
  description:
    'A later release can add codes. For an unknown code, use the HTTP status.',
});

export const fieldErrorCodeSchema = z.enum(FIELD_ERROR_CODES).meta({
  id: 'FieldErrorCode',
  description:
    'A later release can add codes. Treat an unknown code as `invalid`.',
});

export type ErrorCode = z.output<typeof errorCodeSchema>;
export type FieldErrorCode = z.output<typeof fieldErrorCodeSchema>;
