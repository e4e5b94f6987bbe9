import { EncodedPacketSink, FilePathSource, Input, MP4, QTFF, WEBM } from 'mediabunny';

export interface VideoInfo {
  contentType: string;
  durationSec: number;
}

/** Returns undefined unless the file is a complete MP4, QuickTime or WebM video. */
export async function inspectVideo(videoPath: string): Promise<VideoInfo | undefined> {
  const input = new Input({ source: new FilePathSource(videoPath), formats: [MP4, QTFF, WEBM] });
  try {
    const track = await input.getPrimaryVideoTrack();
    // Reading the last packet's bytes fails for a file whose header promises more than it holds.
    if (!track || !(await new EncodedPacketSink(track).getPacket(Infinity))) return undefined;
    return {
      // Browsers play H.264 in a QuickTime container only when it is labelled video/mp4.
      contentType: (await input.getFormat()) === WEBM ? 'video/webm' : 'video/mp4',
      durationSec: await input.computeDuration(),
    };
  } catch (error) {
    // A failed read says nothing about the video, and must not discard it.
    if (error instanceof Error && 'syscall' in error) throw error;
    return undefined;
  } finally {
    input.dispose();
  }
}
