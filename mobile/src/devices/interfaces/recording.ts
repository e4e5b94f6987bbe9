import type { Language } from '@spotlit/common/api';
import type { ComponentType, Ref } from 'react';

import type { LocalFile } from './files';

/** `blocked` means that the system will not prompt again, so only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface RecordingPermissions {
  camera: PermissionStatus;
  microphone: PermissionStatus;
}

export interface CameraHandle {
  /**
   * Resolves to a temporary file when the recording ends: at stop(), at maxSeconds, or early when
   * the system takes the camera or the microphone.
   */
  record(maxSeconds: number): Promise<LocalFile>;
  stop(): void;
}

export interface CameraProps {
  ref?: Ref<CameraHandle>;
  /** Only `video` can record. `preview` leaves the microphone free for MicrophoneMeter. */
  mode: 'preview' | 'video';
  onReady: () => void;
  onError: () => void;
}

export interface MicrophoneMeterProps {
  /** Receives the input level, from 0 to 1, several times a second. */
  onLevel: (level: number) => void;
}

export type RecognizerAvailability = 'available' | 'downloadable' | 'unavailable';

export interface Recognizer {
  getAvailability(language: Language): Promise<RecognizerAvailability>;
  /** May resolve before the model is installed. */
  downloadModel(language: Language): Promise<void>;
  /** Recognizes the video's speech on the device. Overlapping calls run in sequence. */
  transcribe(video: LocalFile, language: Language): Promise<string>;
}

export interface Speech {
  /** Resolves when the speech ends for any reason, and never rejects. */
  speak(text: string, language: Language): Promise<void>;
  stop(): Promise<void>;
}

export interface AnswerFiles {
  hasFile(file: LocalFile): Promise<boolean>;
  /** The result spans its whole buffer, so it can be sent as a request body. */
  readChunk(file: LocalFile, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to a temporary JPEG file. The camera must not be mounted. */
  createThumbnail(video: LocalFile): Promise<LocalFile>;
  getFreeBytes(): Promise<number>;
}

/** The devices that record an interview answer. */
export interface Recording {
  getPermissions(): Promise<RecordingPermissions>;
  requestPermissions(): Promise<RecordingPermissions>;
  /** The front camera's picture, filling its parent. */
  Camera: ComponentType<CameraProps>;
  /** Renders nothing, and holds the microphone while mounted. */
  MicrophoneMeter: ComponentType<MicrophoneMeterProps>;
  /** Keeps the screen on. Returns a function that ends this. */
  keepAwake(): () => void;
  answerFiles: AnswerFiles;
  recognizer: Recognizer;
  speech: Speech;
}
