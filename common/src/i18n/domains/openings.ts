import { defineTranslations } from '../defineTranslations';

export const openings = defineTranslations({
  en: {
    errors: {
      credit_code_malformed: 'A credit code has 18 digits and letters, never I, O, S, V or Z.',
      company_not_joinable: 'This company isn’t taking new members.',
      already_team_member: 'This number is already on your team.',
      team_full: 'A team can have up to {{maxTeamSize}} seats.',
      last_admin: 'You’re the only admin. Make a colleague an admin first.',
      deadline_in_past: 'Choose a deadline that hasn’t passed.',
      empty_question: 'Question {{questionNumber}} is empty.',
      duplicate_question: 'Question {{questionNumber}} repeats an earlier one.',
      opening_closed: 'This position no longer takes new interviews.',
      invite_not_found: 'We can’t find this invite. Check the code and try again.',
      invitation_limit_reached:
        'You can send {{remainingCount}} more invitations today. The daily limit is {{dailyLimit}}.',
      too_many_rows: 'The list has more than {{maxRowCount}} rows. Split it into smaller ones.',
      malformed_csv:
        'Row {{rowNumber}} has a quotation mark that is never closed. Remove it and try again.',
      unreadable_file: 'We can’t read this file. Save it as CSV or xlsx, without a password.',
    },
    labels: {
      openingState: {
        open: 'Open',
        expired: 'Deadline passed',
        closed: 'Closed',
      },
      verification: {
        verified: 'Verified company',
        unverified: 'Unverified company',
      },
    },
  },
  zh: {
    errors: {
      credit_code_malformed: '信用代码为 18 位数字和字母，不含 I、O、S、V、Z。',
      company_not_joinable: '该公司目前无法加入。',
      already_team_member: '该手机号已在你的团队中。',
      team_full: '一个团队最多可有 {{maxTeamSize}} 个席位。',
      last_admin: '你是唯一的管理员，请先将一位同事设为管理员。',
      deadline_in_past: '请选择尚未过去的截止日期。',
      empty_question: '第 {{questionNumber}} 题没有内容。',
      duplicate_question: '第 {{questionNumber}} 题与前面的题目重复。',
      opening_closed: '该职位已停止接受新的面试。',
      invite_not_found: '找不到这份邀请，请核对邀请码后重试。',
      invitation_limit_reached:
        '今天还可发送 {{remainingCount}} 份邀请，每日上限为 {{dailyLimit}} 份。',
      too_many_rows: '名单超过 {{maxRowCount}} 行，请拆分后再试。',
      malformed_csv: '第 {{rowNumber}} 行的引号没有闭合，请删除后重试。',
      unreadable_file: '无法读取该文件，请另存为不带密码的 CSV 或 xlsx 文件。',
    },
    labels: {
      openingState: {
        open: '招聘中',
        expired: '已截止',
        closed: '已关闭',
      },
      verification: {
        verified: '已认证企业',
        unverified: '未认证企业',
      },
    },
  },
});
