import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const positions = defineTranslations({
  en: {
    title: 'Choose a position',
    subtitle_one: '{{total}} position with its own questions',
    subtitle_other: '{{total}} positions, each with its own questions',
    search: 'Search job titles',
    questionCount_one: '{{count}}\u00a0question',
    questionCount_other: '{{count}}\u00a0questions',
    recent: 'Recent',
    results: 'Best matches',
    corrected: 'Did you mean',
    emptyTitle: 'No position by that name',
    emptyMessage: 'Try a shorter or more common title, such as “nurse” or “driver”.',
    browseAll: 'Browse all positions',
    clear: 'Clear position',
  },
  zh: {
    title: '选择岗位',
    subtitle_other: '{{total}} 个岗位，各有专属题库',
    search: '搜索岗位名称',
    questionCount_other: '{{count}} 道题',
    recent: '最近练习',
    results: '搜索结果',
    corrected: '你是不是要找',
    emptyTitle: '没有找到这个岗位',
    emptyMessage: '换个更简短或更常见的名称试试，\n比如“护士”“司机”。',
    browseAll: '浏览全部岗位',
    clear: '清除岗位',
  },
});
