import { File } from 'expo-file-system';
import { ADTS, BufferSource, Input } from 'mediabunny';

import { extractAudio } from '@/devices/native/recording/extractAudio';

import { storeSampleVideo } from '../../support/sampleVideo';

jest.mock('expo-video', () => ({}));

const extractSample = (name: Parameters<typeof storeSampleVideo>[0]) =>
  extractAudio(new File(storeSampleVideo(name).location));

test.each([
  ['answer.mp4', 48_000, 2],
  ['answer.mov', 44_100, 1],
] as const)(
  'reads the sample rate and channel count of %s',
  async (name, sampleRate, channelCount) => {
    expect(await extractSample(name)).toMatchObject({ sampleRate, channelCount });
  },
);

test.each(['answer.mp4', 'answer.mov'] as const)('copies all audio of %s to ADTS', async (name) => {
  const { bytes } = await extractSample(name);

  const input = new Input({ source: new BufferSource(bytes), formats: [ADTS] });
  expect(await input.computeDuration()).toBeCloseTo(1, 1);
});

test('rejects a video without sound', async () => {
  await expect(extractSample('silent.mp4')).rejects.toThrow('silent.mp4 has no audio track');
});
