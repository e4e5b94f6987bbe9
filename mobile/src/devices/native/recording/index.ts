import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Recording } from '../../interfaces/recording';
import { answerFiles } from './answerFiles';
import { Camera } from './Camera';
import { MicrophoneMeter } from './MicrophoneMeter';
import { getPermissions, requestPermissions } from './permissions';
import { recognizer } from './recognizer';
import { speech } from './speech';

const KEEP_AWAKE_TAG = 'interview';

function keepAwake(): () => void {
  // On Android both calls reject while the app has no current activity.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
}

export const recording: Recording = {
  getPermissions,
  requestPermissions,
  Camera,
  MicrophoneMeter,
  keepAwake,
  answerFiles,
  recognizer,
  speech,
};
