import { useEffect, useImperativeHandle, useRef, type SyntheticEvent } from 'react';
import { View } from 'react-native';

import type { Playback, PlayerProps, VideoPlayerProps } from '@/devices/interfaces/playback';

type MediaEvent = SyntheticEvent<HTMLMediaElement>;

/** Maps PlayerProps to the props of a <video> or <audio> element. */
function useMediaElementProps({ ref, uri, rate = 1, ...props }: PlayerProps) {
  const elementRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (elementRef.current) elementRef.current.playbackRate = rate;
  }, [rate, uri]);
  useImperativeHandle(ref, () => ({
    // play() rejects when pause() or a new source interrupts it.
    play: () => void elementRef.current?.play().catch(() => undefined),
    pause: () => elementRef.current?.pause(),
    seekTo: (seconds) => {
      if (elementRef.current) elementRef.current.currentTime = seconds;
    },
  }));

  return {
    ref: elementRef,
    src: uri,
    autoPlay: props.autoPlay,
    onLoadedMetadata: ({ currentTarget }: MediaEvent) => {
      currentTarget.currentTime = props.startSeconds ?? 0;
    },
    onTimeUpdate: ({ currentTarget: { currentTime, duration } }: MediaEvent) =>
      props.onProgress?.({
        positionSeconds: currentTime,
        // MediaRecorder writes no duration into a WebM header.
        durationSeconds: Number.isFinite(duration) ? duration : 0,
      }),
    onPlay: () => props.onPlayingChange?.(true),
    onPause: () => props.onPlayingChange?.(false),
    onEnded: () => props.onEnd?.(),
    onError: () => props.onError?.(),
  };
}

function VideoPlayer({ hasControls = true, contentFit = 'contain', ...props }: VideoPlayerProps) {
  return (
    <View style={[{ overflow: 'hidden' }, props.style]}>
      <video
        {...useMediaElementProps(props)}
        aria-label={props.accessibilityLabel}
        controls={hasControls}
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: contentFit }}
      />
    </View>
  );
}

function AudioPlayer(props: PlayerProps) {
  return <audio {...useMediaElementProps(props)} />;
}

export const playback: Playback = { VideoPlayer, AudioPlayer };
