import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import fc from 'fast-check';

import { getRequests, stubApi, stubApiError, StubError } from '../support/api';
import { setAppState } from '../support/appState';
import { FAKE_VIDEO } from '../support/devices/recording';
import {
  ALL_RETRIES_MS,
  answerQuestions,
  finishOffline,
  listDeletedLocations,
  reconnect,
  openInterview,
  restartApp,
} from '../support/interviewRoom';
import { stubInterviewServer } from '../support/interviewServer';
import { advanceTime, pressButton } from '../support/renderRoute';

const SECOND_CHUNK_OFFSET = String(2 ** 20);

let server: ReturnType<typeof stubInterviewServer>;

const createConnectionError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);
const isFirstVideoIntact = () => server.videos.get('answer-1')?.equals(FAKE_VIDEO);
const listChunkOffsets = () =>
  getRequests('uploadVideoChunk').map(({ query }) => Number(query.offset));

function failChunks(error: Error): void {
  server.handleChunk = () => {
    throw error;
  };
}

function acceptChunks(): void {
  server.handleChunk = (store) => store();
}

beforeEach(() => {
  server = stubInterviewServer();
});

describe('a submitted answer', () => {
  test('is uploaded in full during the next question', async () => {
    await openInterview();

    await answerQuestions(1);

    expect(server.interview.answers[0]).toMatchObject({
      hasVideo: true,
      hasThumbnail: true,
      hasTranscript: true,
    });
  });

  test('uploads its video without waiting for the recognizer', async () => {
    const { recording } = await openInterview();
    recording.recognizer.transcribe.mockReturnValue(new Promise(() => undefined));

    await answerQuestions(1);

    expect(isFirstVideoIntact()).toBe(true);
  });

  test('keeps its file until the transcript is acknowledged', async () => {
    stubApiError('submitTranscript', 503, 'unavailable');
    const devices = await openInterview();

    await answerQuestions(1);

    expect(listDeletedLocations(devices)).not.toContain('candidate-id/take-1.mp4');
  });

  test('has its file deleted once the server holds everything', async () => {
    const devices = await openInterview();

    await answerQuestions(1);

    expect(listDeletedLocations(devices)).toContain('candidate-id/take-1.mp4');
  });

  test('keeps its video after a recognizer error', async () => {
    const { recording } = await openInterview();
    recording.recognizer.transcribe.mockRejectedValueOnce(new Error('recognition failed'));

    await answerQuestions(2);

    expect(isFirstVideoIntact()).toBe(true);
    expect(getRequests('submitTranscript').map(({ body }) => body)).toMatchObject([
      { source: 'none', text: '' },
      { source: 'device', text: 'Speech in take-2.mp4' },
    ]);
  });

  test('is transcribed in the foreground after the recognizer failed in the background', async () => {
    const { recording } = await openInterview();
    let failRecognition: (error: Error) => void = () => undefined;
    recording.recognizer.transcribe.mockReturnValueOnce(
      new Promise((_resolve, reject) => (failRecognition = reject)),
    );
    await answerQuestions(1);
    await setAppState('background');
    failRecognition(new Error('recognition failed'));
    await advanceTime(ALL_RETRIES_MS);

    await setAppState('active');
    await advanceTime(0);

    expect(getRequests('submitTranscript').map(({ body }) => body)).toMatchObject([
      { source: 'device', text: 'Speech in take-1.mp4' },
    ]);
  });

  test('goes without a transcript after its file has crashed the recognizer three times', async () => {
    const devices = await openInterview();
    devices.recording.recognizer.transcribe.mockReturnValue(new Promise(() => undefined));
    await answerQuestions(1);

    for (let crashCount = 0; crashCount < 3; crashCount += 1) await restartApp(devices);

    expect(getRequests('submitTranscript')[0]?.body).toMatchObject({ source: 'none' });
  });
});

describe('a video arrives byte-identical', () => {
  test('after a connection cut in mid-chunk', async () => {
    server.handleChunk = (store, { query }) => {
      if (query.offset !== SECOND_CHUNK_OFFSET) return store();
      acceptChunks();
      throw createConnectionError();
    };
    await openInterview();

    await answerQuestions(1);
    await advanceTime(2000);

    expect(isFirstVideoIntact()).toBe(true);
    expect(listChunkOffsets()).toEqual([0, 1_048_576, 1_048_576, 2_097_152]);
  });

  test('after a repeated chunk', async () => {
    server.handleChunk = (store) => {
      acceptChunks();
      store();
      return store();
    };
    await openInterview();

    await answerQuestions(1);

    expect(isFirstVideoIntact()).toBe(true);
  });

  test('after an app kill, without resending the acknowledged chunk', async () => {
    server.handleChunk = (store, { query }) =>
      query.offset === SECOND_CHUNK_OFFSET ? new Promise(() => undefined) : store();
    const devices = await openInterview();
    await answerQuestions(1);
    acceptChunks();

    await restartApp(devices);

    expect(isFirstVideoIntact()).toBe(true);
    expect(listChunkOffsets()).toEqual([0, 1_048_576, 1_048_576, 2_097_152]);
  });

  test('after any sequence of lost requests and lost responses', async () => {
    const faultLists = fc.array(fc.constantFrom('none', 'request', 'response'), { maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(faultLists, async (faults) => {
        await AsyncStorage.clear();
        server = stubInterviewServer();
        const remainingFaults = [...faults];
        server.handleChunk = (store) => {
          const fault = remainingFaults.shift() ?? 'none';
          if (fault === 'none') return store();
          if (fault === 'response') store();
          throw createConnectionError();
        };
        await openInterview();

        await answerQuestions(1);
        await advanceTime(ALL_RETRIES_MS);
        screen.unmount();

        expect(isFirstVideoIntact()).toBe(true);
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});

describe('retries', () => {
  test('end after three, and fail a finished interview', async () => {
    failChunks(new StubError(500, 'internal'));
    const devices = await finishOffline();

    await reconnect(devices);

    expect(listChunkOffsets()).toEqual([0, 0, 0, 0]);
    expect(server.interview).toMatchObject({ status: 'failed', failureReason: 'upload' });
  });

  test('that are spent before Finish do not stop the interview', async () => {
    failChunks(new StubError(500, 'internal'));
    await openInterview();
    await answerQuestions(1);

    await advanceTime(ALL_RETRIES_MS);

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });

  test.each([429, 503])('are not spent by a %i', async (status) => {
    failChunks(new StubError(status, 'busy'));
    const devices = await finishOffline();

    await reconnect(devices);

    expect(server.interview.status).toBe('uploading');
  });

  test('are not spent while the server is down', async () => {
    const devices = await finishOffline();
    stubApi('getInterview', () => Promise.reject(createConnectionError()));

    await reconnect(devices);

    expect(screen.getByText('Uploading your answers')).toBeOnTheScreen();
  });

  test('are not spent in the background', async () => {
    failChunks(createConnectionError());
    const devices = await finishOffline();
    await setAppState('background');

    await reconnect(devices);

    expect(server.interview.status).toBe('uploading');
  });

  test('start again on Retry, with no new recording', async () => {
    failChunks(createConnectionError());
    await reconnect(await finishOffline());
    acceptChunks();

    await pressButton('Retry');

    expect(server.interview.status).toBe('scoring');
  });
});
