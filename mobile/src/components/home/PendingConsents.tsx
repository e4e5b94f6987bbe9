import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingConsents } from '@/components/services/usePendingConsents';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';

export function PendingConsents(): ReactElement | null {
  const { t } = useTranslation();
  const requests = usePendingConsents();
  if (requests.length === 0) return null;

  return (
    <Column gap="sm">
      {requests.map(({ id, company }) => (
        <ListRow
          key={id}
          icon="shield-checkmark"
          tone="warning"
          title={t('home.consentRequest')}
          subtitle={company.name}
          onPress={() => router.push(`/consents/${id}`)}
        />
      ))}
    </Column>
  );
}
