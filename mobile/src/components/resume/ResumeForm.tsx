import type { ResumeSections } from '@spotlit/common/api';
import { ENTRY_SECTIONS, RESUME_LIMITS } from '@spotlit/common/resume';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

import { EntryList } from './EntryList';
import { ResumeProgress } from './ResumeProgress';
import { SkillsEditor } from './SkillsEditor';
import type { ChangeSections } from './useResumeEditor';

interface ResumeFormProps {
  sections: ResumeSections;
  onChange: ChangeSections;
}

export function ResumeForm({ sections, onChange }: ResumeFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ResumeProgress sections={sections} />
      <TextField
        multiline
        label={t('labels.resumeSection.summary')}
        placeholder={t('resume.summaryPlaceholder')}
        maxLength={RESUME_LIMITS.summaryLength}
        value={sections.summary}
        onChangeText={(summary) => onChange({ summary })}
      />
      {ENTRY_SECTIONS.map((section) => (
        <EntryList
          key={section}
          section={section}
          entries={sections[section]}
          onChange={(entries) => onChange({ [section]: entries })}
        />
      ))}
      <SkillsEditor skills={sections.skills} onChange={(skills) => onChange({ skills })} />
    </>
  );
}
