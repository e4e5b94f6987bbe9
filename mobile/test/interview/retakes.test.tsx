import { act, screen } from '@testing-library/react-native';

import { getRequests } from '../support/api';
import { setAppState } from '../support/appState';
import {
  answerQuestions,
  openInterview,
  recordTake,
  restartApp,
  startRecording,
} from '../support/interviewRoom';
import { stubInterviewServer } from '../support/interviewServer';
import { pressButton } from '../support/renderRoute';

const INTERRUPTION_TEXT = /The recording was interrupted/;

const queryRetakeButton = () => screen.queryByRole('button', { name: 'Retake' });
const getLastTake = () => getRequests('submitTake').at(-1)?.body;
const getLastTranscript = () => getRequests('submitTranscript').at(-1)?.body;

async function switchApps(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

beforeEach(() => void stubInterviewServer());

describe('a retake', () => {
  test('replaces the first take', async () => {
    await openInterview();
    await recordTake();
    await pressButton('Retake');

    await answerQuestions(1);

    expect(getLastTranscript()).toMatchObject({ text: 'Speech in take-2.mp4' });
  });

  test('deletes the file of the first take', async () => {
    const { files } = await openInterview();
    await recordTake();
    await pressButton('Retake');

    await recordTake();

    expect(files.deleteFile).toHaveBeenCalledWith(
      expect.objectContaining({ location: 'candidate-id/take-1.mp4' }),
    );
  });

  test('stays used after an app kill', async () => {
    const devices = await openInterview();
    await recordTake();
    await pressButton('Retake');
    await recordTake();

    await restartApp(devices);

    expect(screen.getByText('You’ve used the retake for this question.')).toBeOnTheScreen();
    expect(queryRetakeButton()).toBeNull();
  });

  test('that is interrupted keeps the first take and the retake', async () => {
    await openInterview();
    await recordTake(8);
    await pressButton('Retake');
    await startRecording(6);
    await switchApps();

    await pressButton('Keep my first take');

    expect(screen.getByText('Take 1 · 0:08')).toBeOnTheScreen();
    expect(queryRetakeButton()).toBeOnTheScreen();
  });
});

describe('an interruption', () => {
  test('by an app switch during question 3 keeps answers 1 and 2', async () => {
    const { interview } = stubInterviewServer();
    await openInterview();
    await answerQuestions(2);
    await startRecording(10);

    await switchApps();

    expect(screen.getByText('Question 3 of 3')).toBeOnTheScreen();
    expect(interview.answers.map(({ hasVideo }) => hasVideo)).toEqual([true, true, false]);
  });

  test('is counted and spends no retake', async () => {
    await openInterview();
    await startRecording(10);
    await switchApps();

    await answerQuestions(1);

    expect(getLastTake()).toMatchObject({ retakeUsed: false, interruptionCount: 1 });
  });

  test('by an incoming call discards the truncated file', async () => {
    const { recording, files } = await openInterview();
    await startRecording(10);

    await act(async () => recording.interruptRecording());

    expect(screen.getByText(INTERRUPTION_TEXT)).toBeOnTheScreen();
    expect(files.persistFile).not.toHaveBeenCalled();
  });

  test('by a crash is explained at the next launch', async () => {
    const devices = await openInterview();
    await startRecording(10);

    await restartApp(devices);

    expect(screen.getByText(INTERRUPTION_TEXT)).toBeOnTheScreen();
  });
});
