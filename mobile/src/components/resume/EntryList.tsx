import type { ResumeEntry } from '@spotlit/common/api';
import { RESUME_LIMITS, type EntrySection } from '@spotlit/common/resume';
import { sizes, spacing } from '@spotlit/common/tokens';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';

import { EntryHeading } from './ResumePreview';

interface EntryListProps {
  section: EntrySection;
  entries: ResumeEntry[];
  onChange: (entries: ResumeEntry[]) => void;
}

export function openResumeEntry(section: string, entryId: string): void {
  router.push({ pathname: '/resume/entry', params: { section, entryId } });
}

export function EntryList({ section, entries, onChange }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const reorderAction = {
    label: t(isReordering ? 'resume.entry.done' : 'resume.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };

  function moveEntry(entry: ResumeEntry, targetIndex: number): void {
    const otherEntries = entries.filter(({ id }) => id !== entry.id);
    otherEntries.splice(targetIndex, 0, entry);
    onChange(otherEntries);
  }

  return (
    <Section
      title={t(`labels.resumeSection.${section}`)}
      action={entries.length > 1 || isReordering ? reorderAction : undefined}
    >
      <RowGroup>
        {entries.map((entry, index) => {
          const title = entry.title.trim() || t('resume.untitled');
          return (
            <Row key={entry.id} gap="none">
              <Touchable style={styles.heading} onPress={() => openResumeEntry(section, entry.id)}>
                <Column fill>
                  <EntryHeading entry={entry} />
                </Column>
                {!isReordering && <Icon name="chevron-forward" size={18} color="muted" />}
              </Touchable>
              {isReordering && (
                <>
                  <IconButton
                    icon="arrow-up"
                    color="muted"
                    label={t('resume.moveUp', { title })}
                    disabled={index === 0}
                    onPress={() => moveEntry(entry, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    color="muted"
                    label={t('resume.moveDown', { title })}
                    disabled={index === entries.length - 1}
                    onPress={() => moveEntry(entry, index + 1)}
                  />
                </>
              )}
            </Row>
          );
        })}
        {entries.length < RESUME_LIMITS.entryCount && (
          <ListRow
            variant="plain"
            icon="add"
            title={t(`resume.add.${section}`)}
            subtitle={entries.length === 0 ? t(`resume.hints.${section}`) : undefined}
            accessibilityLabel={t(`resume.add.${section}`)}
            trailing={null}
            onPress={() => openResumeEntry(section, randomUUID())}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
