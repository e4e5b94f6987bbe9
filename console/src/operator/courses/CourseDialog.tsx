import type { OperatorCourseInput, OperatorCourseSummary } from '@spotlit/common/api';
import { useSaveOperatorCourse } from '@spotlit/common/queries/operatorContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { bindField } from '@/components/ui/bindField';
import { Select, TextField } from '@/components/ui/fields';

import { FormDialog } from '../components/FormDialog';
import { LocalizedFields } from '../components/LocalizedFields';
import { EMPTY_TEXT, listOptions } from '../components/options';
import { requireInteger, requireLocalizedText } from '../components/rules';
import { useDialogForm } from '../components/useDialogForm';
import { useRecordId } from '../components/useRecordId';
import { CoverImage } from './CoverImage';

const NEW_COURSE: OperatorCourseInput = {
  title: EMPTY_TEXT,
  summary: EMPTY_TEXT,
  category: 'professional_skills',
  competency: null,
  cover: { motif: 'book', palette: 'violet', backdrop: 'rings' },
  points: 10,
};

const COVER_PARTS = ['motif', 'palette', 'backdrop'] as const;

export function CourseDialog({
  course,
  onClose,
}: {
  course?: OperatorCourseSummary;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const courseId = useRecordId(course);
  const saveCourse = useSaveOperatorCourse();
  const { title, summary, category, competency, cover, points } = course ?? NEW_COURSE;
  const form = useDialogForm({
    initialValues: {
      title,
      summary,
      category,
      competency: competency ?? ('' as const),
      cover,
      points,
    },
    rules: {
      title: requireLocalizedText(120),
      summary: requireLocalizedText(500),
      points: requireInteger(0, 1000),
    },
    async save(values) {
      const body = { ...values, competency: values.competency || null };
      await saveCourse.mutateAsync({ path: { courseId }, body });
      if (!course) await navigate(`/operator/courses/${courseId}`);
    },
    onClose,
  });

  return (
    <FormDialog
      form={form}
      title={t(course ? 'operator.courses.editCourse' : 'operator.courses.addCourse')}
    >
      <LocalizedFields form={form} name="title" label={t('operator.form.title')} />
      <LocalizedFields form={form} name="summary" label={t('operator.courses.summary')} rows={3} />
      <div className="grid grid-cols-[2fr_2fr_1fr] gap-4">
        <Select
          label={t('operator.courses.category')}
          options={listOptions(t('labels.courseCategory', { returnObjects: true }))}
          {...bindField(form, 'category')}
        />
        <Select
          label={t('operator.catalog.competency')}
          options={[
            { value: '', label: t('operator.courses.noCompetency') },
            ...listOptions(t('labels.competency', { returnObjects: true })),
          ]}
          {...bindField(form, 'competency')}
        />
        <TextField
          type="number"
          label={t('operator.courses.points')}
          {...bindField(form, 'points')}
        />
      </div>
      <div className="flex items-end gap-4">
        <CoverImage cover={form.values.cover} className="w-32 rounded-input" />
        {COVER_PARTS.map((part) => (
          <Select
            key={part}
            className="flex-1"
            label={t(`operator.cover.${part}`)}
            options={listOptions<string>(t(`operator.cover.${part}s`, { returnObjects: true }))}
            {...bindField(form, `cover.${part}`)}
          />
        ))}
      </div>
    </FormDialog>
  );
}
