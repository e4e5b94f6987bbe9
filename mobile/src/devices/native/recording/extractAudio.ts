import type { File } from 'expo-file-system';
import {
  AdtsOutputFormat,
  BufferTarget,
  CustomSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Output,
  QTFF,
} from 'mediabunny';

import { readRange } from './answerFiles';

export interface AudioTrack {
  /** An ADTS (.aac) stream. */
  bytes: Uint8Array;
  sampleRate: number;
  channelCount: number;
}

/** Copies the AAC packets out of an MP4 or QuickTime file, without decoding them. */
export async function extractAudio(video: File): Promise<AudioTrack> {
  const source = new CustomSource({
    getSize: () => video.size,
    read: (start, end) => readRange(video, start, end - start),
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const track = await input.getPrimaryAudioTrack();
    const decoderConfig = await track?.getDecoderConfig();
    if (!track || !decoderConfig) throw new Error(`${video.name} has no audio track`);

    const output = new Output({ format: new AdtsOutputFormat(), target: new BufferTarget() });
    const packetSource = new EncodedAudioPacketSource('aac');
    output.addAudioTrack(packetSource);
    await output.start();
    for await (const packet of new EncodedPacketSink(track).packets()) {
      // The encoder's priming packets have negative timestamps, which the muxer rejects.
      if (packet.timestamp >= 0) await packetSource.add(packet, { decoderConfig });
    }
    await output.finalize();

    return {
      bytes: new Uint8Array(output.target.buffer ?? []),
      sampleRate: decoderConfig.sampleRate,
      channelCount: decoderConfig.numberOfChannels,
    };
  } finally {
    input.dispose();
  }
}
