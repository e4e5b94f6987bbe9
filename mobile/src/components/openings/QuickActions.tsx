import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const ACTIONS = [
  { name: 'positions', icon: 'briefcase', tone: 'brand', href: '/openings' },
  { name: 'talent', icon: 'search', tone: 'info', href: '/employer/talent' },
  { name: 'services', icon: 'shield-checkmark', tone: 'success', href: '/services' },
  { name: 'expert', icon: 'chatbubbles', tone: 'warning', href: '/employer/chat' },
] as const;

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-start">
      {ACTIONS.map(({ name, icon, tone, href }) => (
        <Touchable key={name} onPress={() => router.navigate(href)} style={styles.action}>
          <IconCircle name={icon} tone={tone} size={52} />
          <Text variant="caption" color="secondary" align="center">
            {t(`openings.home.actions.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
