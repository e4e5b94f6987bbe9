import { isApiError } from '@spotlit/common/api/errors';
import { useInterview } from '@spotlit/common/queries/interviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeletedInterview } from '@/components/interview/DeletedInterview';
import { InterviewFlow } from '@/components/interview/InterviewFlow';
import { PendingScreen } from '@/components/interview/PendingScreen';
import { useLocalInterview } from '@/uploads/queueHooks';

export default function InterviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInterview(id);
  const local = useLocalInterview(id);
  const interview = query.data ?? local?.interview;

  if (isApiError(query.error, 'interview_deleted')) return <DeletedInterview interviewId={id} />;
  if (!interview) return <PendingScreen query={query} />;
  return <InterviewFlow interview={interview} />;
}
