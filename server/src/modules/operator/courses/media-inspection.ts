import { EncodedPacketSink, FilePathSource, Input, MP3, MP4, QTFF, WAVE } from 'mediabunny';

export interface MediaInfo {
  kind: 'video' | 'audio';
  contentType: string;
  durationSeconds: number;
}

/** The containers that both phone platforms play. */
const FORMATS = [MP4, QTFF, MP3, WAVE];

/** Returns undefined unless the file is complete and in one of `FORMATS`. */
export async function inspectMedia(filePath: string): Promise<MediaInfo | undefined> {
  const input = new Input({ source: new FilePathSource(filePath), formats: FORMATS });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    const track = videoTrack ?? (await input.getPrimaryAudioTrack());
    if (!track || !(await new EncodedPacketSink(track).getPacket(Infinity))) return undefined;
    const kind = videoTrack ? 'video' : 'audio';
    const format = await input.getFormat();
    return {
      kind,
      contentType: format === MP4 || format === QTFF ? `${kind}/mp4` : format.mimeType,
      durationSeconds: Math.ceil(await input.computeDuration()),
    };
  } catch (error) {
    // A failed read says nothing about the file.
    if (error instanceof Error && 'syscall' in error) throw error;
    return undefined;
  } finally {
    input.dispose();
  }
}
