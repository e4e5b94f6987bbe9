import type { ResumeEntry, ResumeSections } from '@spotlit/common/api';
import { ENTRY_SECTIONS, formatEntryPeriod, listDetailLines } from '@spotlit/common/resume';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

const SECTION_ICONS: Record<keyof ResumeSections, IconName> = {
  summary: 'person-outline',
  experience: 'briefcase-outline',
  education: 'school-outline',
  projects: 'rocket-outline',
  skills: 'sparkles-outline',
};

function SectionCard({
  section,
  children,
}: {
  section: keyof ResumeSections;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card variant="secondary">
      <Row gap="sm">
        <Icon name={SECTION_ICONS[section]} size={18} color="brand" />
        <Text variant="label" color="brand" role="heading">
          {t(`labels.resumeSection.${section}`)}
        </Text>
      </Row>
      <Column gap="lg">{children}</Column>
    </Card>
  );
}

export function EntryHeading({ entry }: { entry: ResumeEntry }): ReactElement {
  const { t } = useTranslation();
  const period = formatEntryPeriod(entry, useFormatter(), t('labels.resumePeriod.present'));
  const organization = entry.organization.trim();
  return (
    <Column gap="none">
      <Text variant="bodyStrong">{entry.title.trim() || t('resume.untitled')}</Text>
      {!!organization && (
        <Text variant="small" color="secondary">
          {organization}
        </Text>
      )}
      {!!period && (
        <Text variant="caption" color="muted">
          {period}
        </Text>
      )}
    </Column>
  );
}

function EntryView({ entry }: { entry: ResumeEntry }) {
  return (
    <Column gap="xs">
      <EntryHeading entry={entry} />
      {listDetailLines(entry.details).map((line, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Text variant="small" color="muted" aria-hidden>
            •
          </Text>
          <Column fill>
            <Text variant="small" color="secondary">
              {line}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** A read-only resume. Empty sections are left out. */
export function ResumePreview({ sections }: { sections: ResumeSections }): ReactElement {
  return (
    <Column>
      {sections.summary.trim() !== '' && (
        <SectionCard section="summary">
          <Text color="secondary">{sections.summary.trim()}</Text>
        </SectionCard>
      )}
      {ENTRY_SECTIONS.filter((section) => sections[section].length > 0).map((section) => (
        <SectionCard key={section} section={section}>
          {sections[section].map((entry) => (
            <EntryView key={entry.id} entry={entry} />
          ))}
        </SectionCard>
      ))}
      {sections.skills.length > 0 && (
        <SectionCard section="skills">
          <Row gap="sm" wrap>
            {sections.skills.map((skill) => (
              <StatusChip key={skill} label={skill} tone="neutral" />
            ))}
          </Row>
        </SectionCard>
      )}
    </Column>
  );
}
