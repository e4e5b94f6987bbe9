import type { Invite, Position } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import type { RecordingPermissions } from '@/devices/interfaces/recording';

import { getRequests, stubApi, stubApiError, stubApiPending } from '../support/api';
import { setAppState } from '../support/appState';
import { createFakeDevices } from '../support/devices';
import { buildInterview, stubInterviewServer } from '../support/interviewServer';
import { advanceTime, getPathname, pressButton, renderRoute } from '../support/renderRoute';

const PRACTICE_HREF = '/interviews/new?positionId=position-id';
const INVITE_HREF = '/interviews/new?inviteCode=ABCD2345';

const position: Position = {
  ...buildInterview().position,
  code: 'backend-developer',
  industry: 'internet',
  aliases: [],
  questionCount: 70,
  competencies: ['teamwork', 'planning'],
};

const invite: Invite = {
  inviteCode: 'ABCD2345',
  company: { id: 'company-id', name: 'Farsail', isVerified: false },
  title: 'Platform Engineer',
  city: { code: 'shanghai', name: { en: 'Shanghai', zh: '上海' } },
  questionCount: 4,
  deadline: null,
  position,
  description: '',
  language: 'zh',
  isAccepting: true,
  progress: null,
  interviewId: null,
  reportId: null,
};

const findStartButton = () => screen.findByRole('button', { name: 'Start interview' });

async function renderWithPermissions(permissions: RecordingPermissions) {
  const devices = createFakeDevices();
  devices.recording.getPermissions.mockResolvedValue(permissions);
  await renderRoute(PRACTICE_HREF, { devices });
  return devices;
}

beforeEach(() => {
  stubInterviewServer();
  stubApi('getPosition', position);
  stubApi('getInvite', invite);
  stubApi('startPracticeInterview', buildInterview());
  stubApi('startOpeningInterview', buildInterview());
});

describe('a practice interview', () => {
  test.each([
    'Your interviewer is an AI',
    'Only your words are scored',
    'Only you can see the video',
    '3 min per answer, with one retake',
  ])('says "%s"', async (text) => {
    await renderRoute(PRACTICE_HREF);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('starts with the chosen language, question count and focus', async () => {
    await renderRoute(`${PRACTICE_HREF}&focusCompetency=planning`);
    await pressButton('Increase Questions');
    fireEvent.press(screen.getByRole('radio', { name: 'In Chinese' }));

    await pressButton('Start interview');

    expect(getRequests('startPracticeInterview')[0]?.body).toEqual({
      positionId: 'position-id',
      language: 'zh',
      questionCount: 6,
      focusCompetency: 'planning',
    });
  });

  test('opens the Room after Start', async () => {
    await renderRoute(PRACTICE_HREF);

    await pressButton('Start interview');

    expect(await screen.findByText('Question 1 of 3')).toBeOnTheScreen();
  });

  test('releases the microphone before the Room opens', async () => {
    stubApiPending('startPracticeInterview');
    await renderRoute(PRACTICE_HREF);

    await pressButton('Start interview');

    expect(screen.queryByTestId('microphone')).toBeNull();
  });

  test('explains the daily limit', async () => {
    stubApiError('startPracticeInterview', 429, 'daily_interview_limit');
    await renderRoute(PRACTICE_HREF);

    await pressButton('Start interview');

    expect(await screen.findByText(/started 30 interviews today/)).toBeOnTheScreen();
  });

  test('disables Start while offline', async () => {
    const { devices } = await renderRoute(PRACTICE_HREF);
    await findStartButton();

    await devices.network.setOnline(false);

    expect(await findStartButton()).toBeDisabled();
  });

  test('offers Retry when the position does not load', async () => {
    stubApiError('getPosition', 404, 'not_found');

    await renderRoute(PRACTICE_HREF);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  test.each(['Farsail will see the video', 'Unverified company', '4 questions'])(
    'says "%s"',
    async (text) => {
      await renderRoute(INVITE_HREF);

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  test('starts in the language of the opening', async () => {
    await renderRoute(INVITE_HREF);

    await pressButton('Start interview');

    expect(getRequests('startOpeningInterview')[0]?.body).toEqual({ language: 'zh' });
  });

  test('resumes an interview that has started', async () => {
    stubApi('getInvite', { ...invite, progress: 'started', interviewId: 'interview-id' });

    await renderRoute(INVITE_HREF);
    await advanceTime(100);

    expect(getPathname()).toBe('/interviews/interview-id');
  });
});

describe('the device check', () => {
  test('disables Start while the camera is denied', async () => {
    await renderWithPermissions({ camera: 'blocked', microphone: 'granted' });

    expect(await findStartButton()).toBeDisabled();
  });

  test('opens Settings for a denied microphone', async () => {
    const devices = await renderWithPermissions({ camera: 'granted', microphone: 'blocked' });
    await screen.findByText('Microphone access needed');

    await pressButton('Open Settings');

    expect(devices.sharing.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('enables Start on return from Settings', async () => {
    const { recording } = await renderWithPermissions({ camera: 'blocked', microphone: 'granted' });
    await setAppState('background');
    recording.getPermissions.mockResolvedValue({ camera: 'granted', microphone: 'granted' });

    await setAppState('active');

    expect(await findStartButton()).toBeEnabled();
  });

  test('enables Start once the system prompt is accepted', async () => {
    await renderWithPermissions({ camera: 'requestable', microphone: 'requestable' });

    await pressButton('Allow access');

    expect(await findStartButton()).toBeEnabled();
  });

  test('confirms the microphone once it picks up speech', async () => {
    await renderRoute(PRACTICE_HREF);

    fireEvent(await screen.findByTestId('microphone'), 'level', 0.6);

    expect(screen.getByText('We can hear you')).toBeOnTheScreen();
  });

  test('restarts a failed camera on Retry', async () => {
    await renderRoute(PRACTICE_HREF);
    fireEvent(await screen.findByTestId('camera'), 'error');

    await pressButton('Retry');

    expect(screen.getByText('Camera on')).toBeOnTheScreen();
  });

  test('says so when the phone cannot transcribe', async () => {
    const devices = createFakeDevices();
    devices.recording.recognizer.getAvailability.mockResolvedValue('unavailable');

    await renderRoute(PRACTICE_HREF, { devices });

    expect(await screen.findByText('This phone can’t turn speech into text')).toBeOnTheScreen();
  });

  test('drops the download notice once the speech model is installed', async () => {
    const devices = createFakeDevices();
    const { getAvailability, downloadModel } = devices.recording.recognizer;
    getAvailability.mockResolvedValue('downloadable');
    downloadModel.mockImplementation(
      async () => void getAvailability.mockResolvedValue('available'),
    );
    await renderRoute(PRACTICE_HREF, { devices });

    await pressButton('Download speech pack');
    await advanceTime(3000);

    expect(screen.queryByText('A speech pack is needed')).toBeNull();
  });
});
