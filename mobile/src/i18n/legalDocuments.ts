import type { Language } from '@spotlit/common/api';

interface LegalDocument {
  title: string;
  sections: [heading: string, text: string][];
}

export const LEGAL_DOCUMENTS: Record<Language, Record<'terms' | 'privacy', LegalDocument>> = {
  en: {
    terms: {
      title: 'Terms of use',
      sections: [
        [
          'Your account',
          'Sign in with a number that is yours, and keep your codes to yourself. A company account must be set up by someone who may act for that company.',
        ],
        [
          'Interviews and scores',
          'The interviewer is an AI. A score describes the words of your answers and can be wrong. It is no promise of a job. Only a person shortlists or rejects, and you can ask the employer for a human review.',
        ],
        [
          'Your content',
          'Your videos, answers and resume stay yours. We store and process them only to run the features that you use. Upload nothing unlawful, and nothing that is someone else’s to keep private.',
        ],
        [
          'Employers',
          'Use candidates’ data only for hiring, invite only people who expect to hear from you, and ask nothing discriminatory. A background check needs the candidate’s consent for that order. We may suspend a company that breaks these rules.',
        ],
        [
          'Payments and points',
          'An order is paid once the payment service confirms it, and is cancelled if unpaid after 30 minutes. A payment for a cancelled order is refunded. Points have no cash value and cannot be transferred.',
        ],
        ['Advice', 'Courses, tips and experts’ replies are general guidance, not legal advice.'],
      ],
    },
    privacy: {
      title: 'Privacy notice',
      sections: [
        [
          'What we store',
          'Your phone number and name, your interview videos with their transcripts and reports, and what you add: a resume, a talent pool card, chats, course progress, orders and delivery addresses.',
        ],
        [
          'How answers are scored',
          'Your phone turns your speech into text, or our own server does, or you type it. Only those words are scored, never your face, voice or accent.',
        ],
        [
          'Who sees a report',
          'Practice is private. A company sees an interview that you finish for its position, a report that you share with it, or the report on your card once it downloads your profile. An expert sees only what you put in your chat.',
        ],
        [
          'The talent pool',
          'It is off until you join. Your card shows no name or number. You can see who downloaded it, block a company, or leave at once.',
        ],
        [
          'Other services',
          'Our text message provider receives your number and each message. The payment service receives the order number and amount. An employer may copy reports for its positions into its own HR system. We do not sell your data or show advertising.',
        ],
        [
          'Your choices',
          'Delete any interview at any time. In Settings you can download your data or delete your account. Deleted data leaves our systems within 30 days. A company that downloaded your profile keeps that copy, without the videos.',
        ],
      ],
    },
  },
  zh: {
    terms: {
      title: '用户协议',
      sections: [
        [
          '账号',
          '请使用本人的手机号登录，不要把验证码告诉他人。企业账号须由有权代表该企业的人创建。',
        ],
        [
          '面试与评分',
          '面试官是 AI。分数只反映你回答的文字内容，可能有误，也不代表录用承诺。入围或淘汰只由人决定，你可以向企业申请人工复核。',
        ],
        [
          '你的内容',
          '视频、回答和简历归你所有，我们只为提供你所使用的功能而存储和处理它们。请勿上传违法内容或他人的隐私。',
        ],
        [
          '企业用户',
          '候选人信息只能用于招聘；不得向无求职意向的人发送邀请；不得提出歧视性问题。每笔背景调查都须取得候选人的授权。违反上述规则的企业可能被停用。',
        ],
        [
          '支付与积分',
          '订单以支付机构的确认为准，30 分钟内未支付将自动取消；已取消订单收到的款项会退回。积分不能兑换现金，也不能转让。',
        ],
        ['建议的性质', '课程、建议和专家回复仅供一般参考，不构成法律意见。'],
      ],
    },
    privacy: {
      title: '隐私政策',
      sections: [
        [
          '我们保存什么',
          '你的手机号和姓名，面试视频及其文字稿和报告，以及你主动添加的简历、人才库名片、对话、学习进度、订单和收货地址。',
        ],
        [
          '回答如何评分',
          '语音由你的手机或我们自己的服务器转成文字，你也可以手动输入。评分只看这些文字，不看长相、声音或口音。',
        ],
        [
          '谁能看到报告',
          '练习只有你自己可见。企业能看到你为其职位完成的面试、你分享给它的报告，以及下载你的资料后名片上的那份报告。专家只能看到你发到对话里的内容。',
        ],
        [
          '人才库',
          '默认关闭，加入后名片也不显示姓名和手机号。你可以查看谁下载过、屏蔽某家企业，或随时退出。',
        ],
        [
          '其他服务方',
          '短信服务商会收到你的手机号和短信内容，支付机构会收到订单号和金额。企业可能把其职位的报告同步到自己的人事系统。我们不出售你的数据，也不投放广告。',
        ],
        [
          '你的选择',
          '你可以随时删除任何一场面试，也可以在设置中下载数据或注销账号。删除的数据会在 30 天内从我们的系统中清除。已下载你资料的企业会保留当时的副本，但不含视频。',
        ],
      ],
    },
  },
};
