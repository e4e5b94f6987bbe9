import type { ReactElement } from 'react';

import { CourseCatalog } from '@/components/courses/CourseCatalog';

export default function CandidateCoursesScreen(): ReactElement {
  return <CourseCatalog isTab />;
}
