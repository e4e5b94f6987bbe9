import { sizes, spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { goBack } from '@/navigation/goBack';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

interface HeaderProps extends Partial<TabHeaderProps> {
  onBack?: () => void;
}

export function Header({ title, subtitle, actions, onBack = goBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <Column gap="none" fill style={styles.titles}>
        {!!title && (
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

/** The large title of a tab's root screen. */
export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <Column gap="none" style={styles.tabHeader}>
      <Row gap="sm" style={styles.titleRow}>
        <Text variant="display" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
      {!!subtitle && (
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: spacing.xs, paddingRight: spacing.md },
  titles: { paddingLeft: spacing.xs, paddingVertical: spacing.xs },
  tabHeader: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
