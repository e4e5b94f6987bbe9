import { useMyCourses } from '@spotlit/common/queries/courses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseRow } from '@/components/courses/CourseRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { goBack } from '@/navigation/goBack';

const STATUSES = ['in_progress', 'completed'] as const;

export default function MyCoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('in_progress');
  const query = useMyCourses({ status });
  const options = STATUSES.map((value) => ({ value, label: t(`courses.status.${value}`) }));

  return (
    <Screen
      scroll={false}
      header={<Header title={t('courses.mine')} />}
      toolbar={
        <SegmentedControl
          label={t('courses.mine')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(course) => course.id}
        renderItem={(course) => <CourseRow course={course} />}
        empty={
          <EmptyState
            icon="school"
            title={t(`courses.noneWithStatus.${status}`)}
            message={t('courses.noneWithStatusHint')}
            action={{ label: t('courses.browse'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
