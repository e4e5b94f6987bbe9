import { defineTranslations } from '../defineTranslations';

export const chat = defineTranslations({
  en: {
    errors: {
      thread_closed: 'This conversation has been closed.',
      thread_claimed: 'A colleague has just claimed this one.',
      thread_has_open_order: 'This conversation closes when its order is delivered.',
      resume_empty: 'Your resume is empty. Add to it first.',
    },
    labels: {
      threadType: { expert: 'Expert Q&A', coaching: 'Coaching', order: 'Order' },
    },
  },
  zh: {
    errors: {
      thread_closed: '对话已结束。',
      thread_claimed: '已被其他同事接单。',
      thread_has_open_order: '订单交付后，对话会自动结束。',
      resume_empty: '你的简历还是空的，请先填写。',
    },
    labels: {
      threadType: { expert: '专家问答', coaching: '辅导', order: '订单' },
    },
  },
});
