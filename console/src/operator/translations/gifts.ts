import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const gifts = defineTranslations({
  en: {
    subtitle: 'Gifts that people have redeemed with their points.',
    statuses: {
      awaiting_shipment: 'To ship',
      shipped: 'Shipped',
      cancelled: 'Cancelled',
    },
    address: 'Ship to',
    noAddress: 'The account was deleted',
    redeemedAt: 'Redeemed',
    note: 'Note',
    ship: 'Ship',
    empty: 'No gifts here',
    emptyMessage: 'A gift appears under To ship as soon as someone redeems it.',
    shipped: {
      title: 'Ship {{name}}',
      message: 'The recipient is notified and sees what you enter here.',
      noteLabel: 'Carrier and tracking number',
      submit: 'Mark as shipped',
      success: 'Marked as shipped',
    },
    cancelled: {
      title: 'Cancel {{name}}?',
      message: 'The points and the stock are restored. The recipient sees your reason.',
      noteLabel: 'Reason',
      submit: 'Return the points',
      success: 'Cancelled, and the points were returned',
    },
  },
  zh: {
    subtitle: '用户用积分兑换的实物礼品。',
    statuses: {
      awaiting_shipment: '待发货',
      shipped: '已发货',
      cancelled: '已取消',
    },
    address: '收货信息',
    noAddress: '账号已注销',
    redeemedAt: '兑换时间',
    note: '备注',
    ship: '发货',
    empty: '这里没有礼品订单',
    emptyMessage: '用户兑换礼品后，会立即出现在“待发货”中。',
    shipped: {
      title: '寄出“{{name}}”',
      message: '收件人会收到通知，并看到你填写的内容。',
      noteLabel: '快递公司和单号',
      submit: '确认发货',
      success: '已标记为发货',
    },
    cancelled: {
      title: '取消“{{name}}”的兑换？',
      message: '积分和库存将退回，用户会看到你填写的原因。',
      noteLabel: '原因',
      submit: '退回积分',
      success: '已取消，积分已退回',
    },
  },
});
