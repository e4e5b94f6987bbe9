import { defineTranslations } from '../defineTranslations';

export const accounts = defineTranslations({
  en: {
    errors: {
      invalid_phone: 'Enter a valid phone number.',
      invalid_code: 'That code isn’t right. Check the message and try again.',
      code_expired: 'This code is no longer valid. Request a new one.',
      code_cooldown: 'We just sent you a code. You can ask for another in {{retryAfterSec}} s.',
      code_not_sent: 'We couldn’t send the code. Please try again.',
      staff_account_not_found: 'This number has no staff account. Ask an operator to add you.',
      already_in_company: 'You already belong to a company.',
      company_required: 'Set up your company first.',
      company_suspended: 'This company account is suspended.',
      credit_code_mismatch: 'This code isn’t valid. Check it against your business licence.',
      credit_code_taken: 'A company with this code is already on Spotlit.',
    },
    labels: {
      role: {
        candidate: 'Candidate',
        employer_admin: 'Admin',
        recruiter: 'Recruiter',
        expert: 'HR expert',
        operator: 'Operator',
      },
    },
  },
  zh: {
    errors: {
      invalid_phone: '请输入有效的手机号。',
      invalid_code: '验证码不正确，请核对短信后重试。',
      code_expired: '验证码已失效，请重新获取。',
      code_cooldown: '验证码刚刚已发送，{{retryAfterSec}} 秒后可重新获取。',
      code_not_sent: '验证码发送失败，请重试。',
      staff_account_not_found: '该手机号没有员工账号，请联系运营人员添加。',
      already_in_company: '你已加入一家公司。',
      company_required: '请先创建公司。',
      company_suspended: '该公司账号已被停用。',
      credit_code_mismatch: '信用代码有误，请对照营业执照核对。',
      credit_code_taken: '该信用代码已被其他公司注册。',
    },
    labels: {
      role: {
        candidate: '求职者',
        employer_admin: '管理员',
        recruiter: '招聘专员',
        expert: 'HR 专家',
        operator: '运营人员',
      },
    },
  },
});
