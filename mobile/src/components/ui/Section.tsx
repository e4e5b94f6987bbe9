import { sizes, spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Column gap="xs">
        <Row>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              <Text variant="label" color="brand">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Row>
        {!!description && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
