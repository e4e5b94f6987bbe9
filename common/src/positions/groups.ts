import type { Industry, Language, PositionSummary } from '../api/generated';
import { general } from '../i18n/domains/general';

interface IndustryGroup {
  industry: Industry;
  positions: PositionSummary[];
}

/** In the order of their labels, which lists the most sought-after first. */
const INDUSTRIES = Object.keys(general.en.labels.industry) as Industry[];

/** Sorts each group by title: alphabetically in English, by pinyin in Chinese. */
export function groupByIndustry(positions: PositionSummary[], language: Language): IndustryGroup[] {
  const { compare } = new Intl.Collator(language);
  return INDUSTRIES.map((industry) => ({
    industry,
    positions: positions
      .filter((position) => position.industry === industry)
      .sort((left, right) => compare(left.title[language], right.title[language])),
  })).filter((group) => group.positions.length > 0);
}
