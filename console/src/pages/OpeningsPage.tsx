import type { OpeningStatus } from '@spotlit/common/api';
import { useMyCompany } from '@spotlit/common/queries/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningsTable } from '@/components/openings/OpeningsTable';
import { Page } from '@/components/ui/Page';
import { Tabs } from '@/components/ui/Tabs';

const STATUSES = ['open', 'closed'] as const;

export function OpeningsPage(): ReactElement {
  const { t } = useTranslation();
  const { data: company } = useMyCompany();
  const [status, setStatus] = useState<OpeningStatus>('open');
  const options = STATUSES.map((value) => ({ value, label: t(`labels.openingState.${value}`) }));
  return (
    <Page
      title={t('openings.list.title')}
      subtitle={company?.name}
      actions={
        <Tabs
          label={t('openings.list.status')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <OpeningsTable status={status} />
    </Page>
  );
}
