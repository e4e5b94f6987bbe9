import type { Competency } from '@spotlit/common/api';
import type { Href } from 'expo-router';

/** Interview Prep for a practice interview. */
export function getPracticeHref(positionId: string, focusCompetency?: Competency): Href {
  const params = focusCompetency ? { positionId, focusCompetency } : { positionId };
  return { pathname: '/interviews/new', params };
}
