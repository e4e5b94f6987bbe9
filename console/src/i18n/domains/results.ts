import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const results = defineTranslations({
  en: {
    print: 'Print report',
    interview: 'Interview',
    score: 'Score',
    noReportsMessage:
      'Take an interview in the Spotlit app on your phone. Its report appears here as soon as it is scored.',
    noSelectionTitle: 'No report to show yet',
    noSelectionMessage: 'It opens here as soon as an interview is finished and scored.',
    scoringNote: 'Scored by AI from the words alone, never from face, voice or accent.',
    shortcuts: { label: 'Keyboard shortcuts', next: 'Next', previous: 'Previous' },
    openings: {
      position: 'Position',
      deadline: 'Deadline',
      sections: 'Position sections',
      emptyMessage: 'Create one in the Spotlit app on your phone, and it appears here at once.',
    },
    filter: { allStatuses: 'All statuses', anyScore: 'Any score' },
    invite: {
      fromFile: 'From a file',
      pasted: 'Or paste a list',
      byLink: 'By link or code',
      closedTitle: 'This position isn’t accepting candidates',
      closedMessage: 'Reopen it or extend its deadline in the phone app.',
      row: 'Row',
      entry: 'Entry',
      detail: 'Detail',
    },
    saved: {
      subtitle: 'Downloaded from the talent pool',
      emptyMessage:
        'Profiles that your team downloads from the talent pool in the phone app are kept here.',
    },
  },
  zh: {
    print: '打印报告',
    interview: '面试',
    score: '得分',
    noReportsMessage: '在手机上的聚光面试完成一场面试，评分结束后报告会立即显示在这里。',
    noSelectionTitle: '暂时没有可查看的报告',
    noSelectionMessage: '面试完成并评分后，报告会在这里打开。',
    scoringNote: 'AI 仅根据回答内容评分，不涉及相貌、声音或口音。',
    shortcuts: { label: '键盘快捷键', next: '下一个', previous: '上一个' },
    openings: {
      position: '职位',
      deadline: '截止日期',
      sections: '职位页面',
      emptyMessage: '在手机上的聚光面试发布职位后，会立即显示在这里。',
    },
    filter: { allStatuses: '全部状态', anyScore: '不限分数' },
    invite: {
      fromFile: '从文件导入',
      pasted: '或粘贴名单',
      byLink: '通过链接或邀请码',
      closedTitle: '该职位已停止接收候选人',
      closedMessage: '可在手机端重新开放或延长截止日期。',
      row: '行号',
      entry: '内容',
      detail: '说明',
    },
    saved: {
      subtitle: '从人才库下载的候选人',
      emptyMessage: '团队在手机端从人才库下载的候选人会保存在这里。',
    },
  },
});
