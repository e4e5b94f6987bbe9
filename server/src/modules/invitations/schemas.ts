import { z } from 'zod';
import { City } from '../../domain/city.ts';
import { Language } from '../../domain/language.ts';
import { createTextSchema } from '../../http/validation.ts';
import { CompanySummary, PhoneInput } from '../accounts/schemas.ts';
import { PositionReference } from '../catalog/schemas.ts';

export const MAX_INVITEE_COUNT = 5000;
export const MAX_NAME_LENGTH = 50;

export const Invitee = z
  .object({
    phone: PhoneInput,
    name: createTextSchema(MAX_NAME_LENGTH).nullish(),
    /** The candidate's id in the employer's own system. */
    externalId: createTextSchema(100).nullish(),
  })
  .meta({ id: 'Invitee' });
export type Invitee = z.infer<typeof Invitee>;

export const InvitationRequest = z
  .object({ invitees: z.array(Invitee).min(1).max(MAX_INVITEE_COUNT) })
  .meta({ id: 'InvitationRequest' });

export const InvitationResult = z
  .object({
    /** Leaves out the numbers that already had an application. */
    sentCount: z.int(),
    /** One per distinct number, in the order of the request. */
    invitations: z.array(
      z.object({ applicationId: z.uuid(), phone: z.string(), isNew: z.boolean() }),
    ),
  })
  .meta({ id: 'InvitationResult' });
export type InvitationResult = z.infer<typeof InvitationResult>;

const ListedInvitee = z
  .object({ rowNumber: z.int(), phone: z.string(), name: z.string().nullable() })
  .meta({ id: 'ListedInvitee' });
export type ListedInvitee = z.infer<typeof ListedInvitee>;

const NameListProblem = z
  .object({
    rowNumber: z.int(),
    cause: z.enum([
      'missing_phone',
      'invalid_phone',
      'damaged_number',
      'not_mobile',
      'name_too_long',
    ]),
    /** The start of the text that was read. */
    value: z.string(),
  })
  .meta({ id: 'NameListProblem' });
export type NameListProblem = z.infer<typeof NameListProblem>;

const DuplicateInvitee = z
  .object({
    ...ListedInvitee.shape,
    /** Null if the number already has an application for the opening. */
    firstRowNumber: z.int().nullable(),
  })
  .meta({ id: 'DuplicateInvitee' });

export const InvitationPreview = z
  .object({
    invitees: z.array(ListedInvitee),
    duplicates: z.array(DuplicateInvitee),
    problems: z.array(NameListProblem),
  })
  .meta({ id: 'InvitationPreview' });
export type InvitationPreview = z.infer<typeof InvitationPreview>;

export const InvitationStatus = z
  .object({
    dailyLimit: z.int(),
    remainingCount: z.int(),
    unfinishedCount: z.int(),
    /** The unfinished candidates who may be reminded now. */
    remindableCount: z.int(),
  })
  .meta({ id: 'InvitationStatus' });

export const InviteParams = z.object({ inviteCode: z.string().max(64) });

export const UpcomingInvite = z
  .object({
    inviteCode: z.string(),
    company: CompanySummary,
    title: z.string(),
    city: City,
    questionCount: z.int(),
    deadline: z.date().nullable(),
  })
  .meta({ id: 'UpcomingInvite' });
export type UpcomingInvite = z.infer<typeof UpcomingInvite>;

/** An opening as a candidate sees it: without its questions. */
export const Invite = z
  .object({
    ...UpcomingInvite.shape,
    position: PositionReference,
    description: z.string(),
    language: Language,
    isAccepting: z.boolean(),
    /** The candidate's own. Null without an application. */
    progress: z.enum(['invited', 'started', 'completed', 'withdrawn']).nullable(),
    interviewId: z.uuid().nullable(),
    reportId: z.uuid().nullable(),
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof Invite>;
