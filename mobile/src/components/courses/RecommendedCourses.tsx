import type { Competency } from '@spotlit/common/api';
import { useCourses } from '@spotlit/common/queries/courses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';

import { CourseRow } from './CourseRow';

const COURSE_COUNT = 3;

/** Renders nothing until there is a course for the competency. */
export function RecommendedCourses({
  competency,
}: {
  competency: Competency;
}): ReactElement | null {
  const { t } = useTranslation();
  const courses = useCourses({ competency, limit: COURSE_COUNT }).data?.pages[0]?.items;

  if (!courses?.length) return null;
  return (
    <Section title={t('courses.recommended', { competency: t(`labels.competency.${competency}`) })}>
      {courses.map((course) => (
        <CourseRow key={course.id} course={course} />
      ))}
    </Section>
  );
}
