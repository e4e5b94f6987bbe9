import type { Answer, Interview } from '@spotlit/common/api';
import { useEffect, useState, type ReactElement } from 'react';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { listUnanswered } from '@/uploads/interviewProgress';
import { useLocalInterview } from '@/uploads/queueHooks';
import { EMPTY_ANSWER, trackInterview } from '@/uploads/queueStore';

import { PermissionPrompt } from '../PermissionPrompt';
import { useRecordingPermissions } from '../useRecordingPermissions';
import { Closing } from './Closing';
import { LiveQuestion } from './LiveQuestion';
import { RoomScreen } from './RoomScreen';
import { TakeReview } from './TakeReview';

function Question({ interview, answer }: { interview: Interview; answer: Answer }) {
  const localAnswer = useLocalInterview(interview.id)?.answers[answer.id] ?? EMPTY_ANSWER;
  const permissionState = useRecordingPermissions();
  const [isReviewing, setIsReviewing] = useState(localAnswer.take !== null);

  if (isReviewing && localAnswer.take) {
    return (
      <TakeReview
        interview={interview}
        answer={answer}
        take={localAnswer.take}
        isRetakeUsed={localAnswer.takeCount > 1}
        onRetake={() => setIsReviewing(false)}
      />
    );
  }
  if (permissionState.permissions && !permissionState.isGranted) {
    return (
      <RoomScreen scroll interview={interview} questionIndex={answer.index}>
        <PermissionPrompt {...permissionState} />
      </RoomScreen>
    );
  }
  return (
    <LiveQuestion
      interview={interview}
      answer={answer}
      localAnswer={localAnswer}
      hasPermissions={permissionState.isGranted}
      onReview={() => setIsReviewing(true)}
    />
  );
}

export function Room({ interview }: { interview: Interview }): ReactElement {
  const { recording } = useDeviceAdapters();
  const unanswered = listUnanswered(interview, useLocalInterview(interview.id));

  // An earlier answer can be refused at any time, which must not replace the question on screen.
  const [currentAnswerId, setCurrentAnswerId] = useState<string>();
  const answer = unanswered.find(({ id }) => id === currentAnswerId) ?? unanswered[0];
  if (answer?.id !== currentAnswerId) setCurrentAnswerId(answer?.id);

  useEffect(() => trackInterview(interview), [interview]);
  useEffect(() => recording.keepAwake(), [recording]);

  if (!answer) return <Closing interview={interview} />;
  return <Question key={answer.id} interview={interview} answer={answer} />;
}
