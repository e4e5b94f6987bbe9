import { useStartOpeningInterview } from '@spotlit/common/queries/interviews';
import { useInvite } from '@spotlit/common/queries/invitations';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

import { PendingScreen } from '../PendingScreen';
import { PrepForm } from './PrepForm';

export function InvitePrep({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation();
  const query = useInvite(inviteCode);
  const start = useStartOpeningInterview();

  const invite = query.data;
  if (!invite) return <PendingScreen title={t('interview.prep.title')} query={query} />;
  // The invite's own screen explains why it cannot be started.
  if (invite.progress === 'withdrawn' || (!invite.isAccepting && !invite.interviewId)) {
    return <Redirect href={`/invite/${inviteCode}`} />;
  }
  if (invite.interviewId && start.isIdle) {
    return <Redirect href={`/interviews/${invite.interviewId}`} />;
  }

  return (
    <PrepForm
      title={invite.title}
      subtitle={invite.company.name}
      company={invite.company}
      defaultLanguage={invite.language}
      questionCountRow={
        <Text variant="bodyStrong">
          {t('interview.prep.questionCount', { total: invite.questionCount })}
        </Text>
      }
      startInterview={(language) => start.mutateAsync({ path: { inviteCode }, body: { language } })}
    />
  );
}
