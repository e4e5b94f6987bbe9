import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PlayerHandle {
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
}

export interface PlaybackProgress {
  positionSeconds: number;
  /** 0 while unknown. */
  durationSeconds: number;
}

export interface PlayerProps {
  ref?: Ref<PlayerHandle>;
  uri: string;
  autoPlay?: boolean;
  /** Applied when uri loads. */
  startSeconds?: number;
  rate?: number;
  onProgress?: (progress: PlaybackProgress) => void;
  onPlayingChange?: (isPlaying: boolean) => void;
  onEnd?: () => void;
  onError?: () => void;
}

export interface VideoPlayerProps extends PlayerProps {
  accessibilityLabel: string;
  /** Shows the system's controls. Defaults to true. */
  hasControls?: boolean;
  contentFit?: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
}

export interface Playback {
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Renders nothing. Control it through its ref. */
  AudioPlayer: ComponentType<PlayerProps>;
}
