import { invalidateTopics } from '@spotlit/common/api/queryClient';
import { usePoolProfile, usePoolReportOptions } from '@spotlit/common/queries/pool';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Membership } from '@/components/pool/Membership';
import { PoolIntro } from '@/components/pool/PoolIntro';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

const NEXT_STEPS = {
  out: { titleKey: 'pool.intro.action', href: '/pool/edit' },
  awaiting_report: { titleKey: 'pool.member.startInterview', href: '/positions' },
  hidden: { titleKey: 'pool.member.chooseReport', href: '/pool/edit' },
  listed: undefined,
} as const;

export default function TalentPoolScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = usePoolProfile();
  const reports = usePoolReportOptions().data?.pages[0]?.items;
  const status = query.data?.status;
  const needsInterview = status === 'hidden' && reports?.length === 0;
  const nextStep = status && NEXT_STEPS[needsInterview ? 'awaiting_report' : status];

  return (
    <Screen
      glow={status === 'out'}
      header={<Header title={t('pool.title')} />}
      onRefresh={() => invalidateTopics(queryClient, ['pool'])}
      footer={
        nextStep && (
          <Button title={t(nextStep.titleKey)} onPress={() => router.push(nextStep.href)} />
        )
      }
    >
      <QueryState query={query}>
        {(profile) =>
          profile.status === 'out' ? (
            <PoolIntro initial={profile.initial} latestReport={reports?.[0]} />
          ) : (
            <Membership profile={profile} status={profile.status} />
          )
        }
      </QueryState>
    </Screen>
  );
}
