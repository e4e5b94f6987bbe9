import type { DownloadedProfile } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { useDownloadedProfile } from '@spotlit/common/queries/pool';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentText } from 'react-icons/io5';

import { ReportView } from '@/components/reports/ReportView';
import { DetailPane } from '@/components/results/DetailPane';
import { Notice } from '@/components/ui/Notice';
import { EmptyState, QueryState } from '@/components/ui/states';
import { StatusChip } from '@/components/ui/StatusChip';
import { Tabs } from '@/components/ui/Tabs';
import { useLanguage } from '@/i18n/language';

import { ResumeView } from './ResumeView';

const TABS = ['report', 'resume'] as const;

function LoadedProfile({ profile }: { profile: DownloadedProfile }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [tab, setTab] = useState<(typeof TABS)[number]>('report');
  const { displayName, phone, position, city, experienceYears, headline, skills, resume } = profile;
  const details = [
    phone && formatPhone(phone),
    position.title[language],
    city.name[language],
    experienceYears > 0 ? t('pool.card.years', { count: experienceYears }) : t('pool.card.noYears'),
  ];

  return (
    <DetailPane
      title={displayName ?? t('applications.anonymous')}
      subtitle={details.filter(Boolean).join(' · ')}
      actions={
        <Tabs
          label={t('pool.profile.sections')}
          options={TABS.map((value) => ({ value, label: t(`pool.profile.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <div className="flex flex-wrap gap-2 empty:hidden">
        {headline && <p className="w-full text-body">{headline}</p>}
        {skills.map((skill) => (
          <StatusChip key={skill} label={skill} />
        ))}
      </div>
      {tab === 'report' && !profile.hasVideoAccess && (
        <Notice tone="neutral" title={t('pool.profile.noVideosTitle')}>
          {t('pool.profile.noVideosMessage')}
        </Notice>
      )}
      {tab === 'report' && <ReportView report={profile.report} />}
      {tab === 'resume' && resume && <ResumeView resume={resume} />}
      {tab === 'resume' && !resume && (
        <EmptyState
          icon={IoDocumentText}
          tone="neutral"
          title={t('pool.profile.noResumeTitle')}
          message={t('pool.profile.noResumeMessage')}
        />
      )}
    </DetailPane>
  );
}

export function SavedCandidatePane({ downloadId }: { downloadId: string }): ReactElement {
  return (
    <QueryState query={useDownloadedProfile(downloadId)}>
      {(profile) => <LoadedProfile profile={profile} />}
    </QueryState>
  );
}
