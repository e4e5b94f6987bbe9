import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

/** The part of `interview` that follows Finish. */
export const interviewProcessing = defineTranslations({
  en: {
    processing: {
      scoringMessage: 'You can leave this screen. We’ll let you know when your report is ready.',
      uploadingTitle: 'Uploading your answers',
      uploadingMessage:
        'Carry on using Spotlit while they upload. We’ll tell you when your report is ready.',
      transcribingTitle: 'Turning speech into text',
      transcribingMessage:
        'This happens on your phone and can take a couple of minutes. Keep Spotlit open.',
      offlineTitle: 'Waiting to reconnect',
      offlineMessage:
        'Your answers are saved on this phone. They’ll upload as soon as you’re back online.',
      scoringTitle: 'Scoring your answers',
      doneTitle: 'Your report is ready',
      doneMessage: 'See what worked, and what to try next time.',
      points: '+10 points',
      viewReport: 'View report',
      goHome: 'Back to Home',
      stages: { queued: 'Queued', uploading: 'Uploading', scoring: 'Scoring', done: 'Done' },
      stageLabel: 'Step {{number}} of 4: {{stage}}',
      steps: {
        missing: 'Not recorded',
        queued: 'Queued',
        uploading: 'Uploading',
        transcribing: 'Transcribing',
        scoring: 'Scoring',
        scored: 'Done',
        saved: 'Saved',
      },
      failures: {
        expired: {
          title: 'This interview timed out',
          message: 'It was left for over 24 hours. Retry to pick up where you stopped.',
        },
        upload: {
          title: 'The upload didn’t finish',
          message: 'Your answers are still on this phone. Check your connection, then retry.',
        },
        invalid_video: {
          title: 'A video couldn’t be read',
          message: 'Your other answers are safe. Retry to record only the one that’s missing.',
        },
        scoring: {
          title: 'Scoring didn’t finish',
          message: 'Your answers are safe, so you won’t need to record again.',
        },
      },
    },
    notification: {
      title: 'Your report is ready',
      body: 'See how your {{position}} interview went.',
    },
  },
  zh: {
    processing: {
      scoringMessage: '可以先离开，报告生成后会通知你。',
      uploadingTitle: '正在上传回答',
      uploadingMessage: '上传期间可以使用其他功能，\n报告生成后会通知你。',
      transcribingTitle: '正在把语音转成文字',
      transcribingMessage: '转写在手机上完成，约需一两分钟，\n请不要退出应用。',
      offlineTitle: '等待网络连接',
      offlineMessage: '回答已保存在手机上，\n联网后会自动上传。',
      scoringTitle: '正在评分',
      doneTitle: '报告已生成',
      doneMessage: '看看哪里答得好，下次还能怎么提升。',
      points: '+10 积分',
      viewReport: '查看报告',
      goHome: '回到首页',
      stages: { queued: '排队', uploading: '上传', scoring: '评分', done: '完成' },
      stageLabel: '第 {{number}} 步，共 4 步：{{stage}}',
      steps: {
        missing: '未录制',
        queued: '排队中',
        uploading: '上传中',
        transcribing: '转写中',
        scoring: '评分中',
        scored: '已完成',
        saved: '已保存',
      },
      failures: {
        expired: {
          title: '面试已超时',
          message: '离开已超过 24 小时。重试即可从中断的地方继续。',
        },
        upload: {
          title: '上传没有完成',
          message: '回答仍保存在手机上，\n请检查网络后重试。',
        },
        invalid_video: {
          title: '有视频无法读取',
          message: '其他回答都已保存，重试后只需补录缺少的那一题。',
        },
        scoring: {
          title: '评分没有完成',
          message: '回答都已保存，不需要重新录制。',
        },
      },
    },
    notification: {
      title: '你的面试报告已生成',
      body: '快来看看{{position}}面试的表现吧。',
    },
  },
});
