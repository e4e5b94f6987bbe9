import { parseNewSkills, RESUME_LIMITS } from './resume';

export const MAX_SKILL_COUNT = 12;

/** Appends the new skills in `text`, cut to the limits of a talent pool card. */
export function addSkills(skills: string[], text: string): string[] {
  const newSkills = parseNewSkills(text, skills).map((skill) =>
    skill.slice(0, RESUME_LIMITS.skillLength),
  );
  return [...new Set([...skills, ...newSkills])].slice(0, MAX_SKILL_COUNT);
}
