import type { Notification } from '@spotlit/common/api';
import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { TARGET_ICONS } from './targets';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatRelativeTime } = useFormatter();
  const isUnread = notification.readAt === null;
  const title = notification.title[language];
  const body = notification.body[language];
  const time = formatRelativeTime(notification.createdAt);
  const labelParts = [isUnread && t('notifications.unread'), title, body, time];

  return (
    <Card
      variant={isUnread ? 'default' : 'secondary'}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row align="flex-start">
        <IconCircle
          name={TARGET_ICONS[notification.target.type]}
          tone={isUnread ? 'brand' : 'neutral'}
        />
        <Column gap="xs" fill>
          <Text variant="bodyStrong" color={isUnread ? 'primary' : 'secondary'}>
            {title}
          </Text>
          <Text variant="small" color={isUnread ? 'secondary' : 'muted'}>
            {body}
          </Text>
          <Text variant="caption" color="muted">
            {time}
          </Text>
        </Column>
        <View style={[styles.dot, isUnread && styles.unreadDot]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, marginTop: spacing.sm, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.brandAccent },
});
