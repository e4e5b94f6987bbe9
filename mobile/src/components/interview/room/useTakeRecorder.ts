import { MAX_ANSWER_SECONDS } from '@spotlit/common/interviews';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { CameraHandle } from '@/devices/interfaces/recording';
import { useCurrentUser } from '@/stores/session';
import { beginAttempt, saveTake } from '@/uploads/answerActions';
import type { AnswerKey } from '@/uploads/queueStore';

/** A full answer and its copy, with a margin for phones that ignore the requested bitrate. */
const REQUIRED_MEGABYTES = 150;
/** A recording that the camera ends this close to the limit has reached it. */
const LIMIT_TOLERANCE_SECONDS = 2;

type RecorderState =
  { phase: 'ready' } | { phase: 'recording'; deadlineMs: number } | { phase: 'saving' };

interface RecorderOptions {
  answerKey: AnswerKey;
  cameraRef: RefObject<CameraHandle | null>;
  /** Turning false interrupts the recording. */
  isVisible: boolean;
  onSaved: () => void;
}

interface TakeRecorder {
  state: RecorderState;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
}

/** Records one take. Only a stop by the candidate or by the time limit produces one. */
export function useTakeRecorder({
  answerKey,
  cameraRef,
  isVisible,
  onSaved,
}: RecorderOptions): TakeRecorder {
  const { t } = useTranslation();
  const devices = useDeviceAdapters();
  const userId = useCurrentUser().id;
  const [state, setState] = useState<RecorderState>({ phase: 'ready' });
  const isBusy = useRef(false);
  const stopReason = useRef<'candidate' | 'interruption'>(null);

  const isInterrupted = state.phase === 'recording' && !isVisible;
  useEffect(() => {
    if (!isInterrupted) return;
    stopReason.current ??= 'interruption';
    cameraRef.current?.stop();
  }, [isInterrupted, cameraRef]);

  async function recordTake(camera: CameraHandle): Promise<void> {
    stopReason.current = null;
    beginAttempt(answerKey);
    // The wall clock can be adjusted during a recording.
    const startMs = performance.now();
    setState({ phase: 'recording', deadlineMs: startMs + MAX_ANSWER_SECONDS * 1000 });
    // A failed recording stays stored as an interrupted attempt, which the Room explains.
    const video = await camera.record(MAX_ANSWER_SECONDS).catch(() => null);
    if (!video) return;

    const durationSeconds = Math.min(MAX_ANSWER_SECONDS, (performance.now() - startMs) / 1000);
    const hasReachedLimit = durationSeconds >= MAX_ANSWER_SECONDS - LIMIT_TOLERANCE_SECONDS;
    const isComplete = stopReason.current ? stopReason.current === 'candidate' : hasReachedLimit;
    if (!isComplete) return devices.files.deleteFile(video);

    setState({ phase: 'saving' });
    await saveTake(devices, answerKey, { userId, video, durationSeconds });
    onSaved();
  }

  async function startRecording(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      const { answerFiles, speech } = devices.recording;
      if ((await answerFiles.getFreeBytes()) < REQUIRED_MEGABYTES * 2 ** 20) {
        showToast(t('interview.room.noSpace', { megabytes: REQUIRED_MEGABYTES }), {
          tone: 'danger',
        });
        return;
      }
      await speech.stop();
      if (cameraRef.current) await recordTake(cameraRef.current);
    } finally {
      isBusy.current = false;
      setState({ phase: 'ready' });
    }
  }

  function stopRecording(): void {
    stopReason.current ??= 'candidate';
    cameraRef.current?.stop();
  }

  return { state, startRecording, stopRecording };
}
