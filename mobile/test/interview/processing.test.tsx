import type { Interview } from '@spotlit/common/api';
import { screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError, stubApiPending } from '../support/api';
import { createFakeDevices } from '../support/devices';
import { openInterview } from '../support/interviewRoom';
import { buildAnswer, buildUploadedAnswer, stubInterviewServer } from '../support/interviewServer';
import { advanceTime, emitChange, getPathname, pressButton } from '../support/renderRoute';

function stubFinishedInterview(changes: Partial<Interview>) {
  return stubInterviewServer({
    finishedAt: '2026-01-05T08:20:00.000Z',
    answers: [0, 1, 2].map(buildUploadedAnswer),
    ...changes,
  });
}

const createPartialAnswers = () => [buildUploadedAnswer(0), buildAnswer(1), buildUploadedAnswer(2)];

test('shows a skeleton while the interview loads', async () => {
  stubApiPending('getInterview');

  await openInterview();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('waits for a connection to load an interview that is not on this phone', async () => {
  const devices = createFakeDevices();
  await devices.network.setOnline(false);

  await openInterview(devices);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('says that an interview has been deleted', async () => {
  stubApiError('getInterview', 410, 'interview_deleted');

  await openInterview();

  expect(screen.getByText('Interview deleted')).toBeOnTheScreen();
});

test('moves from scoring to done on a change event', async () => {
  const { interview } = stubFinishedInterview({ status: 'scoring' });
  await openInterview();
  await screen.findByLabelText('Step 3 of 4: Scoring');

  Object.assign(interview, { status: 'done', reportId: 'report-id' });
  await emitChange('interviews');

  expect(await screen.findByLabelText('Step 4 of 4: Done')).toBeOnTheScreen();
});

test('keeps the screen on during the upload', async () => {
  stubFinishedInterview({ status: 'uploading' });

  const { recording } = await openInterview();

  expect(recording.keepAwake).toHaveBeenCalledTimes(1);
});

test('shows the points for a finished interview', async () => {
  stubFinishedInterview({ status: 'done', reportId: 'report-id' });

  await openInterview();

  expect(screen.getByText('+10 points')).toBeOnTheScreen();
});

test('opens the report', async () => {
  stubFinishedInterview({ status: 'done', reportId: 'report-id' });
  await openInterview();

  await pressButton('View report');

  expect(getPathname()).toBe('/reports/report-id');
});

test.each([
  ['expired', 'This interview timed out'],
  ['upload', 'The upload didn’t finish'],
  ['invalid_video', 'A video couldn’t be read'],
  ['scoring', 'Scoring didn’t finish'],
] as const)('explains the failure %s', async (failureReason, title) => {
  stubFinishedInterview({ status: 'failed', failureReason });

  await openInterview();

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('Retry after a scorer failure resumes scoring', async () => {
  const { interview } = stubFinishedInterview({ status: 'failed', failureReason: 'scoring' });
  await openInterview();

  await pressButton('Retry');

  expect(interview.status).toBe('scoring');
});

test.each(['expired', 'invalid_video'] as const)(
  'Retry after the failure %s asks only for the missing answer',
  async (failureReason) => {
    stubFinishedInterview({ status: 'failed', failureReason, answers: createPartialAnswers() });
    await openInterview();

    await pressButton('Retry');
    await advanceTime(100);

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  },
);

test.each(['scoring', 'done', 'failed'] as const)(
  'deletes an interview that is %s',
  async (status) => {
    stubFinishedInterview({ status, failureReason: status === 'failed' ? 'scoring' : null });
    stubApi('deleteInterview', undefined as never);
    await openInterview();
    await pressButton('Delete interview');

    await pressButton('Delete');

    expect(getRequests('deleteInterview')).toHaveLength(1);
  },
);

test('warns that Delete withdraws an application', async () => {
  const company = { id: 'company-id', name: 'Farsail', isVerified: true };
  stubFinishedInterview({ status: 'scoring', company });
  await openInterview();

  await pressButton('Delete interview');

  expect(screen.getByText(/withdraws your application to Farsail/)).toBeOnTheScreen();
});
