import type { InterviewSummary } from '@spotlit/common/api';
import { screen } from '@testing-library/react-native';

import { stubApi, stubApiError } from './support/api';
import { getPathname, pressButton, renderRoute } from './support/renderRoute';
import { buildInterviewSummary, completeScore, nursePosition } from './support/reports';

const buildUnfinished = (overrides: Partial<InterviewSummary>) =>
  buildInterviewSummary({ reportId: null, score: null, ...overrides });

function stubInterviews(interviews: InterviewSummary[]) {
  stubApi('listInterviews', ({ query: { filter } }) => ({
    items: interviews.filter(
      ({ status }) => !filter || (status === 'done') === (filter === 'done'),
    ),
    nextCursor: null,
  }));
}

describe('Home', () => {
  test('prompts a new candidate to start', async () => {
    stubInterviews([]);

    await renderRoute('/home');

    expect(await screen.findByText('Start your first interview')).toBeOnTheScreen();
  });

  test('does not call a candidate new when the reports fail to load', async () => {
    stubApiError('listInterviews', 400, 'invalid_request');

    await renderRoute('/home');

    expect(await screen.findByText('Ready for another round?')).toBeOnTheScreen();
  });

  test('resumes an unfinished interview', async () => {
    stubInterviews([buildUnfinished({ status: 'in_progress' })]);
    await renderRoute('/home');

    await pressButton('Continue interview');

    expect(getPathname()).toBe('/interviews/interview-id');
  });

  test('offers practice for the weakest competency', async () => {
    stubInterviews([buildInterviewSummary()]);
    const focus = { competency: 'planning', score: 46, position: nursePosition };
    stubApi('getCoachingProgress', { overall: null, competencies: [], focus });

    await renderRoute('/home');

    expect(await screen.findByRole('heading', { name: 'Planning' })).toBeOnTheScreen();
  });

  test('counts unread notifications on the bell', async () => {
    stubApi('countUnreadNotifications', { unreadCount: 3 });

    await renderRoute('/home');

    expect(
      await screen.findByRole('button', { name: 'Notifications, 3 unread' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Positions', '/positions'],
    ['Reports', '/reports'],
    ['Courses', '/courses'],
    ['Resume', '/resume'],
    ['Chat', '/threads'],
    ['Invite code', '/invite'],
  ])('the %s tile opens %s', async (name, expected) => {
    await renderRoute('/home');

    await pressButton(name);

    expect(getPathname()).toBe(expected);
  });
});

describe('Reports tab', () => {
  test.each([
    [{ status: 'created' }, 'Not started'],
    [{ status: 'in_progress' }, 'In progress'],
    [{ status: 'uploading' }, 'Uploading'],
    [{ status: 'scoring' }, 'Scoring'],
    [{ status: 'failed', failureReason: 'scoring' }, 'Scoring failed · tap to retry'],
  ])('labels the interview %j', async (interview, expected) => {
    stubInterviews([buildUnfinished(interview)]);

    await renderRoute('/reports');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('labels a partial score', async () => {
    stubInterviews([buildInterviewSummary({ score: { ...completeScore, scoredCount: 2 } })]);

    await renderRoute('/reports');

    expect(await screen.findByText('Scored 2 of 3')).toBeOnTheScreen();
  });

  test('loads the next page', async () => {
    const older = buildInterviewSummary({ id: 'older-id', opening: { id: 'a', title: 'Older' } });
    stubApi('listInterviews', ({ query }) =>
      query.cursor
        ? { items: [older], nextCursor: null }
        : { items: [buildInterviewSummary()], nextCursor: 'next' },
    );

    await renderRoute('/reports');

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  test('leads to the picker when empty', async () => {
    stubInterviews([]);
    await renderRoute('/reports');

    await pressButton('Start your first interview');

    expect(getPathname()).toBe('/positions');
  });
});
