import { COMPETENCIES, type Competency } from '../../../domain/competency.ts';
import type { Industry } from '../../../domain/industry.ts';
import type { LocalizedText } from '../../../domain/language.ts';
import { getCompetencyDefinition } from '../../../scoring/competency-model.ts';

/** Headers and listed values are compared without case, spaces and punctuation. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\band\b|[^\p{L}\p{N}]/gu, '');
}

/** Maps the code, the English name and the Chinese name of each value to that value. */
export function indexNames<Value extends string>(
  names: Record<Value, LocalizedText>,
): Map<string, Value> {
  const values = Object.keys(names) as Value[];
  return new Map(
    values.flatMap((value) =>
      [value, names[value].en, names[value].zh].map(
        (name) => [normalizeName(name), value] as const,
      ),
    ),
  );
}

export const COMPETENCY_NAMES = Object.fromEntries(
  COMPETENCIES.map((competency) => [competency, getCompetencyDefinition(competency).name]),
) as Record<Competency, LocalizedText>;

export const COMPETENCIES_BY_NAME = indexNames(COMPETENCY_NAMES);

/**
 * The names that the console shows, which operators copy into their files. The server is built
 * without common/, so import-names.test.ts keeps the two equal.
 */
export const INDUSTRY_NAMES: Record<Industry, LocalizedText> = {
  internet: { en: 'Internet & IT', zh: '互联网与 IT' },
  business_services: { en: 'Business services', zh: '企业服务' },
  finance: { en: 'Finance', zh: '金融' },
  sales_marketing: { en: 'Sales & marketing', zh: '销售与市场' },
  retail: { en: 'Retail', zh: '零售' },
  hospitality: { en: 'Hospitality', zh: '酒店餐饮与旅游' },
  manufacturing: { en: 'Manufacturing', zh: '制造业' },
  construction: { en: 'Construction', zh: '建筑工程' },
  real_estate: { en: 'Real estate', zh: '房地产与物业' },
  transport: { en: 'Transport & logistics', zh: '交通与物流' },
  healthcare: { en: 'Healthcare', zh: '医疗健康' },
  education: { en: 'Education', zh: '教育培训' },
  media: { en: 'Media & design', zh: '传媒与设计' },
  sports_leisure: { en: 'Sports & leisure', zh: '体育与休闲' },
  personal_services: { en: 'Personal services', zh: '生活服务' },
  public_service: { en: 'Public service', zh: '公共服务' },
  science: { en: 'Science & research', zh: '科学研究' },
  energy: { en: 'Energy', zh: '能源电力' },
  environment: { en: 'Environment', zh: '环保' },
  mining: { en: 'Mining', zh: '矿业' },
  agriculture: { en: 'Agriculture', zh: '农林牧渔' },
};

export const COURSE_STATUS_NAMES = {
  published: { en: 'Published', zh: '已发布' },
  draft: { en: 'Draft', zh: '草稿' },
};
