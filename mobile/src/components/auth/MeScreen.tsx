import { formatPhone } from '@spotlit/common/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/stores/session';

import { LanguageRow } from './LanguageRow';
import { SignOutButton } from './SignOutButton';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.me')} subtitle={t(`labels.role.${user.role}`)} />}
    >
      <Card variant="hero">
        <Row gap="lg">
          <Avatar name={user.displayName} size={60} />
          <Column gap="none" fill>
            <Text variant="heading">{user.displayName}</Text>
            <Text variant="small" color="secondary">
              {formatPhone(user.phone ?? '')}
            </Text>
          </Column>
        </Row>
      </Card>
      <LanguageRow />
      <SignOutButton />
    </Screen>
  );
}
