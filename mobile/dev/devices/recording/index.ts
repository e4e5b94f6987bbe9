import type {
  PermissionStatus,
  Recording,
  RecordingPermissions,
} from '@/devices/interfaces/recording';

import { answerFiles } from './answerFiles';
import { Camera, MicrophoneMeter } from './capture';
import { recognizer } from './recognizer';
import { speech } from './speech';

const STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

async function getPermissions(): Promise<RecordingPermissions> {
  const camera = await navigator.permissions.query({ name: 'camera' });
  const microphone = await navigator.permissions.query({ name: 'microphone' });
  return { camera: STATUSES[camera.state], microphone: STATUSES[microphone.state] };
}

async function requestPermissions(): Promise<RecordingPermissions> {
  const stream = await navigator.mediaDevices
    .getUserMedia({ video: true, audio: true })
    .catch(() => null);
  stream?.getTracks().forEach((track) => track.stop());
  return getPermissions();
}

export const recording: Recording = {
  getPermissions,
  requestPermissions,
  Camera,
  MicrophoneMeter,
  keepAwake: () => () => undefined,
  answerFiles,
  recognizer,
  speech,
};
