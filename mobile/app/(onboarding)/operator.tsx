import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function OperatorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen glow footer={<SignOutButton />}>
      <EmptyState
        icon="desktop-outline"
        title={t('auth.operator.title')}
        message={t('auth.operator.message')}
      />
    </Screen>
  );
}
