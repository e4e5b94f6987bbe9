import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent } from 'react';

import type { MicrophoneMeterProps } from '../../interfaces/recording';

const RECORDER_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const SAMPLE_INTERVAL_MS = 100;
/** Room noise is below this level, in dBFS. */
const SILENCE_DECIBELS = -55;

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** expo-audio meters only while it records, so this records to a file and deletes it afterwards. */
export function MicrophoneMeter({ onLevel }: MicrophoneMeterProps): null {
  const recorder = useAudioRecorder(RECORDER_OPTIONS);
  const reportLevel = useEffectEvent(onLevel);

  useEffect(() => {
    let isMounted = true;
    let timer: ReturnType<typeof setInterval> | undefined;
    let outputFile: File | undefined;

    async function startMetering(): Promise<void> {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      if (isMounted) await recorder.prepareToRecordAsync();
      if (!isMounted) return;
      recorder.record();
      if (recorder.uri) outputFile = new File(recorder.uri);
      timer = setInterval(
        () => reportLevel(convertToLevel(recorder.getStatus().metering)),
        SAMPLE_INTERVAL_MS,
      );
    }
    // The microphone is busy during a call.
    startMetering().catch(() => reportLevel(0));

    // useAudioRecorder releases the recorder at unmount, which stops it. Calling stop() would throw.
    return () => {
      isMounted = false;
      clearInterval(timer);
      if (outputFile?.exists) outputFile.delete();
    };
  }, [recorder]);

  return null;
}
