import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FilePathSource,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

/** Copies a video's audio packets, without decoding, into an MP4 or (for Opus or Vorbis) WebM file. */
export async function extractAudioTrack(videoPath: string): Promise<File> {
  const input = new Input({
    source: new FilePathSource(videoPath),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    const codec = await track?.getCodec();
    const decoderConfig = await track?.getDecoderConfig();
    if (!track || !codec || !decoderConfig) {
      throw new Error(`videoPath ${videoPath} has no audio track with a known codec`);
    }

    const isWebm = codec === 'opus' || codec === 'vorbis';
    const output = new Output({
      format: isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'in-memory' }),
      target: new BufferTarget(),
    });
    const packetSource = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(packetSource);
    await output.start();
    for await (const packet of new EncodedPacketSink(track).packets()) {
      // Encoder priming packets have negative timestamps, which the muxer rejects.
      if (packet.timestamp >= 0) await packetSource.add(packet, { decoderConfig });
    }
    await output.finalize();

    const { buffer } = output.target;
    if (!buffer) throw new Error('output.target.buffer is null after finalize');
    return isWebm
      ? new File([buffer], 'answer.webm', { type: 'audio/webm' })
      : new File([buffer], 'answer.m4a', { type: 'audio/mp4' });
  } finally {
    input.dispose();
  }
}
