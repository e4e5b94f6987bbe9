import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/auth/LanguageRow';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { PointsChip } from '@/components/points/PointsChip';
import { Column } from '@/components/ui/Flex';
import { TabHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/stores/session';

import { ProfileCard } from './ProfileCard';

const CAREER_LINKS = [
  { name: 'resume', href: '/resume', icon: 'document-text', tone: 'brand' },
  { name: 'applications', href: '/my-applications', icon: 'briefcase', tone: 'brand' },
  { name: 'progress', href: '/progress', icon: 'trending-up', tone: 'success' },
  { name: 'pool', href: '/pool', icon: 'people', tone: 'info' },
  { name: 'consents', href: '/consents', icon: 'shield-checkmark', tone: 'info' },
] as const;

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isCandidate = role === 'candidate';
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.me')}
          subtitle={t(`labels.role.${role}`)}
          actions={isCandidate && <PointsChip />}
        />
      }
    >
      <ProfileCard />
      {isCandidate && (
        <Section title={t('settings.me.career')}>
          <Column gap="sm">
            {CAREER_LINKS.map(({ name, href, icon, tone }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`settings.me.${name}`)}
                onPress={() => router.push(href)}
              />
            ))}
          </Column>
        </Section>
      )}
      <Section title={t('settings.me.account')}>
        <Column gap="sm">
          <LanguageRow />
          <ListRow
            icon="settings"
            tone="neutral"
            title={t('settings.title')}
            onPress={() => router.push('/settings')}
          />
        </Column>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
