import type { Language } from '../../domain/language.ts';
import type { PositionRow } from '../catalog/service.ts';
import type { ResumeEntry, ResumeSections, ResumeSuggestion } from './schemas.ts';
import { SUGGESTION_MESSAGES } from './suggestion-messages.ts';

export const ENTRY_SECTIONS = ['experience', 'projects', 'education'] as const;
type EntrySection = (typeof ENTRY_SECTIONS)[number];

/** A position's vocabulary starts with the terms that its job family has in common. */
const LEADING_TERM_COUNT = 14;
const MAX_MISSING_TERMS = 6;
const EARLIEST_PLAUSIBLE_MONTH = '1940-01';

const LIST_MARKER = /^(?:[-–•·*●▪]|\(?\d{1,2}[.)、](?!\d))\s*/;
const WEAK_OPENING =
  /^(?:I (?:was |am )?)?(responsible for|in charge of|duties included|tasked with|worked on|helped|assisted|participated in|involved in|took part in|dealt with)\b|^(?:我|本人)?(?:主要|日常)?(负责|参与|参加|协助|帮助|配合|从事|做过)/i;
const QUANTITY =
  /\d|\b(?:two|three|four|five|six|seven|eight|nine|ten|dozens?|hundreds?|thousands?|millions?|half|halved|doubled|tripled|zero)\b|[一二两三四五六七八九十百千万][十百千万成倍半名人家个项次台]|百分之|翻[一了]?[倍番]|减半|零(?:事故|投诉|差错)/i;
const YEAR = /\b(?:19|20)\d\d\b/g;

export function splitLines(details: string): string[] {
  return details
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function describeEntry({ title, organization }: ResumeEntry): string | null {
  return title.trim() || organization.trim() || null;
}

export function findMissingSections(
  sections: ResumeSections,
  language: Language,
): ResumeSuggestion[] {
  const isPresent = {
    summary: sections.summary.trim() !== '',
    experience: sections.experience.length + sections.projects.length > 0,
    education: sections.education.length > 0,
    skills: sections.skills.length > 0,
  };
  return (['summary', 'experience', 'education', 'skills'] as const)
    .filter((section) => !isPresent[section])
    .map((section) => ({
      type: 'missing_section',
      section,
      entryId: null,
      line: null,
      message: SUGGESTION_MESSAGES[language].missingSection[section],
    }));
}

/** Months are YYYY-MM, so they compare as strings. */
export function findImpossibleDates(
  section: EntrySection,
  entry: ResumeEntry,
  currentMonth: string,
  language: Language,
): ResumeSuggestion[] {
  const messages = SUGGESTION_MESSAGES[language];
  const { startMonth, endMonth } = entry;

  function getMessage(): string | undefined {
    if ([startMonth, endMonth].some((month) => month && month < EARLIEST_PLAUSIBLE_MONTH)) {
      return messages.implausibleYear;
    }
    if (startMonth && endMonth && endMonth < startMonth) return messages.endsBeforeStart;
    if (startMonth && startMonth > currentMonth) return messages.startsInFuture;
    // A student names the month in which they will graduate.
    if (endMonth && endMonth > currentMonth && section !== 'education')
      return messages.endsInFuture;
    return undefined;
  }

  const message = getMessage();
  if (message === undefined) return [];
  return [
    { type: 'impossible_dates', section, entryId: entry.id, line: describeEntry(entry), message },
  ];
}

/** Reads both languages whatever `language` is, which selects only the message. */
export function findWeakLines(
  section: EntrySection,
  entry: ResumeEntry,
  language: Language,
): ResumeSuggestion[] {
  if (section === 'education') return [];
  const messages = SUGGESTION_MESSAGES[language];
  const location = { section, entryId: entry.id };
  const lines = splitLines(entry.details);
  if (lines.length === 0) {
    const line = describeEntry(entry);
    return [{ ...location, type: 'missing_section', line, message: messages.missingDetails }];
  }

  return lines.flatMap((line) => {
    const text = line.normalize('NFKC').replace(LIST_MARKER, '');
    const [, englishPhrase, chinesePhrase] = WEAK_OPENING.exec(text) ?? [];
    const weakPhrase = englishPhrase ?? chinesePhrase;
    const suggestions: ResumeSuggestion[] = [];
    if (weakPhrase) {
      suggestions.push({
        ...location,
        type: 'weak_verb',
        line,
        message: messages.weakVerb(weakPhrase),
      });
    }
    if (!QUANTITY.test(text.replace(YEAR, ''))) {
      const message = messages.noMeasurableResult;
      suggestions.push({ ...location, type: 'no_measurable_result', line, message });
    }
    return suggestions;
  });
}

export function findMissingTerms(
  sections: ResumeSections,
  position: Pick<PositionRow, 'title' | 'keyTerms'>,
  language: Language,
): ResumeSuggestion[] {
  const entries = ENTRY_SECTIONS.flatMap((section) => sections[section]);
  const resumeText = [
    sections.summary,
    ...sections.skills,
    ...entries.flatMap(({ title, details }) => [title, details]),
  ]
    .join('\n')
    .normalize('NFKC')
    .toLowerCase();
  if (resumeText.trim() === '') return [];

  const hanCount = resumeText.match(/\p{Script=Han}/gu)?.length ?? 0;
  const englishWordCount = resumeText.match(/[a-z]+/g)?.length ?? 0;
  const terms = position.keyTerms[hanCount > englishWordCount ? 'zh' : 'en']
    .slice(0, LEADING_TERM_COUNT)
    // Without its ending, "query" also matches "queries", and "testing" matches "tested".
    .filter((term) => !resumeText.includes(term.toLowerCase().replace(/(?<=.{4})(ing|[esy])$/, '')))
    .slice(0, MAX_MISSING_TERMS);
  if (terms.length === 0) return [];

  const message = SUGGESTION_MESSAGES[language].missingTerms(position.title[language], terms);
  return [{ type: 'missing_terms', section: 'skills', entryId: null, line: null, message }];
}
