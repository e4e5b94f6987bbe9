import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { application, buildPage, position, report, score } from './support/applications';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { recruiter } from './support/users';

const renderApplication = () => renderRoute('/applications/application-1', { user: recruiter });

beforeEach(() => {
  stubApi('getApplication', application);
  stubApi('getReport', report);
  stubApi('getNextApplication', { applicationId: 'application-2' });
  stubApi('listApplicationNotes', buildPage());
  stubApi('decideApplications', []);
});

test('Shortlist shows the decision and who made it', async () => {
  await renderApplication();
  await screen.findByText('Your rating');
  stubApi('getApplication', {
    ...application,
    status: 'shortlisted',
    decidedBy: { id: 'user-1', displayName: 'Daniel Wu' },
  });

  await pressButton('Shortlist');

  expect(await screen.findByText(/Daniel Wu/)).toBeOnTheScreen();
});

test('Undo sends the current version', async () => {
  stubApi('getApplication', { ...application, status: 'rejected', decisionVersion: 2 });
  await renderApplication();

  await pressButton('Undo');

  expect(getRequests('decideApplications')[0]?.body).toEqual({
    changes: [{ applicationId: 'application-1', decision: null, decisionVersion: 2 }],
  });
});

test('a decision made offline fails visibly and is not sent', async () => {
  const { devices } = await renderApplication();
  await screen.findByText('Your rating');
  await devices.network.setOnline(false);

  await pressButton('Reject');

  expect(await screen.findByText(/Reconnect and try again/)).toBeOnTheScreen();
  expect(getRequests('decideApplications')).toEqual([]);
});

test('Next candidate opens the next application', async () => {
  await renderApplication();

  await pressButton('Next candidate');

  expect(getPathname()).toBe('/applications/application-2');
});

test.each([
  [null, 4],
  [4, null],
])('with own rating %s, pressing 4 stars saves %s', async (ownRating, expectedRating) => {
  stubApi('getApplication', { ...application, ownRating });
  await renderApplication();

  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  await advanceTime(0);

  expect(getRequests('rateApplication')[0]?.body).toEqual({ rating: expectedRating });
});

test("shows the candidate's reason for a human review", async () => {
  stubApi('getApplication', {
    ...application,
    isReviewPending: true,
    reviewReason: 'Wrong transcript',
  });
  await renderApplication();

  expect(await screen.findByText('“Wrong transcript”')).toBeOnTheScreen();
});

test('a note that failed to save is retried with the same id and text', async () => {
  stubApiError('addApplicationNote', 500, 'unexpected');
  await renderApplication();
  await pressButton('Add a note');
  await fillField('Note', 'Clear thinker');
  await pressButton('Save');
  await screen.findByText(/Something went wrong/);

  await pressButton('Save');

  const [first, second] = getRequests('addApplicationNote');
  expect(first?.body).toMatchObject({ text: 'Clear thinker' });
  expect(second?.body).toEqual(first?.body);
});

test.each([
  ['invited', 'Not started yet'],
  ['started', 'Interview in progress'],
  ['withdrawn', 'Application withdrawn'],
] as const)('the status %s says why there is no report', async (status, expectedTitle) => {
  stubApi('getApplication', { ...application, status, reportId: null, score: null });
  await renderApplication();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Shortlist' })).toBeNull();
});

test('a candidate who has not started can be called', async () => {
  const phone = '+8613800138000';
  stubApi('getApplication', {
    ...application,
    phone,
    status: 'invited',
    reportId: null,
    score: null,
  });
  const { devices } = await renderApplication();

  await pressButton(/Call/);

  expect(devices.sharing.openLink).toHaveBeenCalledWith('tel:+8613800138000');
});

test("another company's application is not available", async () => {
  stubApiError('getApplication', 404, 'not_found');
  await renderApplication();

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('a new report opens its application', async () => {
  stubApi('listNewReports', buildPage(application));
  await renderRoute('/new-reports', { user: recruiter });

  await pressButton(/Priya Nair/);

  expect(getPathname()).toBe('/applications/application-1');
});

test('a shared report opens the report', async () => {
  const share = {
    id: 'share-1',
    reportId: 'report-1',
    candidateName: 'Priya Nair',
    position,
    score,
    createdAt: report.createdAt,
  };
  stubApi('listSharedReports', buildPage(share));
  await renderRoute('/shared-reports', { user: recruiter });

  await pressButton(/Priya Nair/);

  expect(getPathname()).toBe('/reports/report-1');
});

test.each([
  ['/new-reports', 'Nothing to review'],
  ['/shared-reports', 'No shared reports yet'],
])('%s has an empty state', async (href, expectedTitle) => {
  stubApi('listNewReports', buildPage());
  stubApi('listSharedReports', buildPage());
  await renderRoute(href, { user: recruiter });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
