import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InvitePrep } from '@/components/interview/prep/InvitePrep';
import { PracticePrep } from '@/components/interview/prep/PracticePrep';

export default function InterviewPrepScreen(): ReactElement {
  const { inviteCode, positionId, focusCompetency } = useLocalSearchParams<{
    inviteCode?: string;
    positionId?: string;
    focusCompetency?: string;
  }>();

  if (inviteCode) return <InvitePrep inviteCode={inviteCode} />;
  if (positionId) return <PracticePrep positionId={positionId} focusCompetency={focusCompetency} />;
  return <Redirect href="/positions" />;
}
