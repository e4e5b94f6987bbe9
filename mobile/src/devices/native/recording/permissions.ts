import { Camera, type PermissionResponse } from 'expo-camera';

import type { PermissionStatus, RecordingPermissions } from '../../interfaces/recording';

function convertToStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export async function getPermissions(): Promise<RecordingPermissions> {
  return {
    camera: convertToStatus(await Camera.getCameraPermissionsAsync()),
    microphone: convertToStatus(await Camera.getMicrophonePermissionsAsync()),
  };
}

/** Android shows one permission prompt at a time, so the requests run in sequence. */
export async function requestPermissions(): Promise<RecordingPermissions> {
  return {
    camera: convertToStatus(await Camera.requestCameraPermissionsAsync()),
    microphone: convertToStatus(await Camera.requestMicrophonePermissionsAsync()),
  };
}
