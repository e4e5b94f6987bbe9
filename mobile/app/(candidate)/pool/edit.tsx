import { usePoolProfile, usePoolReportOptions } from '@spotlit/common/queries/pool';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardForm } from '@/components/pool/CardForm';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function PoolCardScreen(): ReactElement {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();
  const profile = usePoolProfile();
  const reportOptions = usePoolReportOptions();

  if (profile.data && reportOptions.data) {
    const reports = reportOptions.data.pages.flatMap((page) => page.items);
    return <CardForm profile={profile.data} reports={reports} initialReportId={reportId} />;
  }
  return (
    <Screen header={<Header title={t('pool.title')} />}>
      <QueryState<unknown> query={profile.data ? reportOptions : profile}>{() => null}</QueryState>
    </Screen>
  );
}
