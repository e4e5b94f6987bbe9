import type { ResumeSections } from '@spotlit/common/api';
import { isResumeEmpty } from '@spotlit/common/resume';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCoachingButton } from '@/components/resume/RequestCoachingButton';
import { ResumeConflictNotice } from '@/components/resume/ResumeConflictNotice';
import { ResumeForm } from '@/components/resume/ResumeForm';
import { ResumeHeading } from '@/components/resume/ResumeHeading';
import { ResumePreview } from '@/components/resume/ResumePreview';
import { ResumeSuggestions } from '@/components/resume/ResumeSuggestions';
import { useResumeEditor } from '@/components/resume/useResumeEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const VIEWS = ['edit', 'preview', 'suggestions'] as const;

export default function ResumeScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, saveStatus, hasConflict, changeSections } = useResumeEditor();
  const [view, setView] = useState<(typeof VIEWS)[number]>('edit');
  const hasContent = query.data !== undefined && !isResumeEmpty(query.data);

  function renderView(sections: ResumeSections): ReactElement {
    const showEditor = () => setView('edit');
    if (view === 'edit') return <ResumeForm sections={sections} onChange={changeSections} />;
    if (view === 'suggestions')
      return <ResumeSuggestions sections={sections} onEdit={showEditor} />;
    if (hasContent) {
      return (
        <>
          <ResumeHeading />
          <ResumePreview sections={sections} />
        </>
      );
    }
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('resume.emptyTitle')}
        message={t('resume.emptyMessage')}
        action={{ label: t('resume.startWriting'), onPress: showEditor }}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('resume.title')} subtitle={t(`resume.status.${saveStatus}`)} />}
      toolbar={
        <SegmentedControl
          label={t('resume.title')}
          options={VIEWS.map((value) => ({ value, label: t(`resume.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      // The expert receives the saved version, so the button waits for the draft to be saved.
      footer={hasContent && <RequestCoachingButton disabled={saveStatus !== 'saved'} />}
    >
      {hasConflict && <ResumeConflictNotice />}
      <QueryState query={query}>{renderView}</QueryState>
    </Screen>
  );
}
