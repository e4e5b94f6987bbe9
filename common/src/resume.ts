import type { ResumeEntry, ResumeSections } from './api/generated';
import type { Formatter } from './format';

export const ENTRY_SECTIONS = ['experience', 'education', 'projects'] as const;
export type EntrySection = (typeof ENTRY_SECTIONS)[number];

export const RESUME_LIMITS = {
  summaryLength: 2000,
  fieldLength: 120,
  detailsLength: 3000,
  entryCount: 30,
  skillLength: 40,
  skillCount: 50,
};

export function isResumeEmpty({ summary, skills, ...entries }: ResumeSections): boolean {
  const hasEntries = ENTRY_SECTIONS.some((section) => entries[section].length > 0);
  return summary.trim() === '' && skills.length === 0 && !hasEntries;
}

/** `month` is YYYY-MM. */
export function formatResumeMonth(month: string, { formatMonth }: Formatter): string {
  return formatMonth(new Date(Number(month.slice(0, 4)), Number(month.slice(5)) - 1));
}

export function formatEntryPeriod(
  { startMonth, endMonth }: ResumeEntry,
  formatter: Formatter,
  presentLabel: string,
): string {
  const end = endMonth && formatResumeMonth(endMonth, formatter);
  if (startMonth === null) return end ?? '';
  return `${formatResumeMonth(startMonth, formatter)} – ${end ?? presentLabel}`;
}

/** Returns the lines of an entry's details, without the bullets that the candidate typed. */
export function listDetailLines(details: string): string[] {
  return details
    .split('\n')
    .map((line) => line.replace(/^\s*(?:[•·●▪]|[-–*]\s)/, '').trim())
    .filter((line) => line !== '');
}

/** Splits a typed or pasted list, and leaves out the skills that `existingSkills` has. */
export function parseNewSkills(text: string, existingSkills: string[]): string[] {
  const knownSkills = new Set(existingSkills.map((skill) => skill.toLowerCase()));
  const newSkills: string[] = [];
  for (const skill of text.split(/[,，、;；\n]/).map((item) => item.trim())) {
    if (skill === '' || knownSkills.has(skill.toLowerCase())) continue;
    knownSkills.add(skill.toLowerCase());
    newSkills.push(skill);
  }
  return newSkills;
}
