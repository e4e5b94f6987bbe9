import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const refunds = defineTranslations({
  en: {
    subtitle: 'Return the money in your payment service, then record it here.',
    statuses: {
      due: 'Due',
      refunded: 'Refunded',
    },
    payment: 'Company and transaction',
    unknownCompany: 'Unknown company',
    reason: 'Reason',
    amount: 'Amount',
    receivedAt: 'Paid',
    reasons: {
      order_cancelled: 'Paid after cancellation',
      wrong_amount: 'Wrong amount',
      already_paid: 'Paid twice',
      unknown_order: 'No such order',
      consent_revoked: 'Candidate withdrew consent',
    },
    complete: {
      title: 'Have you returned {{amount}}?',
      message:
        'Spotlit moves no money. This records the refund of transaction {{transactionId}} and tells the company.',
      confirmLabel: 'Mark as refunded',
    },
    empty: 'No refunds here',
    emptyMessage: 'A payment that can’t be applied to its order appears under Due.',
  },
  zh: {
    subtitle: '请先在支付平台退款，再到这里登记。',
    statuses: {
      due: '待退款',
      refunded: '已退款',
    },
    payment: '企业与交易号',
    unknownCompany: '未知企业',
    reason: '原因',
    amount: '金额',
    receivedAt: '付款时间',
    reasons: {
      order_cancelled: '订单取消后付款',
      wrong_amount: '金额不符',
      already_paid: '重复付款',
      unknown_order: '订单不存在',
      consent_revoked: '候选人撤回授权',
    },
    complete: {
      title: '已退回 {{amount}}？',
      message: '系统不会自动退款。此操作只登记交易 {{transactionId}} 已退款，并通知企业。',
      confirmLabel: '标记为已退款',
    },
    empty: '这里没有退款',
    emptyMessage: '无法计入订单的付款会出现在“待退款”中。',
  },
});
