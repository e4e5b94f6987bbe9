import type { Analytics } from '@spotlit/common/api';
import { computeFunnelStages } from '@spotlit/common/applications/charts';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { application, position } from './support/applications';
import { advanceTime, renderRoute } from './support/renderRoute';
import { recruiter } from './support/users';

const EMPTY_FUNNEL = { invited: 0, started: 0, completed: 0, shortlisted: 0 };

const analytics: Analytics = {
  opening: application.opening,
  position,
  positionOpeningCount: 2,
  funnel: { invited: 10, started: 8, completed: 4, shortlisted: 1 },
  completeCount: 3,
  partialCount: 1,
  typedCount: 0,
  flaggedCount: 0,
  averageScore: 74,
  histogram: [
    { minScore: 60, maxScore: 69, count: 1 },
    { minScore: 70, maxScore: 79, count: 2 },
  ],
  competencyAverages: [{ competency: 'teamwork', score: 71, reportCount: 3 }],
};

async function renderAnalytics(overrides: Partial<Analytics> = {}) {
  stubApi('getAnalytics', { ...analytics, ...overrides });
  await renderRoute('/openings/opening-1/analytics', { user: recruiter });
}

test('the histogram has a text alternative', async () => {
  await renderAnalytics();

  expect(
    await screen.findByLabelText('60 to 69: 1 candidate; 70 to 79: 2 candidates'),
  ).toBeOnTheScreen();
});

test('says that partial scores are left out', async () => {
  await renderAnalytics();

  expect(await screen.findByText(/1 partly scored report is left out/)).toBeOnTheScreen();
});

test("switches to all of the position's openings", async () => {
  await renderAnalytics();

  fireEvent.press(await screen.findByRole('radio', { name: 'Same role (2)' }));
  await advanceTime(0);

  expect(getRequests('getAnalytics').at(-1)?.query).toEqual({ scope: 'position' });
});

test('without scores, shows only the funnel', async () => {
  await renderAnalytics({ completeCount: 0, averageScore: null });

  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
  expect(screen.getByText('Funnel')).toBeOnTheScreen();
});

test('without applicants, offers to invite some', async () => {
  await renderAnalytics({ funnel: EMPTY_FUNNEL });

  expect(await screen.findByRole('button', { name: 'Invite candidates' })).toBeOnTheScreen();
});

test('offers Retry after a failure', async () => {
  stubApiError('getAnalytics', 400, 'unexpected');
  await renderRoute('/openings/opening-1/analytics', { user: recruiter });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('each conversion is of the previous stage', () => {
  const stages = computeFunnelStages(analytics.funnel);

  expect(stages.map(({ conversion }) => conversion)).toEqual([null, 0.8, 0.5, 0.25]);
});

test('an empty funnel has bars of length 0', () => {
  expect(computeFunnelStages(EMPTY_FUNNEL).map(({ fraction }) => fraction)).toEqual([0, 0, 0, 0]);
});
