import { spacing, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAsyncPress } from '@/components/ui/useAsyncPress';

export const ATTACHMENT_WIDTH = 256;

interface AttachmentCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Absent until the attachment has been sent. */
  onPress?: () => unknown;
}

export function AttachmentCard({
  icon,
  tone,
  title,
  subtitle,
  onPress,
}: AttachmentCardProps): ReactElement {
  const { isPending, handlePress } = useAsyncPress(() => onPress?.());
  const content = (
    <>
      <IconCircle name={icon} tone={tone} size={40} />
      <Column gap="none" fill>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
    </>
  );

  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      disabled={isPending}
      onPress={handlePress}
      style={styles.card}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: ATTACHMENT_WIDTH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
