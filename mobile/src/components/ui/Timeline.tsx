import { colors, radii, spacing, tones } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface TimelineStep {
  title: string;
  description?: string;
  status: 'done' | 'current' | 'upcoming' | 'failed';
  content?: ReactNode;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ title, description, status, content }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch">
            <View style={styles.rail}>
              <View style={[styles.marker, styles[status]]}>
                {status === 'done' && <Icon name="checkmark" size={14} color="success" />}
                {status === 'failed' && <Icon name="close" size={14} color="danger" />}
                {status === 'current' && <View style={styles.dot} />}
              </View>
              {!isLast && <View style={[styles.line, status === 'done' && styles.doneLine]} />}
            </View>
            <Column gap="xs" fill style={!isLast && styles.spaced}>
              <Text
                variant={status === 'upcoming' ? 'body' : 'bodyStrong'}
                color={status === 'upcoming' ? 'muted' : 'primary'}
                style={styles.title}
              >
                {title}
              </Text>
              {!!description && (
                <Text variant="small" color="muted">
                  {description}
                </Text>
              )}
              {content}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  done: { borderColor: colors.success, backgroundColor: tones.success.tint },
  current: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
  upcoming: { borderColor: colors.borderStrong },
  failed: { borderColor: colors.danger, backgroundColor: tones.danger.tint },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.brandText },
  line: { flex: 1, width: 1.5, marginVertical: spacing.xs, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.success },
  title: { lineHeight: 24 },
  spaced: { paddingBottom: spacing.screen },
});
