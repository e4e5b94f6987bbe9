import { act, renderHook, screen } from '@testing-library/react-native';

import { endSession } from '@/stores/session';
import { useUnsentAnswerCount } from '@/uploads/queueHooks';

import { getRequests, stubApiError, StubError } from '../support/api';
import {
  ALL_RETRIES_MS,
  answerQuestions,
  finishOffline,
  listDeletedLocations,
  reconnect,
  INTERVIEW_HREF,
  openInterview,
  restartApp,
} from '../support/interviewRoom';
import { buildAnswer, buildUploadedAnswer, stubInterviewServer } from '../support/interviewServer';
import { advanceTime, emitChange, pressButton, renderRoute } from '../support/renderRoute';
import { candidate } from '../support/users';

let server: ReturnType<typeof stubInterviewServer>;

function acceptChunks(): void {
  server.handleChunk = (store) => store();
}

beforeEach(() => {
  server = stubInterviewServer();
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
