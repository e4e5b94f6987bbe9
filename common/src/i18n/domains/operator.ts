import { defineTranslations } from '../defineTranslations';

export const operator = defineTranslations({
  en: {
    errors: {
      position_code_taken: 'Another position has this code.',
      bank_question_exists:
        'This position already has that question. It may be among the retired ones.',
      course_needs_lesson: 'A published course needs at least one lesson.',
      too_many_lessons: 'A course can have up to {{maxCount}} lessons.',
      unplayable_media: 'This file can’t be played. Use a complete MP4, MOV, M4A, MP3 or WAV file.',
      media_kind_mismatch:
        'Both languages must be video, or both audio. Remove the other file first.',
      header_not_found: 'We couldn’t find the header row. Start from the template.',
      missing_column: 'The column “{{column.en}}” is missing.',
      repeated_column: 'The column “{{column.en}}” appears twice. Keep one.',
      no_data_rows: 'The file has a header but no rows.',
      invalid_rows: 'Row {{rowNumber}} has a problem, so nothing was imported.',
      stock_changed:
        'The stock changed to {{stock}} while you were editing. Close this and try again.',
      restore_before_verifying: 'Lift the suspension before verifying this company.',
      company_renamed: 'This company has just changed its name. Reload, and check the new one.',
      credit_code_released: 'This company’s credit code was released, so it can’t be restored.',
      company_has_no_members: 'Everyone has left this company, so it can’t be restored.',
      dispute_resolved: 'This dispute has already been decided.',
      staff_exists: 'This number already has a staff account.',
      last_operator: 'The last operator can’t be removed. Add another operator first.',
      unknown_job: 'This kind of job no longer exists. Discard it.',
    },
    labels: {},
  },
  zh: {
    errors: {
      position_code_taken: '该编码已被其他岗位使用。',
      bank_question_exists: '该岗位已有这道题，它可能在已停用的题目中。',
      course_needs_lesson: '已发布的课程至少要有一个小节。',
      too_many_lessons: '一门课程最多 {{maxCount}} 个小节。',
      unplayable_media: '这个文件无法播放。请使用完整的 MP4、MOV、M4A、MP3 或 WAV 文件。',
      media_kind_mismatch: '两种语言须同为视频或同为音频，请先移除另一个文件。',
      header_not_found: '没有找到表头，请使用模板填写。',
      missing_column: '缺少“{{column.zh}}”列。',
      repeated_column: '“{{column.zh}}”列出现了两次，请只保留一列。',
      no_data_rows: '文件只有表头，没有内容。',
      invalid_rows: '第 {{rowNumber}} 行有问题，未导入任何内容。',
      stock_changed: '编辑期间库存已变为 {{stock}}，请关闭后重试。',
      restore_before_verifying: '请先恢复该企业，再进行认证。',
      company_renamed: '该企业刚刚修改了名称，请刷新后核对新名称。',
      credit_code_released: '该企业的信用代码已释放，无法恢复。',
      company_has_no_members: '该企业已没有成员，无法恢复。',
      dispute_resolved: '这条申诉已处理。',
      staff_exists: '该手机号已有员工账号。',
      last_operator: '不能移除最后一名运营人员，请先添加另一名。',
      unknown_job: '这类任务已不存在，请丢弃。',
    },
    labels: {},
  },
});
