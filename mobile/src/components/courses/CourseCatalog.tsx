import type { CourseCategory } from '@spotlit/common/api';
import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { useCourseCounts, useCourses, useMyCourses } from '@spotlit/common/queries/courses';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';

import { CourseRow } from './CourseRow';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

/** `isTab` selects the large header of a tab's root. */
export function CourseCatalog({ isTab = false }: { isTab?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<CourseCategory>();
  const search =
    useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS) || undefined;
  const query = useCourses({ category, search });
  const counts = useCourseCounts().data;
  const latestCourse = useMyCourses({ status: 'in_progress' }).data?.pages[0]?.items[0];
  const isFiltered = !!(search ?? category);
  const CatalogHeader = isTab ? TabHeader : Header;

  const categoryOptions = (counts?.categories ?? []).map((item) => ({
    value: item.category,
    label: `${t(`labels.courseCategory.${item.category}`)} · ${item.courseCount}`,
  }));

  function clearFilters(): void {
    setSearchText('');
    setCategory(undefined);
  }

  return (
    <Screen
      scroll={false}
      header={
        <CatalogHeader
          title={t('courses.title')}
          subtitle={
            counts &&
            `${t('courses.courseCount', { count: counts.courseCount })} · ${t('courses.lessonCount', { count: counts.lessonCount })}`
          }
          actions={
            <IconButton
              icon="library-outline"
              variant={isTab ? 'glass' : 'plain'}
              label={t('courses.mine')}
              onPress={() => router.push('/my-courses')}
            />
          }
        />
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('courses.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipGroup
            scrollable
            options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
            selected={category}
            onSelect={setCategory}
          />
        </>
      }
    >
      <PagedList
        query={query}
        keyExtractor={(course) => course.id}
        renderItem={(course) => <CourseRow course={course} />}
        skeleton={<SkeletonList count={5} height={114} />}
        header={
          !isFiltered &&
          latestCourse && (
            <>
              <Section title={t('courses.continueLearning')}>
                <CourseRow course={latestCourse} />
              </Section>
              <Section title={t('courses.library')} />
            </>
          )
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="search"
              title={t('courses.noMatches')}
              message={t('courses.noMatchesHint')}
              action={{ label: t('courses.showAll'), onPress: clearFilters }}
            />
          ) : (
            <EmptyState icon="school" title={t('courses.empty')} message={t('courses.emptyHint')} />
          )
        }
      />
    </Screen>
  );
}
