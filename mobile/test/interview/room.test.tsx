import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from '../support/api';
import { createFakeDevices } from '../support/devices';
import {
  answerQuestions,
  INTERVIEW_HREF,
  openInterview,
  recordTake,
  restartApp,
  startRecording,
} from '../support/interviewRoom';
import { buildAnswer, buildUploadedAnswer, stubInterviewServer } from '../support/interviewServer';
import { advanceTime, fillField, getPathname, pressButton } from '../support/renderRoute';

const getLastTake = () => getRequests('submitTake').at(-1)?.body;
const getLastTranscript = () => getRequests('submitTranscript').at(-1)?.body;

beforeEach(() => void stubInterviewServer());

describe('a question', () => {
  test('is spoken in the language of the interview', async () => {
    stubInterviewServer({ language: 'zh' });

    const { recording } = await openInterview();

    expect(recording.speech.speak.mock.calls).toEqual([['Text of question 1', 'zh']]);
  });

  test('is spoken again on Repeat', async () => {
    const { recording } = await openInterview();

    await pressButton('Repeat the question');

    expect(recording.speech.speak).toHaveBeenCalledTimes(2);
  });

  test('resumes at the first one without an answer', async () => {
    const answers = [buildUploadedAnswer(0), buildAnswer(1), buildAnswer(2)];
    stubInterviewServer({ status: 'in_progress', answers });

    await openInterview();

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });

  test('asks for a permission that was revoked', async () => {
    const devices = createFakeDevices();
    devices.recording.getPermissions.mockResolvedValue({
      camera: 'blocked',
      microphone: 'granted',
    });

    await openInterview(devices);

    expect(screen.getByText('Camera access needed')).toBeOnTheScreen();
  });

  test('cannot be recorded while the camera has failed', async () => {
    await openInterview();

    fireEvent(screen.getByTestId('camera'), 'error');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
  });
});

describe('a recording', () => {
  test('counts down from 180 s', async () => {
    await openInterview();

    await startRecording(20);

    expect(screen.getByText('2:40')).toBeOnTheScreen();
  });

  test('goes to review at the time limit', async () => {
    await openInterview();

    await startRecording(180);

    expect(screen.getByText('Take 1 · 3:00')).toBeOnTheScreen();
  });

  test('does not start without free space', async () => {
    const { recording } = await openInterview();
    recording.answerFiles.getFreeBytes.mockResolvedValue(2 ** 20);

    await startRecording(1);

    expect(screen.getByText(/almost out of storage/)).toBeOnTheScreen();
  });

  test('under 5 s gets a warning', async () => {
    await openInterview();

    await recordTake(4);

    expect(screen.getByText('An answer under 5 seconds scores 0.')).toBeOnTheScreen();
  });

  test('is reviewed with the camera unmounted', async () => {
    await openInterview();

    await recordTake();

    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('is kept when no thumbnail can be made', async () => {
    const { recording } = await openInterview();
    recording.answerFiles.createThumbnail.mockRejectedValue(new Error('no frame'));

    await answerQuestions(1);

    expect(getLastTranscript()).toMatchObject({ source: 'device', text: 'Speech in take-1.mp4' });
  });
});

describe('a typed transcript', () => {
  async function openWithoutRecognizer() {
    const devices = createFakeDevices();
    devices.recording.recognizer.getAvailability.mockResolvedValue('unavailable');
    return openInterview(devices);
  }

  test('is not offered while the phone can transcribe', async () => {
    await openInterview();

    await recordTake();

    expect(screen.queryByLabelText('Type what you said')).toBeNull();
  });

  test('survives an app kill and is sent as typed', async () => {
    const devices = await openWithoutRecognizer();
    await recordTake();
    await fillField('Type what you said', 'I asked my team. ');
    await restartApp(devices);

    await pressButton('Submit answer');

    expect(getLastTranscript()).toMatchObject({ source: 'typed', text: 'I asked my team.' });
  });

  test('that is left empty needs a confirmation', async () => {
    await openWithoutRecognizer();
    await recordTake();

    await pressButton('Submit answer');

    expect(screen.getByText('Submit without text?')).toBeOnTheScreen();
    expect(getLastTake()).toBeUndefined();
  });

  test('can be left empty when the server transcribes', async () => {
    stubInterviewServer({ hasServerTranscription: true });
    await openWithoutRecognizer();

    await answerQuestions(1);

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });

  test('is offered after the recognizer has failed', async () => {
    const { recording } = await openInterview();
    recording.recognizer.transcribe.mockRejectedValue(new Error('not-allowed'));
    await answerQuestions(1);

    await recordTake();

    expect(screen.getByLabelText('Type what you said')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('lets the screen sleep again', async () => {
    const { recording } = await openInterview();
    await pressButton('Leave interview');

    await pressButton('Save and leave');

    expect(recording.keepAwake.mock.results[0]?.value).toHaveBeenCalledTimes(1);
  });

  test('by Delete removes the recordings from the phone', async () => {
    stubApi('deleteInterview', undefined as never);
    const { files } = await openInterview();
    await recordTake();
    await pressButton('Leave interview');
    await pressButton('Delete interview');

    await pressButton('Delete');

    expect(files.deleteFile).toHaveBeenCalledWith(
      expect.objectContaining({ location: 'candidate-id/take-1.mp4' }),
    );
  });

  test('by a Delete that fails stays in the Room', async () => {
    stubApiError('deleteInterview', 500, 'internal');
    await openInterview();
    await pressButton('Leave interview');
    await pressButton('Delete interview');

    await pressButton('Delete');
    await advanceTime(100);

    expect(getPathname()).toBe(INTERVIEW_HREF);
  });
});

describe('an adjustment of the wall clock during a recording', () => {
  test('does not change the time left', async () => {
    await openInterview();
    await startRecording(10);

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(10_000);

    expect(screen.getByText('2:40')).toBeOnTheScreen();
  });

  test('does not turn an interruption into a take', async () => {
    const { recording } = await openInterview();
    await startRecording(10);

    jest.setSystemTime(Date.now() + 3_600_000);
    recording.interruptRecording();
    await advanceTime(0);

    expect(screen.queryByRole('button', { name: 'Submit answer' })).toBeNull();
  });
});
