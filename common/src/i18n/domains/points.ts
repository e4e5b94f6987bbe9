import { defineTranslations } from '../defineTranslations';

export const points = defineTranslations({
  en: {
    errors: {
      insufficient_points: 'You do not have enough points for this.',
      out_of_stock: 'The last one has just gone. No points were spent.',
      reward_cost_changed: 'The cost has changed. Check it and try again.',
      gift_redeemed_recently: 'Each gift can be redeemed once in 30 days.',
      redemption_settled: 'This gift has already been shipped or cancelled.',
    },
    labels: {
      rewardKind: { service: 'Service', gift: 'Gift' },
      redemptionStatus: {
        delivered: 'Delivered',
        awaiting_shipment: 'Being packed',
        shipped: 'Shipped',
        cancelled: 'Cancelled',
      },
    },
  },
  zh: {
    errors: {
      insufficient_points: '积分不足，暂时无法兑换。',
      out_of_stock: '最后一件刚被兑走，未扣除积分。',
      reward_cost_changed: '所需积分有变化，请确认后重试。',
      gift_redeemed_recently: '同一礼品 30 天内只能兑换一次。',
      redemption_settled: '该礼品已寄出或已取消。',
    },
    labels: {
      rewardKind: { service: '服务', gift: '礼品' },
      redemptionStatus: {
        delivered: '已发放',
        awaiting_shipment: '待发货',
        shipped: '已发货',
        cancelled: '已取消',
      },
    },
  },
});
