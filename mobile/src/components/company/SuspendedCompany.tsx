import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';

import { LeaveCompanyButton } from './LeaveCompanyButton';

export function SuspendedCompany({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="pause-circle"
        tone="danger"
        title={t('company.suspended.title')}
        message={t('company.suspended.message', { name })}
        action={{ label: t('company.links.settings'), onPress: () => router.push('/settings') }}
      />
      <Row gap="none" justify="center" wrap>
        <LeaveCompanyButton />
        <SignOutButton />
      </Row>
    </>
  );
}
