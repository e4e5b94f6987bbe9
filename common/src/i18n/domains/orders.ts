import { defineTranslations } from '../defineTranslations';

export const orders = defineTranslations({
  en: {
    errors: {
      price_changed: 'The price has changed. Check the new total and try again.',
      order_id_taken: 'This order couldn’t be placed. Go back and start again.',
      order_not_pending: 'This order is no longer waiting for payment.',
      order_not_cancelled: 'Only a cancelled order can be ordered again.',
      payment_unavailable:
        'The payment service isn’t responding. You haven’t been charged. Please try again.',
    },
    labels: {
      orderType: {
        quota: 'Download quota',
        background_check: 'Background check',
        outsourcing: 'Outsourced recruiting',
      },
      orderStatus: {
        pending_payment: 'To pay',
        paid: 'Paid',
        in_progress: 'In progress',
        delivered: 'Delivered',
        cancelled: 'Cancelled',
      },
      cancellationReason: {
        expired: 'It wasn’t paid within 30 minutes.',
        cancelled_by_company: 'It was cancelled before payment.',
        consent_revoked: 'The candidate withdrew their consent.',
      },
    },
  },
  zh: {
    errors: {
      price_changed: '价格已调整，请确认新的金额后重试。',
      order_id_taken: '无法提交该订单，请返回后重新下单。',
      order_not_pending: '该订单已不在待付款状态。',
      order_not_cancelled: '只有已取消的订单可以重新下单。',
      payment_unavailable: '支付服务暂时没有响应，尚未扣款，请重试。',
    },
    labels: {
      orderType: {
        quota: '下载额度',
        background_check: '背景调查',
        outsourcing: '招聘外包',
      },
      orderStatus: {
        pending_payment: '待付款',
        paid: '已付款',
        in_progress: '进行中',
        delivered: '已交付',
        cancelled: '已取消',
      },
      cancellationReason: {
        expired: '超过 30 分钟未付款。',
        cancelled_by_company: '付款前已取消。',
        consent_revoked: '候选人已撤回授权。',
      },
    },
  },
});
