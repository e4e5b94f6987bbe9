import type { Interview } from '@spotlit/common/api';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { getCombinedStatus, listUnanswered } from '@/uploads/interviewProgress';
import { useLocalInterview } from '@/uploads/queueHooks';

import { Processing } from './processing/Processing';
import { Room } from './room/Room';

/** Resumes the interview at the Room or at Processing. */
export function InterviewFlow({ interview }: { interview: Interview }): ReactElement {
  const local = useLocalInterview(interview.id);
  const status = getCombinedStatus(interview, local);
  // A finished interview needs a recording again if a video was lost before it was uploaded.
  const hasLostVideo = status === 'uploading' && listUnanswered(interview, local).length > 0;
  const isInRoom = status === 'created' || status === 'in_progress' || hasLostVideo;

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !isInRoom }} />
      {isInRoom ? <Room interview={interview} /> : <Processing interview={interview} />}
    </>
  );
}
