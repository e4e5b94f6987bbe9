import { z } from 'zod';
import { LocalizedText } from '../../../domain/language.ts';
import { PageQuery } from '../../../http/pagination.ts';

export const AuditAction = z
  .enum([
    'position_created',
    'position_edited',
    'position_retired',
    'position_restored',
    'question_created',
    'question_edited',
    'question_retired',
    'question_restored',
    'questions_imported',
    'course_created',
    'course_edited',
    'course_published',
    'course_unpublished',
    'lesson_saved',
    'lesson_moved',
    'lesson_deleted',
    'media_uploaded',
    'media_removed',
    'courses_imported',
    'reward_created',
    'reward_edited',
    'gift_shipped',
    'gift_cancelled',
    'price_changed',
    'refund_completed',
    'company_verified',
    'company_suspended',
    'company_restored',
    'dispute_upheld',
    'dispute_dismissed',
    'staff_added',
    'staff_removed',
    'job_retried',
    'job_discarded',
  ])
  .meta({ id: 'AuditAction' });
export type AuditAction = z.infer<typeof AuditAction>;

export const AuditDetails = z
  .object({
    note: z.string(),
    role: z.enum(['expert', 'operator']),
    amountFen: z.int(),
    previousAmountFen: z.int(),
    stock: z.int(),
    rowCount: z.int(),
    releasedCreditCode: z.string(),
  })
  .partial()
  .meta({ id: 'AuditDetails' });
export type AuditDetails = z.infer<typeof AuditDetails>;

export const AuditEntry = z
  .object({
    id: z.uuid(),
    /** Null for a server command. */
    operator: z.object({ id: z.uuid(), displayName: z.string().nullable() }).nullable(),
    action: AuditAction,
    subjectId: z.string().nullable(),
    subject: LocalizedText,
    details: AuditDetails,
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditQuery = PageQuery.extend({ action: AuditAction.optional() });
export type AuditQuery = z.infer<typeof AuditQuery>;
