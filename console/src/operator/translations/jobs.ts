import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const jobs = defineTranslations({
  en: {
    subtitle: 'Background work that failed on every attempt. Fix the cause, then retry.',
    job: 'Job',
    error: 'Error',
    failedAt: 'Failed',
    retried: 'Queued again. It returns here if it still fails.',
    discard: {
      title: 'Discard this job?',
      message: 'It will never run, and leaves this list.',
      confirmLabel: 'Discard',
    },
    empty: 'No failed jobs',
    emptyMessage: 'Scoring, text messages and clean-up tasks appear here if they keep failing.',
    names: {
      assess_answer: 'Score an answer',
      forward_notification: 'Text a notification',
      send_invitation: 'Text an invitation',
      send_invitation_batch: 'Text a batch of invitations',
      send_seat_offer: 'Text a team invitation',
      deliver_webhook: 'Deliver a webhook',
      remove_assets: 'Delete files',
      purge_account: 'Erase a deleted account',
    },
  },
  zh: {
    subtitle: '多次重试仍失败的后台任务。请排除原因后重试。',
    job: '任务',
    error: '错误',
    failedAt: '失败时间',
    retried: '已重新排队，如果仍然失败会再次出现在这里。',
    discard: {
      title: '丢弃这个任务？',
      message: '任务将不再执行，并从列表中移除。',
      confirmLabel: '丢弃',
    },
    empty: '没有失败的任务',
    emptyMessage: '评分、短信和清理任务反复失败时，会出现在这里。',
    names: {
      assess_answer: '为回答评分',
      forward_notification: '发送通知短信',
      send_invitation: '发送邀请短信',
      send_invitation_batch: '批量发送邀请短信',
      send_seat_offer: '发送团队邀请短信',
      deliver_webhook: '推送 Webhook',
      remove_assets: '删除文件',
      purge_account: '清除已注销账号的数据',
    },
  },
});
