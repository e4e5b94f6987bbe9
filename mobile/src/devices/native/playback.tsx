import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useVideoPlayer, VideoView, type VideoPlayer as ExpoVideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { Playback, PlayerProps, VideoPlayerProps } from '../interfaces/playback';

const PROGRESS_INTERVAL_MS = 500;

function seekVideo(player: ExpoVideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

function setVideoRate(player: ExpoVideoPlayer, rate: number): void {
  if (player.playbackRate === rate) return;
  const wasPlaying = player.playing;
  player.playbackRate = rate;
  // On iOS, assigning a rate starts a paused player.
  if (!wasPlaying) player.pause();
}

function VideoPlayer({
  ref,
  uri,
  rate = 1,
  hasControls = true,
  ...props
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_MS / 1000;
    setVideoRate(newPlayer, rate);
    if (props.startSeconds) seekVideo(newPlayer, props.startSeconds);
    if (props.autoPlay) newPlayer.play();
  });

  useEffect(() => setVideoRate(player, rate), [player, rate]);
  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (seconds) => seekVideo(player, seconds),
  }));

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    props.onProgress?.({ positionSeconds: currentTime, durationSeconds: player.duration });
  });
  useEventListener(player, 'playingChange', ({ isPlaying }) => props.onPlayingChange?.(isPlaying));
  useEventListener(player, 'playToEnd', () => props.onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') props.onError?.();
  });

  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      contentFit={props.contentFit}
      // A SurfaceView ignores rounded corners and draws over sheets on Android.
      surfaceType="textureView"
      accessibilityLabel={props.accessibilityLabel}
      style={props.style}
    />
  );
}

function AudioPlayer({ ref, uri, rate = 1, ...props }: PlayerProps): null {
  const player = useAudioPlayer(uri, { updateInterval: PROGRESS_INTERVAL_MS });
  const startedUri = useRef<string>(null);

  useEffect(() => {
    void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }, []);
  useEffect(() => player.setPlaybackRate(rate), [player, rate]);
  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (seconds) => void player.seekTo(seconds),
  }));

  useEventListener(player, 'playbackStatusUpdate', (status) => {
    if (status.error) return props.onError?.();
    if (!status.isLoaded) return;
    if (startedUri.current !== uri) {
      startedUri.current = uri;
      if (props.startSeconds) void player.seekTo(props.startSeconds);
      if (props.autoPlay) player.play();
      return;
    }
    props.onProgress?.({ positionSeconds: status.currentTime, durationSeconds: status.duration });
    props.onPlayingChange?.(status.playing);
    if (status.didJustFinish) props.onEnd?.();
  });

  return null;
}

export const playback: Playback = { VideoPlayer, AudioPlayer };
