import { invalidateTopics } from '@spotlit/common/api/queryClient';
import { usePoolProfile } from '@spotlit/common/queries/pool';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedCompaniesRow } from '@/components/pool/BlockedCompaniesRow';
import { ConsentTerms } from '@/components/pool/ConsentTerms';
import { Membership } from '@/components/pool/Membership';
import { RecentDownloaders } from '@/components/pool/RecentDownloaders';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Intro } from '@/components/ui/Intro';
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
  const nextStep = query.data && NEXT_STEPS[query.data.status];

  return (
    <Screen
      glow={query.data?.status === 'out'}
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
            <>
              <Intro title={t('pool.intro.title')} description={t('pool.intro.description')} />
              <ConsentTerms />
              <BlockedCompaniesRow />
              <RecentDownloaders isMember={false} />
            </>
          ) : (
            <Membership profile={profile} status={profile.status} />
          )
        }
      </QueryState>
    </Screen>
  );
}
