import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const notifications = defineTranslations({
  en: {
    title: 'Notifications',
    bell_one: 'Notifications, {{count}} unread',
    bell_other: 'Notifications, {{count}} unread',
    unread: 'Unread',
    markAllRead: 'Mark all read',
    emptyTitle: 'You’re all caught up',
    emptyMessage: 'New reports, invites and replies\nwill appear here.',
    openSettings: 'Notification settings',
  },
  zh: {
    title: '通知',
    bell_other: '通知，{{count}} 条未读',
    unread: '未读',
    markAllRead: '全部已读',
    emptyTitle: '暂无通知',
    emptyMessage: '新的报告、邀请和回复会显示在这里。',
    openSettings: '通知设置',
  },
});
