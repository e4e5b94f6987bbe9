import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { getPosition } from '../catalog/service.ts';
import { requestWordingSuggestions } from './model-suggestions.ts';
import type { ResumeReview, ResumeSuggestionRequest } from './schemas.ts';
import {
  ENTRY_SECTIONS,
  findImpossibleDates,
  findMissingSections,
  findMissingTerms,
  findWeakLines,
} from './suggestion-rules.ts';

const RESUME_REVIEWS: RateLimit = { name: 'resume_reviews', maxCount: 120, windowSec: 3600 };

// The candidate's time zone is unknown, so "the future" starts where the day begins first.
const EARLIEST_ZONE_OFFSET_MS = 14 * 3_600_000;

export async function reviewResume(
  dependencies: Dependencies,
  candidateId: string,
  { sections, language, positionId }: ResumeSuggestionRequest,
): Promise<ResumeReview> {
  const { clock, settings, logger } = dependencies;
  await consumeRateLimit(dependencies, RESUME_REVIEWS, candidateId);
  const position = positionId ? await getPosition(dependencies, positionId) : undefined;
  const currentMonth = new Date(clock.now().getTime() + EARLIEST_ZONE_OFFSET_MS)
    .toISOString()
    .slice(0, 'YYYY-MM'.length);
  const entries = ENTRY_SECTIONS.flatMap((section) =>
    sections[section].map((entry) => ({ section, entry })),
  );
  const factSuggestions = [
    ...entries.flatMap(({ section, entry }) =>
      findImpossibleDates(section, entry, currentMonth, language),
    ),
    ...findMissingSections(sections, language),
    ...(position ? findMissingTerms(sections, position, language) : []),
  ];

  if (settings.languageModel) {
    try {
      const wordingSuggestions = await requestWordingSuggestions(
        settings.languageModel,
        sections,
        language,
        position?.title[language],
      );
      return { source: 'model', suggestions: [...factSuggestions, ...wordingSuggestions] };
    } catch (err) {
      logger.warn({ err }, 'language model failed; the rules review the resume');
    }
  }
  const lineSuggestions = entries.flatMap(({ section, entry }) =>
    findWeakLines(section, entry, language),
  );
  return { source: 'rules', suggestions: [...factSuggestions, ...lineSuggestions] };
}
