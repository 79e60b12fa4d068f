import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { roleSchema, type Role } from '../../shared/roles.js';
import { amountSchema, idSchema, instantSchema } from '../../shared/schemas.js';

const auditCategorySchema = z
  .enum(['patients', 'money', 'team', 'data'])
  .meta({ id: 'AuditCategory' });

export const ACTIONS_BY_CATEGORY = {
  patients: [
    'health_file_read',
    'health_file_changed',
    'visit_deleted',
    'visit_note_removed',
    'consent_signed',
    'consent_deleted',
    'account_linked',
    'account_unlinked',
    'patient_deleted',
    'patients_merged',
  ],
  money: [
    'payment_corrected',
    'payment_deleted',
    'payment_refunded',
    'invoice_corrected',
    'invoice_voided',
    'debt_written_off',
    'write_off_corrected',
    'write_off_deleted',
    'expense_changed',
    'expense_deleted',
    'expense_removed_by_partner',
  ],
  team: [
    'member_invited',
    'invitation_revoked',
    'member_joined',
    'member_changed',
    'member_removed',
    'member_left',
    'organisation_deleted',
    'organisation_restored',
  ],
  data: ['records_imported', 'organisation_exported', 'user_data_exported'],
} as const;

const auditActionSchema = z
  .enum(Object.values(ACTIONS_BY_CATEGORY).flat())
  .meta({ id: 'AuditAction' });

export const auditEntrySchema = z
  .object({
    id: idSchema,
    action: auditActionSchema,
    actorUserId: idSchema
      .nullable()
      .meta({ description: "Null for a deleted patient's linked account." }),
    actorName: z.string().nullable(),
    patientId: idSchema.nullable(),
    patientName: z
      .string()
      .nullable()
      .meta({ description: 'Null once the patient has been deleted.' }),
    invoiceNumber: z.int().nullable(),
    oldAmount: amountSchema.nullable(),
    newAmount: amountSchema.nullable(),
    memberName: z.string().nullable(),
    oldRole: roleSchema.nullable(),
    newRole: roleSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditEntry' });

export const auditQuerySchema = pageQuerySchema.extend({
  category: auditCategorySchema.optional(),
});

export type AuditEntry = z.output<typeof auditEntrySchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;

/** Has no field for free text, so that no name or clinical text can reach the log. */
export interface NewAuditEntry {
  organisationId: string;
  action: AuditEntry['action'];
  patientId?: string | null;
  invoiceId?: string;
  oldAmount?: string;
  newAmount?: string;
  memberUserId?: string;
  oldRole?: Role;
  newRole?: Role;
}
