import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/coaching/ActionCard';
import { FocusCard } from '@/components/coaching/FocusCard';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useLanguage } from '@/i18n/language';

import { useNextAction } from './useNextAction';

const ICONS = {
  first: undefined,
  practise: undefined,
  invite: 'mail-open',
  resume: 'play',
  retry: 'refresh',
  processing: 'sparkles',
} as const;

export function NextActionCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const next = useNextAction();
  if (!next) return <SkeletonList count={1} height={240} />;
  if (next.kind === 'focus') return <FocusCard focus={next.focus} />;

  const { kind } = next;
  const content = {
    icon: ICONS[kind],
    eyebrow: t(`home.hero.${kind}.eyebrow`, { name: t('interview.interviewerName') }),
    action: t(`home.hero.${kind}.action`),
  };
  if (next.kind === 'invite') {
    const { title, company, inviteCode } = next.invite;
    const message = t('home.hero.invite.message', { company: company?.name });
    return (
      <ActionCard {...content} title={title} message={message} href={`/invite/${inviteCode}`} />
    );
  }
  if ('interview' in next) {
    const { id, opening, position } = next.interview;
    return (
      <ActionCard
        {...content}
        title={opening?.title ?? position.title[language]}
        message={t(`home.hero.${next.kind}.message`)}
        href={`/interviews/${id}`}
      />
    );
  }
  return (
    <ActionCard
      {...content}
      title={t(`home.hero.${next.kind}.title`)}
      message={t(`home.hero.${next.kind}.message`)}
      href="/positions"
    />
  );
}
