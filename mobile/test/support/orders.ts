import type { ConsentRequest, Order, PriceList } from '@spotlit/common/api';

export const TIME = '2026-01-05T08:00:00.000Z';

const company = { id: 'company-id', name: 'Farsail Technology', isVerified: true };
export const positionTitle = { en: 'Backend Developer', zh: '后端开发工程师' };

export const prices: PriceList = {
  quotaPacks: [
    { code: 'quota_10', downloadCount: 10, amountFen: 9900 },
    { code: 'quota_50', downloadCount: 50, amountFen: 39_900 },
  ],
  checks: [
    { code: 'identity', amountFen: 2000 },
    { code: 'education', amountFen: 5000 },
  ],
  outsourcingHireFen: 200_000,
};

export const quotaOrder: Order = {
  id: 'order-id',
  details: { type: 'quota', pack: 'quota_10', downloadCount: 10 },
  candidateName: null,
  amountFen: 9900,
  status: 'pending_payment',
  createdAt: TIME,
  company,
  placedByName: 'Chen Wei',
  remainingPaymentSec: 1800,
  isPaymentStarted: false,
  isPaymentRefused: false,
  paidAt: null,
  deliveredAt: null,
  cancelledAt: null,
  cancellationReason: null,
  threadId: null,
  expertName: null,
  claimedAt: null,
  updates: [],
  report: null,
  isConsentRevoked: false,
  refunds: [],
};

export const checkOrder: Order = {
  ...quotaOrder,
  details: {
    type: 'background_check',
    candidateId: 'candidate-id',
    positionTitle,
    checkTypes: ['identity'],
  },
  candidateName: 'Lin Yue',
  status: 'paid',
  paidAt: TIME,
  threadId: 'thread-id',
  expertName: 'Grace Chen',
  claimedAt: TIME,
};

export const outsourcingOrder: Order = {
  ...checkOrder,
  details: {
    type: 'outsourcing',
    positionTitle,
    headcount: 2,
    channels: ['liepin', 'campus'],
    requirements: '',
  },
  candidateName: null,
};

export const consentRequest: ConsentRequest = {
  id: 'request-id',
  orderId: 'order-id',
  company,
  candidateId: 'candidate-id',
  candidateName: 'Lin Yue',
  positionId: 'position-id',
  positionTitle,
  checkTypes: ['identity', 'education'],
  status: 'pending',
  isOrdered: false,
  createdAt: TIME,
  answeredAt: null,
  expiresAt: TIME,
};
