import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/auth/LanguageRow';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { PrivacyLinks } from '@/components/settings/PrivacyLinks';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SmsSwitches } from '@/components/settings/SmsSwitches';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <Column>
        <ProfileCard />
        <RowGroup>
          <LanguageRow />
        </RowGroup>
      </Column>
      <SmsSwitches />
      <PrivacyLinks />
      <Column gap="xs">
        <SignOutButton />
        <Text variant="caption" color="muted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
    </Screen>
  );
}
