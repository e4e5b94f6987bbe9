import type { ApplicationSummary } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError, stubApiPending } from './support/api';
import { application, buildPage, overview, score } from './support/applications';
import {
  advanceTime,
  emitChange,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { recruiter } from './support/users';

const rejected: ApplicationSummary = {
  ...application,
  id: 'application-2',
  name: 'Marcus Tan',
  status: 'rejected',
  decisionVersion: 3,
};

const renderCandidates = () => renderRoute('/openings/opening-1', { user: recruiter });
const getLastQuery = () => getRequests('listApplications').at(-1)?.query;

async function pressCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  await advanceTime(0);
}

beforeEach(() => {
  stubApi('getApplicationOverview', overview);
  stubApi('listApplications', buildPage(application, rejected));
});

test('shows a skeleton while loading', async () => {
  stubApiPending('listApplications');
  await renderCandidates();

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after a failure', async () => {
  stubApiError('listApplications', 400, 'unexpected');
  await renderCandidates();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an empty opening offers to invite candidates', async () => {
  stubApi('listApplications', buildPage());
  await renderCandidates();

  expect(await screen.findByRole('button', { name: 'Invite candidates' })).toBeOnTheScreen();
});

test('a row says that its score is partial', async () => {
  stubApi('listApplications', buildPage({ ...application, score: { ...score, scoredCount: 2 } }));
  await renderCandidates();

  expect(await screen.findByText(/scored 2 of 3/i)).toBeOnTheScreen();
});

test('an invitation without a name shows its number', async () => {
  stubApi('listApplications', buildPage({ ...application, name: null }));
  await renderCandidates();

  expect(await screen.findByText('+86 138 0013 8000')).toBeOnTheScreen();
});

test('a new report arrives without a refresh', async () => {
  await renderCandidates();
  await screen.findByText('Priya Nair');
  stubApi('listApplications', buildPage({ ...application, name: 'Ethan Park' }));

  await emitChange('applications');

  expect(await screen.findByText('Ethan Park')).toBeOnTheScreen();
});

test('sends the search to the server', async () => {
  await renderCandidates();

  await fillField('Name or phone', ' 王 ');
  await advanceTime(500);

  expect(getLastQuery()).toEqual({ search: '王' });
});

test('sends the sort order and minimum score to the server', async () => {
  await renderCandidates();

  await pressButton('Sort and filter');
  fireEvent.press(await screen.findByRole('radio', { name: 'Newest' }));
  fireEvent.press(screen.getByRole('radio', { name: '70+' }));
  await advanceTime(0);

  expect(getLastQuery()).toEqual({ sort: 'newest', minScore: '70' });
});

test('a filter that matches nobody can be cleared', async () => {
  stubApi('listApplications', ({ query }) =>
    query.humanReview ? buildPage() : buildPage(application),
  );
  await renderCandidates();
  await pressCheckbox('Human review 1');

  await pressButton('Clear filters');

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});

test('a row opens its report with the filter for Next candidate', async () => {
  await renderCandidates();
  await pressCheckbox('To review 1');

  await pressButton(/Priya Nair/);

  expect(getPathname()).toBe('/applications/application-1');
  expect(getRequests('getNextApplication')[0]?.query).toEqual({ status: 'completed' });
});

test.each(['Name', '\uFEFFName'])('exports %j with one byte order mark', async (csv) => {
  stubApi('exportApplications', csv as never);
  const { devices } = await renderCandidates();

  await pressButton('Export as CSV');

  expect(devices.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'text/csv', content: '\uFEFFName' }),
  );
});

describe('bulk decisions', () => {
  beforeEach(async () => {
    stubApi('decideApplications', [
      { applicationId: 'application-1', decision: 'shortlisted', decisionVersion: 1 },
      { applicationId: 'application-2', decision: 'shortlisted', decisionVersion: 4 },
    ]);
    await renderCandidates();
    await pressButton('Select candidates');
    await pressButton('Select all');
  });

  test('sends the versions that were on screen at selection', async () => {
    stubApi('listApplications', buildPage(application, { ...rejected, decisionVersion: 9 }));
    await emitChange('applications');

    await pressButton('Shortlist');

    expect(getRequests('decideApplications')[0]?.body).toMatchObject({
      changes: [{ decisionVersion: 0 }, { decisionVersion: 3 }],
    });
  });

  test('Undo restores each earlier decision', async () => {
    await pressButton('Shortlist');

    await pressButton('Undo');

    expect(getRequests('decideApplications')[1]?.body).toEqual({
      changes: [
        { applicationId: 'application-1', decision: null, decisionVersion: 1 },
        { applicationId: 'application-2', decision: 'rejected', decisionVersion: 4 },
      ],
    });
  });

  test('rejecting asks first', async () => {
    await pressButton('Reject');

    expect(await screen.findByText('Reject 2 candidates?')).toBeOnTheScreen();
    expect(getRequests('decideApplications')).toEqual([]);
  });

  test('a conflict names the candidate', async () => {
    stubApiError('decideApplications', 409, 'decision_conflict', { name: 'Marcus Tan' });

    await pressButton('Shortlist');

    expect(await screen.findByText(/changed the decision on Marcus Tan/)).toBeOnTheScreen();
  });

  test('changing the filter clears the selection', async () => {
    await pressCheckbox('To review 1');

    expect(await screen.findByText('0 selected')).toBeOnTheScreen();
  });
});
