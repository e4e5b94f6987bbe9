import { z } from 'zod';
import { LocalizedText } from '../../domain/language.ts';
import { createTextSchema } from '../../http/validation.ts';
import { CompanySummary } from '../accounts/schemas.ts';
import { CheckType, Order, OrderPlacement, RecruitingChannel } from '../orders/schemas.ts';

const MAX_HEADCOUNT = 50;

/** A non-empty selection, without repeats and in the enum's order. */
function createSelectionSchema<Schema extends z.ZodEnum>(schema: Schema) {
  const options = schema.options as z.output<Schema>[];
  return z
    .array(schema)
    .min(1)
    .max(options.length)
    .transform((values) => options.filter((option) => values.includes(option)));
}

export const CheckCandidate = z
  .object({
    id: z.uuid(),
    name: z.string(),
    source: z.enum(['applicant', 'download']),
    positionId: z.uuid(),
    positionTitle: LocalizedText,
  })
  .meta({ id: 'CheckCandidate' });
export type CheckCandidate = z.infer<typeof CheckCandidate>;

export const CheckCandidateQuery = z.object({
  search: z.string().trim().max(50).optional(),
  candidateId: z.uuid().optional(),
});
export type CheckCandidateQuery = z.infer<typeof CheckCandidateQuery>;

const CheckScope = z.object({
  candidateId: z.uuid(),
  positionId: z.uuid(),
  checkTypes: createSelectionSchema(CheckType),
});

export const NewConsentRequest = CheckScope.extend({ requestId: z.uuid() });
export type NewConsentRequest = z.infer<typeof NewConsentRequest>;

export const BackgroundCheckPlacement = OrderPlacement.extend(CheckScope.shape);
export type BackgroundCheckPlacement = z.infer<typeof BackgroundCheckPlacement>;

export const OutsourcingPlacement = OrderPlacement.extend({
  positionId: z.uuid(),
  headcount: z.int().min(1).max(MAX_HEADCOUNT),
  channels: createSelectionSchema(RecruitingChannel),
  requirements: z.string().trim().max(2000).default(''),
});
export type OutsourcingPlacement = z.infer<typeof OutsourcingPlacement>;

export const ConsentRequestParams = z.object({ requestId: z.uuid() });

export const ConsentAnswer = z.enum(['granted', 'declined', 'revoked']);
export type ConsentAnswer = z.infer<typeof ConsentAnswer>;

export const ConsentRequest = z
  .object({
    id: z.uuid(),
    /** The reserved order id. */
    orderId: z.uuid(),
    company: CompanySummary,
    candidateId: z.uuid(),
    candidateName: z.string().nullable(),
    positionId: z.uuid(),
    positionTitle: LocalizedText,
    checkTypes: z.array(CheckType),
    /** A granted request expires too, if no order was placed in time. */
    status: z.enum(['pending', ...ConsentAnswer.options, 'expired']).meta({ id: 'ConsentStatus' }),
    isOrdered: z.boolean(),
    createdAt: z.date(),
    answeredAt: z.date().nullable(),
    expiresAt: z.date(),
  })
  .meta({ id: 'ConsentRequest' });
export type ConsentRequest = z.infer<typeof ConsentRequest>;

const UpdateText = z.string().trim().max(1000);

export const NewOrderUpdate = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('note'), text: UpdateText.min(1) }),
    z.object({
      kind: z.literal('posting'),
      text: UpdateText,
      channel: RecruitingChannel,
      url: z
        .url({ protocol: /^https?$/ })
        .max(1000)
        .optional(),
    }),
    z.object({
      kind: z.literal('candidate'),
      text: UpdateText,
      candidateName: createTextSchema(50),
    }),
  ])
  .meta({ id: 'NewOrderUpdate' });
export type NewOrderUpdate = z.infer<typeof NewOrderUpdate>;

export const ExpertOrder = z
  .object({
    ...Order.shape,
    /** Only while a background check is being worked on. */
    candidatePhone: z.string().nullable(),
  })
  .meta({ id: 'ExpertOrder' });
export type ExpertOrder = z.infer<typeof ExpertOrder>;
