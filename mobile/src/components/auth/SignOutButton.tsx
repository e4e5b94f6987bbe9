import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return <Button title={t('auth.signOut.action')} variant="ghost" onPress={signOut} />;
}
