import { File, Paths } from 'expo-file-system';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';

import { recognizer } from '@/devices/native/recording/recognizer';

import { storeSampleVideo } from '../../support/sampleVideo';

const mockEvents = new EventEmitter();

jest.mock('expo-video', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    addListener(event: string, listener: () => void) {
      mockEvents.on(`native:${event}`, listener);
      return { remove: () => mockEvents.off(`native:${event}`, listener) };
    },
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);

function stubLocales(locales: string[], installedLocales: string[]): void {
  nativeModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
}

/** Sets the events of the next recognition. */
function stubRecognition({ text, error }: { text?: string; error?: string }): void {
  nativeModule.start.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    if (text) mockEvents.emit('native:result', { isFinal: true, results: [{ transcript: text }] });
    if (error) mockEvents.emit('native:error', { error });
    mockEvents.emit('native:end');
  });
}

const transcribeSample = () => recognizer.transcribe(storeSampleVideo('answer.mp4'), 'zh');

beforeEach(() => {
  nativeModule.start.mockReset();
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  stubLocales(['en-US', 'cmn-Hans-CN'], ['cmn-Hans-CN']);
});

afterEach(() => void jest.useRealTimers());

describe('availability', () => {
  test.each([
    ['zh', 'available'],
    ['en', 'downloadable'],
  ] as const)('of %s is %s when only Chinese is installed', async (language, expected) => {
    expect(await recognizer.getAvailability(language)).toBe(expected);
  });

  test('is unavailable without on-device recognition', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await recognizer.getAvailability('zh')).toBe('unavailable');
  });

  test('is unavailable when the service rejects the query', async () => {
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await recognizer.getAvailability('zh')).toBe('unavailable');
  });
});

test('downloads the model of the locale that the phone supports', async () => {
  await recognizer.downloadModel('zh');

  expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
    locale: 'cmn-Hans-CN',
  });
});

test('recognizes the extracted audio on the device, at its real sample rate', async () => {
  stubRecognition({ text: '你好' });

  await transcribeSample();

  expect(nativeModule.start.mock.calls[0]?.[0]).toMatchObject({
    lang: 'cmn-Hans-CN',
    requiresOnDeviceRecognition: true,
    continuous: true,
    audioSource: { uri: expect.stringMatching(/\.aac$/), sampleRate: 48_000, audioChannels: 2 },
  });
});

test('deletes the extracted audio', async () => {
  stubRecognition({ text: '你好' });

  await transcribeSample();

  expect(new File(Paths.cache, 'answer-audio.aac').exists).toBe(false);
});

test('keeps the results of a recording that ends in silence', async () => {
  stubRecognition({ text: '你好', error: 'no-speech' });

  expect(await transcribeSample()).toBe('你好');
});

test('keeps the results of overlapping calls apart', async () => {
  stubRecognition({ text: '第一' });
  stubRecognition({ text: '第二' });
  const video = storeSampleVideo('answer.mp4');

  const transcripts = await Promise.all([
    recognizer.transcribe(video, 'zh'),
    recognizer.transcribe(video, 'zh'),
  ]);

  expect(transcripts).toEqual(['第一', '第二']);
});

test('retries an error once', async () => {
  stubRecognition({ error: 'busy' });
  stubRecognition({ text: '你好' });

  expect(await transcribeSample()).toBe('你好');
});

test('rejects after a second error', async () => {
  stubRecognition({ error: 'no-speech' });
  stubRecognition({ error: 'no-speech' });

  await expect(transcribeSample()).rejects.toThrow('recognition failed: no-speech');
});

test('does not retry when recognition is not allowed', async () => {
  stubRecognition({ error: 'not-allowed' });

  await expect(transcribeSample()).rejects.toThrow('recognition failed: not-allowed');
});

test('rejects when the recognizer never ends', async () => {
  jest.useFakeTimers();

  const outcome = transcribeSample().catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(500_000);

  expect(await outcome).toBe('recognition failed: timeout');
});
