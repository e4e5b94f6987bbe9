import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { CameraProps, MicrophoneMeterProps } from '@/devices/interfaces/recording';

import { storeTemporaryBlob } from '../files';

const SAMPLE_INTERVAL_MS = 100;

/** Holds a capture stream open while mounted. */
function useMediaStream(video: boolean, audio: boolean, onError: () => void): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({ video, audio });
    request.then(setStream, () => reportError());
    return () => {
      request.then(
        (openStream) => openStream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
    };
  }, [video, audio]);

  return stream;
}

export function Camera({ ref, mode, onReady, onError }: CameraProps): ReactElement {
  const stream = useMediaStream(true, mode === 'video', onError);
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  useImperativeHandle(ref, () => ({
    async record(maxSeconds) {
      if (!stream) throw new Error('record was called before onReady');
      const recorder = new MediaRecorder(stream, { videoBitsPerSecond: 1_000_000 });
      recorderRef.current = recorder;
      const timer = setTimeout(() => recorder.stop(), maxSeconds * 1000);
      const video = await new Promise<Blob>((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve(data);
        recorder.start();
      });
      clearTimeout(timer);
      return storeTemporaryBlob(video, 'answer.webm');
    },
    stop: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: '-1 1',
      }}
    />
  );
}

export function MicrophoneMeter({ onLevel }: MicrophoneMeterProps): null {
  const stream = useMediaStream(false, true, () => onLevel(0));
  const reportLevel = useEffectEvent(onLevel);

  useEffect(() => {
    if (!stream) return;
    const audioContext = new AudioContext();
    const analyser = new AnalyserNode(audioContext, { fftSize: 8192 });
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      reportLevel(Math.min(1, Math.sqrt(Math.max(0, ...samples))));
    }, SAMPLE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void audioContext.close();
    };
  }, [stream]);

  return null;
}
