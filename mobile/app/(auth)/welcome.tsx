import type { AccountType } from '@spotlit/common/api';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoleCard } from '@/components/auth/RoleCard';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { setLanguage, useLanguage } from '@/i18n/language';
import { useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

function startSignIn(role: AccountType): void {
  useSignInStore.setState({ role });
  router.navigate('/sign-in');
}

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((session) => session.hasExpired);
  const otherLanguage = useLanguage() === 'en' ? 'zh' : 'en';

  return (
    <Screen
      glow
      toolbar={
        <Row justify="flex-end">
          <Chip
            icon="language"
            label={t(`labels.language.${otherLanguage}`)}
            onPress={() => void setLanguage(otherLanguage)}
          />
        </Row>
      }
      contentStyle={styles.content}
    >
      <WelcomeHero />
      <Column>
        {hasExpired && <Notice message={t('errors.unauthorized')} />}
        <RoleCard
          isPrimary
          icon="videocam"
          title={t('auth.welcome.candidateTitle')}
          description={t('auth.welcome.candidateDescription')}
          onPress={() => startSignIn('candidate')}
        />
        <RoleCard
          icon="briefcase"
          title={t('auth.welcome.employerTitle')}
          description={t('auth.welcome.employerDescription')}
          onPress={() => startSignIn('employer')}
        />
        <Button
          title={t('auth.welcome.staff')}
          variant="ghost"
          size="small"
          onPress={() => startSignIn('staff')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, gap: spacing.screen },
});
