import type { CourseCategory, OperatorCourseSummary } from '@spotlit/common/api';
import { useOperatorCourses } from '@spotlit/common/queries/operatorContent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';

import { Button, LinkButton } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/fields';
import { Page } from '@/components/ui/Page';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useLanguage } from '@/i18n/language';

import { FLEXIBLE_COLUMN, TwoLineCell } from '../components/cells';
import { FilterSelect } from '../components/FilterSelect';
import { NoMatches } from '../components/NoMatches';
import { Toolbar } from '../components/Toolbar';
import { useSearch } from '../components/useSearch';
import { CourseDialog } from './CourseDialog';
import { CoverImage } from './CoverImage';
import { PublicationChip } from './PublicationChip';

export function CoursesPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigate = useNavigate();
  const { search, fieldProps } = useSearch();
  const [category, setCategory] = useState<CourseCategory>();
  const [status, setStatus] = useState<'published' | 'draft'>();
  const [isAdding, setIsAdding] = useState(false);
  const query = useOperatorCourses({ search, category, status, limit: 50 });

  const columns: Column<OperatorCourseSummary>[] = [
    {
      header: t('operator.courses.course'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ id, cover, title, summary }) => (
        <div className="flex items-center gap-3">
          <CoverImage cover={cover} className="w-20 rounded-input" />
          <div className="min-w-0">
            <TwoLineCell
              title={<Link to={id}>{title[language]}</Link>}
              detail={summary[language]}
            />
          </div>
        </div>
      ),
    },
    {
      header: t('operator.courses.category'),
      className: 'whitespace-nowrap text-secondary',
      renderCell: (course) => t(`labels.courseCategory.${course.category}`),
    },
    {
      header: t('operator.courses.lessons'),
      className: 'text-right',
      renderCell: ({ lessonCount }) => lessonCount,
    },
    {
      header: t('operator.courses.points'),
      className: 'text-right',
      renderCell: ({ points }) => points,
    },
    {
      header: t('operator.status'),
      renderCell: ({ isPublished }) => <PublicationChip isPublished={isPublished} />,
    },
  ];

  return (
    <Page
      title={t('operator.nav.courses')}
      subtitle={t('operator.courses.subtitle')}
      actions={
        <>
          <LinkButton to="import" icon={IoCloudUploadOutline}>
            {t('operator.imports.courses.title')}
          </LinkButton>
          <Button variant="primary" icon={IoAdd} onClick={() => setIsAdding(true)}>
            {t('operator.courses.addCourse')}
          </Button>
        </>
      }
    >
      <Toolbar>
        <SearchField label={t('operator.courses.search')} {...fieldProps} />
        <FilterSelect
          label={t('operator.courses.category')}
          allLabel={t('operator.courses.allCategories')}
          labels={t('labels.courseCategory', { returnObjects: true })}
          value={category}
          onChange={setCategory}
        />
        <FilterSelect
          label={t('operator.status')}
          allLabel={t('operator.allStatuses')}
          labels={t('operator.courses.statuses', { returnObjects: true })}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedTable
        label={t('operator.nav.courses')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        onRowClick={({ id }) => navigate(id)}
        empty={<NoMatches />}
      />
      {isAdding && <CourseDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
