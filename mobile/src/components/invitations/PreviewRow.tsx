import type { PreviewEntry } from '@spotlit/common/openings/nameList';
import { formatPhone } from '@spotlit/common/phone';
import { spacing, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface RowContentProps {
  rowNumber: number;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

function RowContent({ rowNumber, icon, tone, title, detail }: RowContentProps) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start" style={styles.row}>
      <Icon name={icon} size={22} color={tone} />
      <Column gap="none" fill>
        <Row gap="sm" align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} tabular style={styles.title}>
            {title}
          </Text>
          <Text variant="small" color="muted" tabular>
            {t('invitations.preview.row', { number: rowNumber })}
          </Text>
        </Row>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function PreviewRow({ entry }: { entry: PreviewEntry }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber } = entry;
  if ('cause' in entry) {
    const detail = t(`invitations.preview.causes.${entry.cause}`);
    return (
      <RowContent
        rowNumber={rowNumber}
        icon="alert-circle"
        tone="danger"
        title={entry.value}
        detail={detail}
      />
    );
  }

  const phone = formatPhone(entry.phone);
  if ('firstRowNumber' in entry) {
    const reason =
      entry.firstRowNumber === null
        ? t('invitations.preview.alreadyInvited')
        : t('invitations.preview.repeats', { number: entry.firstRowNumber });
    const detail = entry.name ? `${entry.name} · ${reason}` : reason;
    return (
      <RowContent rowNumber={rowNumber} icon="copy" tone="warning" title={phone} detail={detail} />
    );
  }
  return (
    <RowContent
      rowNumber={rowNumber}
      icon="checkmark-circle"
      tone="success"
      title={phone}
      detail={entry.name ?? undefined}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  title: { flex: 1 },
});
