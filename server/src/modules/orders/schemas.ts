import { z } from 'zod';
import { LocalizedText } from '../../domain/language.ts';
import { CompanySummary } from '../accounts/schemas.ts';
import { FileLink } from '../files/schemas.ts';

const MAX_AMOUNT_FEN = 2_000_000_000;

export const AmountFen = z.int().min(1).max(MAX_AMOUNT_FEN);

export const OrderParams = z.object({ orderId: z.uuid() });

export const QuotaPack = z.enum(['quota_10', 'quota_50', 'quota_200']).meta({ id: 'QuotaPack' });
export type QuotaPack = z.infer<typeof QuotaPack>;

export const CheckType = z
  .enum(['identity', 'education', 'employment', 'court_records'])
  .meta({ id: 'CheckType' });
export type CheckType = z.infer<typeof CheckType>;

export const RecruitingChannel = z
  .enum(['boss_zhipin', 'zhaopin', '51job', 'liepin', 'lagou', 'campus', 'headhunting'])
  .meta({ id: 'RecruitingChannel' });
export type RecruitingChannel = z.infer<typeof RecruitingChannel>;

export const PriceCode = z
  .enum([...QuotaPack.options, ...CheckType.options, 'outsourcing_hire'])
  .meta({ id: 'PriceCode' });
export type PriceCode = z.infer<typeof PriceCode>;

export const PriceList = z
  .object({
    quotaPacks: z.array(z.object({ code: QuotaPack, downloadCount: z.int(), amountFen: z.int() })),
    checks: z.array(z.object({ code: CheckType, amountFen: z.int() })),
    outsourcingHireFen: z.int(),
  })
  .meta({ id: 'PriceList' });
export type PriceList = z.infer<typeof PriceList>;

export const OrderPlacement = z.object({
  /** Chosen by the client or reserved by a consent request, so a repeated request adds no order. */
  orderId: z.uuid(),
  /** The total that the user saw. The order is refused if the price has changed since. */
  amountFen: AmountFen,
});
export type OrderPlacement = z.infer<typeof OrderPlacement>;

const OrderDetails = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('quota'), pack: QuotaPack, downloadCount: z.int() }),
    z.object({
      type: z.literal('background_check'),
      candidateId: z.uuid(),
      positionTitle: LocalizedText,
      checkTypes: z.array(CheckType),
    }),
    z.object({
      type: z.literal('outsourcing'),
      positionTitle: LocalizedText,
      headcount: z.int(),
      channels: z.array(RecruitingChannel),
      requirements: z.string(),
    }),
  ])
  .meta({ id: 'OrderDetails' });
export type OrderDetails = z.infer<typeof OrderDetails>;

const OrderStatus = z
  .enum(['pending_payment', 'paid', 'in_progress', 'delivered', 'cancelled'])
  .meta({ id: 'OrderStatus' });
export type OrderStatus = z.infer<typeof OrderStatus>;

const CancellationReason = z
  .enum(['expired', 'cancelled_by_company', 'consent_revoked'])
  .meta({ id: 'OrderCancellationReason' });
export type CancellationReason = z.infer<typeof CancellationReason>;

const RefundReason = z
  .enum(['order_cancelled', 'wrong_amount', 'already_paid', 'unknown_order', 'consent_revoked'])
  .meta({ id: 'RefundReason' });
export type RefundReason = z.infer<typeof RefundReason>;

export const OrderSummary = z
  .object({
    id: z.uuid(),
    details: OrderDetails,
    /** For a background check, until the candidate deletes their account. */
    candidateName: z.string().nullable(),
    amountFen: z.int(),
    status: OrderStatus,
    createdAt: z.date(),
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof OrderSummary>;

const OrderUpdateKind = z.enum(['note', 'posting', 'candidate']).meta({ id: 'OrderUpdateKind' });
export type OrderUpdateKind = z.infer<typeof OrderUpdateKind>;

const OrderUpdate = z
  .object({
    id: z.uuid(),
    kind: OrderUpdateKind,
    text: z.string(),
    channel: z.union([RecruitingChannel, z.null()]),
    url: z.string().nullable(),
    candidateName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'OrderUpdate' });

export const Order = z
  .object({
    ...OrderSummary.shape,
    company: CompanySummary,
    placedByName: z.string().nullable(),
    /** The time left to pay, so that a countdown does not depend on the client's clock. */
    remainingPaymentSec: z.int(),
    isPaymentStarted: z.boolean(),
    isPaymentRefused: z.boolean(),
    paidAt: z.date().nullable(),
    deliveredAt: z.date().nullable(),
    cancelledAt: z.date().nullable(),
    cancellationReason: z.union([CancellationReason, z.null()]),
    threadId: z.uuid().nullable(),
    expertName: z.string().nullable(),
    /** When an expert first claimed the order. */
    claimedAt: z.date().nullable(),
    /** Oldest first. Empty once the candidate has revoked their consent. */
    updates: z.array(OrderUpdate),
    report: z.union([FileLink, z.null()]),
    isConsentRevoked: z.boolean(),
    refunds: z.array(
      z.object({ id: z.uuid(), amountFen: z.int(), refundedAt: z.date().nullable() }),
    ),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof Order>;

export const PaymentNotification = z.object({
  transactionId: z.string().min(1).max(200),
  orderId: z.uuid(),
  amountFen: AmountFen,
  outcome: z.enum(['paid', 'refused']),
});
export type PaymentNotification = z.infer<typeof PaymentNotification>;

export const PaymentReceipt = z
  .object({ result: z.enum(['applied', 'refund_due', 'refusal_recorded', 'duplicate']) })
  .meta({ id: 'PaymentReceipt' });
export type PaymentReceipt = z.infer<typeof PaymentReceipt>;

export const Refund = z
  .object({
    id: z.uuid(),
    transactionId: z.string(),
    orderId: z.uuid(),
    /** Null if the payment names no known order. */
    companyName: z.string().nullable(),
    amountFen: z.int(),
    reason: RefundReason,
    receivedAt: z.date(),
    refundedAt: z.date().nullable(),
  })
  .meta({ id: 'Refund' });
export type Refund = z.infer<typeof Refund>;
