import type { ResumeSections, ResumeSuggestion } from '@spotlit/common/api';
import { useResumeReview } from '@spotlit/common/queries/resumes';
import { colors, spacing } from '@spotlit/common/tokens';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PositionSelectField } from '@/components/positions/PositionSelectField';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/useDraft';
import { useLanguage } from '@/i18n/language';

import { openResumeEntry } from './EntryList';

interface SuggestionsProps {
  sections: ResumeSections;
  /** Called for a suggestion that is not about one entry. */
  onEdit: () => void;
}

function SuggestionCard({
  suggestion,
  onEdit,
}: {
  suggestion: ResumeSuggestion;
  onEdit: () => void;
}) {
  const { t } = useTranslation();
  const { type, section, entryId, line, message } = suggestion;
  return (
    <Card variant="secondary" onPress={entryId ? () => openResumeEntry(section, entryId) : onEdit}>
      <Row gap="sm">
        <StatusChip
          label={t(`resume.suggestions.types.${type}`)}
          tone={type === 'impossible_dates' ? 'danger' : 'warning'}
        />
        <Text variant="caption" color="muted" style={styles.section}>
          {t(`labels.resumeSection.${section}`)}
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      {line && (
        <Text variant="small" color="muted" style={styles.quote}>
          {line}
        </Text>
      )}
      <Text variant="small">{message}</Text>
    </Card>
  );
}

function SuggestionList({
  sections,
  positionId,
  onEdit,
}: SuggestionsProps & { positionId?: string }) {
  const { t } = useTranslation();
  const query = useResumeReview({ sections, positionId, language: useLanguage() });
  return (
    <QueryState query={query}>
      {({ source, suggestions }) =>
        suggestions.length === 0 ? (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('resume.suggestions.noneTitle')}
            message={t('resume.suggestions.noneMessage')}
          />
        ) : (
          <Section
            title={t('resume.suggestions.count', { count: suggestions.length })}
            description={source === 'model' ? t('resume.suggestions.byModel') : undefined}
          >
            {suggestions.map((suggestion, index) => (
              <SuggestionCard key={index} suggestion={suggestion} onEdit={onEdit} />
            ))}
          </Section>
        )
      }
    </QueryState>
  );
}

export function ResumeSuggestions(props: SuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { draft: positionId, saveDraft, clearDraft } = useDraft<string>('resumeTargetPosition');
  // Behind the entry editor, the list would ask for a review on every keystroke.
  const isFocused = useIsFocused();
  return (
    <>
      <PositionSelectField
        label={t('resume.suggestions.position')}
        hint={t('resume.suggestions.positionHint')}
        value={positionId}
        onChange={({ id }) => saveDraft(id)}
        onClear={clearDraft}
      />
      {isFocused && <SuggestionList {...props} positionId={positionId ?? undefined} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.brand },
});
