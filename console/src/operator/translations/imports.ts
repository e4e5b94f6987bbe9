import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const imports = defineTranslations({
  en: {
    subtitle: 'You’ll see a preview first. A file is imported whole, or not at all.',
    template: 'Download template',
    submit: 'Import',
    file: 'File to import',
    fileHint: 'CSV or Excel (.xlsx), up to 50 MB and 200,000 rows',
    checking: 'Checking every row…',
    importing: 'Importing. A large file can take a few minutes.',
    done: '{{name}} was imported',
    formatTitle: 'How to fill in the file',
    sample: 'First rows',
    row: 'Row',
    column: 'Column',
    value: 'In the file',
    problem: 'What to fix',
    errorCount_one: '{{count}} problem to fix',
    errorCount_other: '{{count}} problems to fix',
    fixErrors: 'Nothing has been imported. Correct the file, then choose it again.',
    firstErrors: 'The first {{count}} are listed.',
    ignoredColumns: 'These columns aren’t in the template and will be skipped: {{names}}',
    totals: {
      rows: 'Rows',
      new_questions: 'New questions',
      new_positions: 'New positions',
      duplicate_questions: 'Duplicates to skip',
      new_courses: 'New courses',
      replaced_courses: 'Courses to replace',
      lessons: 'Lessons',
    },
    problems: {
      required: 'Fill in this cell.',
      too_long: 'Shorten it to {{limit}} characters.',
      invalid_code: 'Use only letters, digits and hyphens, like pipe-welder.',
      invalid_number: 'Enter a whole number from 0 to {{limit}}.',
      unknown_value: 'Use one of the names that this console shows for it.',
      unknown_position:
        'No position has this code. Correct it, or add the new position’s titles and industry.',
      wrong_language:
        'This isn’t in the column’s language. If it shows ???, save the file as UTF-8 or .xlsx.',
      differs_from_first_row:
        'Row {{limit}} has the same code but another value. Leave this empty, or use another code.',
      too_many_lessons: 'A course can have up to {{limit}} lessons.',
      extra_cells: 'This row has more cells than the header. Put text with commas in quotes.',
    },
    questions: {
      title: 'Import questions',
      templateName: 'questions',
      format: {
        rows: 'One row per question: its position code, its competency, and the question in English and in Chinese.',
        positions:
          'A new code adds a position. Give its two titles and its industry in its first row.',
        names:
          'Headers, competencies and industries can be in English or Chinese, as this console names them.',
        duplicates:
          'A question that the position already has is skipped, so a file is safe to import twice.',
      },
    },
    courses: {
      title: 'Import courses',
      templateName: 'courses',
      format: {
        rows: 'One row per lesson, in order. Rows with the same course code make one course.',
        details:
          'Give the course’s title, summary, category and points in its first row. It is published unless its status is Draft.',
        languages:
          'Headers can be in English or Chinese. Text in one language only is shown in both.',
        replacing:
          'Importing a code again replaces that course. A lesson that keeps its title keeps its media and its learners’ progress.',
        media: 'Add video or audio afterwards, on the course’s page.',
      },
    },
  },
  zh: {
    subtitle: '导入前可先预览。文件要么全部导入，要么不导入。',
    template: '下载模板',
    submit: '导入',
    file: '要导入的文件',
    fileHint: 'CSV 或 Excel（.xlsx），最大 50 MB、200,000 行',
    checking: '正在逐行检查…',
    importing: '正在导入，大文件可能需要几分钟。',
    done: '已导入 {{name}}',
    formatTitle: '填写说明',
    sample: '前几行预览',
    row: '行号',
    column: '列',
    value: '文件中的内容',
    problem: '如何修改',
    errorCount_other: '有 {{count}} 处需要修改',
    fixErrors: '尚未导入任何内容。请修改文件后重新选择。',
    firstErrors: '下面列出前 {{count}} 处。',
    ignoredColumns: '以下列不在模板中，将被忽略：{{names}}',
    totals: {
      rows: '总行数',
      new_questions: '新增题目',
      new_positions: '新增职位',
      duplicate_questions: '跳过的重复题',
      new_courses: '新增课程',
      replaced_courses: '覆盖的课程',
      lessons: '小节',
    },
    problems: {
      required: '请填写此项。',
      too_long: '请缩短到 {{limit}} 个字符以内。',
      invalid_code: '只能使用英文字母、数字和连字符，如 pipe-welder。',
      invalid_number: '请填写 0 到 {{limit}} 之间的整数。',
      unknown_value: '请使用控制台中显示的名称。',
      unknown_position: '没有这个编码的职位。请更正编码，或补充新职位的名称和行业。',
      wrong_language: '内容与此列的语言不符。如果显示为 ???，请另存为 UTF-8 或 .xlsx。',
      differs_from_first_row: '与编码相同的第 {{limit}} 行不一致。请留空，或换一个编码。',
      too_many_lessons: '一门课程最多 {{limit}} 个小节。',
      extra_cells: '此行的单元格比表头多。含逗号的内容请加上引号。',
    },
    questions: {
      title: '导入题目',
      templateName: '题目导入模板',
      format: {
        rows: '每行一道题：职位编码、胜任力，以及英文和中文题目。',
        positions: '新的编码会创建职位，请在它的第一行填写中英文名称和行业。',
        names: '表头、胜任力和行业可用中文或英文，与控制台中的名称一致即可。',
        duplicates: '职位已有的题目会被跳过，重复导入不会产生重复题。',
      },
    },
    courses: {
      title: '导入课程',
      templateName: '课程导入模板',
      format: {
        rows: '每行一个小节，按顺序排列。课程编码相同的行属于同一门课程。',
        details: '在课程的第一行填写名称、简介、分类和积分。状态不是“草稿”的课程会直接发布。',
        languages: '表头可用中文或英文。只填写一种语言时，两种语言都显示该内容。',
        replacing: '再次导入同一编码会覆盖该课程。标题未变的小节会保留音视频和学习进度。',
        media: '视频和音频请在导入后到课程页面上传。',
      },
    },
  },
});
