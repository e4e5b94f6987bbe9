import { useAttachedResume } from '@spotlit/common/queries/chat';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResumePreview } from '@/components/resume/ResumePreview';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function AttachedResumeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, messageId } = useLocalSearchParams<{ id: string; messageId: string }>();
  const resume = useAttachedResume({ threadId: id, messageId });

  return (
    <Screen
      header={<Header title={t('chat.attach.resume')} subtitle={t('chat.message.resumeCopy')} />}
    >
      <QueryState query={resume}>{(sections) => <ResumePreview sections={sections} />}</QueryState>
    </Screen>
  );
}
