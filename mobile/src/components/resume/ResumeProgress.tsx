import type { ResumeSections } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

/** Projects are optional, so they do not count. */
const CORE_SECTIONS = ['summary', 'experience', 'education', 'skills'] as const;

/** It keeps its height when the resume is complete, so that the field being typed in stays put. */
export function ResumeProgress({ sections }: { sections: ResumeSections }): ReactElement {
  const { t } = useTranslation();
  const content = { ...sections, summary: sections.summary.trim() };
  const emptySections = CORE_SECTIONS.filter((section) => content[section].length === 0);
  const [nextSection] = emptySections;
  const total = CORE_SECTIONS.length;
  const completed = total - emptySections.length;
  const title = t('resume.progress.title', { completed, total });

  return (
    <Card variant="hero">
      <Column gap="none">
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {nextSection
            ? t('resume.progress.next', { section: t(`labels.resumeSection.${nextSection}`) })
            : t('resume.progress.complete')}
        </Text>
      </Column>
      <ProgressBar
        label={title}
        progress={completed / total}
        tone={nextSection ? 'brand' : 'success'}
      />
    </Card>
  );
}
