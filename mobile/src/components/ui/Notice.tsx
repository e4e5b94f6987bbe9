import { radii, spacing, tones, type Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** An inline explanation, warning or error. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = tone === 'danger' || tone === 'warning' ? 'alert-circle' : 'information-circle',
  children,
}: NoticeProps): ReactElement {
  return (
    <Row
      align="flex-start"
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <Column gap="xs" fill>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="small" color="secondary">
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
});
