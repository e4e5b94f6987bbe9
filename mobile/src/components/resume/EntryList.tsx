import type { ResumeEntry } from '@spotlit/common/api';
import { RESUME_LIMITS, type EntrySection } from '@spotlit/common/resume';
import { sizes, spacing } from '@spotlit/common/tokens';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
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

  function moveEntry(entry: ResumeEntry, targetIndex: number): void {
    const otherEntries = entries.filter(({ id }) => id !== entry.id);
    otherEntries.splice(targetIndex, 0, entry);
    onChange(otherEntries);
  }

  return (
    <Section title={t(`labels.resumeSection.${section}`)}>
      {entries.map((entry, index) => {
        const title = entry.title.trim() || t('resume.untitled');
        return (
          <Card key={entry.id} variant="secondary" style={styles.card}>
            <Touchable style={styles.heading} onPress={() => openResumeEntry(section, entry.id)}>
              <EntryHeading entry={entry} />
            </Touchable>
            {entries.length === 1 && <Icon name="chevron-forward" size={18} color="muted" />}
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                color="muted"
                label={t('resume.moveUp', { title })}
                onPress={() => moveEntry(entry, index - 1)}
              />
            )}
            {index < entries.length - 1 && (
              <IconButton
                icon="arrow-down"
                color="muted"
                label={t('resume.moveDown', { title })}
                onPress={() => moveEntry(entry, index + 1)}
              />
            )}
          </Card>
        );
      })}
      {entries.length < RESUME_LIMITS.entryCount && (
        <Button
          variant="secondary"
          size="small"
          icon="add"
          title={t(`resume.add.${section}`)}
          style={styles.addButton}
          onPress={() => openResumeEntry(section, randomUUID())}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: spacing.md },
  heading: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  addButton: { alignSelf: 'flex-start' },
});
