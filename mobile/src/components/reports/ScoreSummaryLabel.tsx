import type { ScoreSummary } from '@spotlit/common/api';
import { listScoreNotes } from '@spotlit/common/reports/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Flex';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';

interface ScoreSummaryLabelProps {
  score: ScoreSummary | null;
  /** `text` is one small line, for table cells. */
  variant?: 'chips' | 'text';
  align?: 'flex-start' | 'center';
}

const NOTE_STYLES = {
  partial: { tone: 'warning', icon: 'pie-chart-outline' },
  typed: { tone: 'info', icon: 'create-outline' },
  flagged: { tone: 'danger', icon: 'flag-outline' },
} as const;

/** Says which answers were unscored, typed or flagged. Renders nothing if none was. */
export function ScoreSummaryLabel({
  score,
  variant = 'chips',
  align,
}: ScoreSummaryLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const notes = listScoreNotes(score).map(({ kind, values }) => ({
    label: t(`labels.scoreNote.${kind}`, values),
    ...NOTE_STYLES[kind],
  }));
  if (notes.length === 0) return null;

  if (variant === 'text') {
    return (
      <Text variant="caption" color="warning" align={align === 'center' ? 'center' : undefined}>
        {notes.map(({ label }) => label).join(' · ')}
      </Text>
    );
  }
  return (
    <Row gap="xs" justify={align} wrap>
      {notes.map((note) => (
        <StatusChip key={note.label} {...note} />
      ))}
    </Row>
  );
}
