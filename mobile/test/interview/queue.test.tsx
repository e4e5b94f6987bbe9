import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import fc from 'fast-check';

import { endSession } from '@/stores/session';
import { useUnsentAnswerCount } from '@/uploads/queueHooks';

import { getRequests, stubApi, stubApiError, StubError } from '../support/api';
import { setAppState } from '../support/appState';
import type { FakeDevices } from '../support/devices';
import { FAKE_VIDEO } from '../support/devices/recording';
import {
  answerQuestions,
  INTERVIEW_HREF,
  openInterview,
  restartApp,
} from '../support/interviewRoom';
import { buildAnswer, buildUploadedAnswer, stubInterviewServer } from '../support/interviewServer';
import { advanceTime, emitChange, pressButton, renderRoute } from '../support/renderRoute';
import { candidate } from '../support/users';

const ALL_RETRIES_MS = 60_000;
const SECOND_CHUNK_OFFSET = String(2 ** 20);

let server: ReturnType<typeof stubInterviewServer>;

const createConnectionError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);
const isFirstVideoIntact = () => server.videos.get('answer-1')?.equals(FAKE_VIDEO);
const listChunkOffsets = () =>
  getRequests('uploadVideoChunk').map(({ query }) => Number(query.offset));
const listDeletedLocations = ({ files }: FakeDevices) =>
  (files.deleteFile as jest.Mock).mock.calls.map(([file]) => file.location);

function failChunks(error: Error): void {
  server.handleChunk = () => {
    throw error;
  };
}

function acceptChunks(): void {
  server.handleChunk = (store) => store();
}

/** Records all three answers and presses Finish with no connection. */
async function finishOffline(): Promise<FakeDevices> {
  const devices = await openInterview();
  await devices.network.setOnline(false);
  await answerQuestions(3);
  await pressButton('Finish');
  return devices;
}

async function reconnect(devices: FakeDevices): Promise<void> {
  await devices.network.setOnline(true);
  await advanceTime(ALL_RETRIES_MS);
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

describe('an interview finished offline', () => {
  test('stays uploading, even after an app kill', async () => {
    const devices = await finishOffline();

    await restartApp(devices);

    expect(screen.getByLabelText('Step 2 of 4: Uploading')).toBeOnTheScreen();
  });

  test('uploads on reconnect', async () => {
    await reconnect(await finishOffline());

    expect(screen.getByText('Scoring your answers')).toBeOnTheScreen();
  });

  test('is retried by the queue if it has expired', async () => {
    const devices = await finishOffline();
    Object.assign(server.interview, { status: 'failed', failureReason: 'expired' });

    await reconnect(devices);

    expect(server.interview.status).toBe('scoring');
  });

  test('loses its recordings if it has been deleted', async () => {
    const devices = await finishOffline();
    stubApiError('getInterview', 410, 'interview_deleted');

    await reconnect(devices);

    expect(listDeletedLocations(devices)).toContain('candidate-id/take-3.mp4');
  });

  test('counts as unsent work', async () => {
    await finishOffline();

    expect(renderHook(useUnsentAnswerCount).result.current).toBe(3);
  });

  test('is uploaded when its user signs in again', async () => {
    const devices = await finishOffline();
    await act(endSession);
    await devices.network.setOnline(true);

    await restartApp(devices);

    expect(server.interview.status).toBe('scoring');
  });

  test('is not uploaded by another user', async () => {
    const devices = await finishOffline();
    await act(endSession);
    await devices.network.setOnline(true);
    screen.unmount();

    await renderRoute(INTERVIEW_HREF, { devices, user: { ...candidate, id: 'other-id' } });
    await advanceTime(ALL_RETRIES_MS);

    expect(getRequests('submitTake')).toEqual([]);
  });
});

describe('a video that is lost', () => {
  function refuseFirstVideo(): void {
    server.handleChunk = () => {
      acceptChunks();
      server.interview.answers[0] = buildAnswer(0);
      throw new StubError(422, 'invalid_video');
    };
  }

  test('to a refusal does not replace the question on screen', async () => {
    refuseFirstVideo();
    const devices = await openInterview();
    await devices.network.setOnline(false);
    await answerQuestions(1);

    await reconnect(devices);

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });

  test('from the phone is asked for again', async () => {
    const devices = await finishOffline();
    devices.recording.answerFiles.hasFile.mockImplementation(
      async ({ name }) => name !== 'take-2.mp4',
    );

    await reconnect(devices);

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t be read. Please record it again/)).toBeOnTheScreen();
  });
});

test('Finish sends an absent transcript for a video from an earlier install', async () => {
  const untranscribed = { ...buildUploadedAnswer(2), hasTranscript: false };
  const answers = [buildUploadedAnswer(0), buildUploadedAnswer(1), untranscribed];
  stubInterviewServer({ status: 'in_progress', answers });
  await openInterview();

  await pressButton('Finish');

  expect(getRequests('submitTranscript')[0]?.body).toEqual({
    takeId: 'take-3',
    source: 'none',
    text: '',
  });
});

describe('the report-ready notification', () => {
  async function completeScoring(): Promise<void> {
    Object.assign(server.interview, { status: 'done', reportId: 'report-id' });
    await emitChange('interviews');
    await advanceTime(ALL_RETRIES_MS);
  }

  test('is shown once after the candidate has left Processing', async () => {
    const devices = await finishOffline();
    await reconnect(devices);
    await pressButton('Back to Home');

    await completeScoring();

    expect((devices.notifications.show as jest.Mock).mock.calls).toEqual([
      [
        {
          title: 'Your report is ready',
          body: 'See how your Backend Developer interview went.',
          href: '/reports/report-id',
        },
      ],
    ]);
  });

  test('is not shown over Processing', async () => {
    const devices = await finishOffline();
    await reconnect(devices);

    await completeScoring();

    expect(devices.notifications.show).not.toHaveBeenCalled();
  });
});
