import type { ResumeEntry, ResumeSections } from '@spotlit/common/api';
import { ENTRY_SECTIONS, formatEntryPeriod, listDetailLines } from '@spotlit/common/resume';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

function Section({
  name,
  children,
}: {
  name: keyof ResumeSections;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <section className="space-y-3 border-t border-line pt-4 text-secondary">
      <h3 className="text-body text-brand-text">{t(`labels.resumeSection.${name}`)}</h3>
      {children}
    </section>
  );
}

function Entry({ entry }: { entry: ResumeEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <div className="break-inside-avoid">
      <div className="flex justify-between gap-4">
        <p className="min-w-0 font-semibold text-primary">
          {[entry.title, entry.organization].filter(Boolean).join(' · ')}
        </p>
        <p className="shrink-0 text-muted">
          {formatEntryPeriod(entry, formatter, t('labels.resumePeriod.present'))}
        </p>
      </div>
      <ul className="mt-1 list-disc pl-5">
        {listDetailLines(entry.details).map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
    </div>
  );
}

export function ResumeView({ resume }: { resume: ResumeSections }): ReactElement {
  return (
    <>
      {resume.summary && (
        <Section name="summary">
          <p className="whitespace-pre-line">{resume.summary}</p>
        </Section>
      )}
      {ENTRY_SECTIONS.filter((name) => resume[name].length > 0).map((name) => (
        <Section key={name} name={name}>
          {resume[name].map((entry) => (
            <Entry key={entry.id} entry={entry} />
          ))}
        </Section>
      ))}
      {resume.skills.length > 0 && (
        <Section name="skills">
          <p>{resume.skills.join(' · ')}</p>
        </Section>
      )}
    </>
  );
}
