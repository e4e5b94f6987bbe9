import type { Company, OpeningListItem } from '@spotlit/common/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { beijing, card, createPage, downloadedProfile } from './support/pool';
import { advanceTime, getPathname, pressButton, renderRoute } from './support/renderRoute';
import { admin } from './support/users';

const renderSearch = () => renderRoute('/employer/talent', { user: admin });
const renderProfile = () => renderRoute('/talent/download-id', { user: admin });
const stubQuota = (downloadQuota: number) => stubApi('getMyCompany', { downloadQuota } as Company);
const listSearchQueries = () => getRequests('searchPool').map(({ query }) => query);

async function typeKeyword(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
  await advanceTime(1000);
}

async function submitKeyword(text: string) {
  await typeKeyword(text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceTime(0);
}

beforeEach(() => {
  stubQuota(3);
  stubApi('listCities', [beijing]);
  stubApi('listPositions', []);
  stubApi('searchPool', createPage(card));
  stubApi('downloadCandidate', { downloadId: 'download-id', isCharged: true });
  stubApi('getDownloadedProfile', downloadedProfile);
});

test('labels a partial score on a card', async () => {
  stubApi('searchPool', createPage({ ...card, score: { ...card.score, scoredCount: 2 } }));
  await renderSearch();

  expect(await screen.findByText(/2 of 3/)).toBeOnTheScreen();
});

test('shows the score as a chip on a narrow phone', async () => {
  const window = Dimensions.get('window');
  const getDimensions = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ ...window, width: 320, fontScale: 1 });
  stubApi('searchPool', createPage({ ...card, score: { ...card.score, overall: 82 } }));
  await renderSearch();

  expect(await screen.findByText('82 · Strong')).toBeOnTheScreen();
  getDimensions.mockRestore();
});

test('searches for a keyword only when it is submitted', async () => {
  await renderSearch();

  await typeKeyword('nur');
  await submitKeyword('nurse');

  expect(listSearchQueries()).toEqual([{}, { keyword: 'nurse' }]);
});

test('applies the filters as one search', async () => {
  await renderSearch();
  await pressButton('Filters');

  fireEvent.press(await screen.findByRole('checkbox', { name: '3–5 years' }));
  fireEvent.press(screen.getByRole('radio', { name: '70+' }));
  await pressButton('Show candidates');

  expect(listSearchQueries()).toEqual([{}, { experience: '3-5', minScore: '70' }]);
});

test('clears a search that has no match', async () => {
  stubApi('searchPool', ({ query }) => (query.keyword ? createPage() : createPage(card)));
  await renderSearch();
  await submitKeyword('astronaut');

  await pressButton('Clear search');

  expect(await screen.findByText('Calm on night shifts')).toBeOnTheScreen();
});

test('sends no search while offline', async () => {
  const { devices } = await renderSearch();
  await screen.findByText('Calm on night shifts');
  await devices.network.setOnline(false);

  await submitKeyword('nurse');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(listSearchQueries()).toEqual([{}]);
});

test('opens the profile after a confirmed download', async () => {
  await renderSearch();

  await pressButton('Download');
  await pressButton('Use 1 download');

  await waitFor(() => expect(getPathname()).toBe('/talent/download-id'));
});

test('prompts Buy quota at quota 0, without a request', async () => {
  stubQuota(0);
  await renderSearch();
  await screen.findByRole('button', { name: '0 downloads left' });

  await pressButton('Download');

  expect(await screen.findByRole('button', { name: 'Buy quota' })).toBeOnTheScreen();
  expect(getRequests('downloadCandidate')).toEqual([]);
});

test('prompts Buy quota when a colleague has spent the last download', async () => {
  stubApiError('downloadCandidate', 409, 'quota_exhausted');
  await renderSearch();

  await pressButton('Download');
  await pressButton('Use 1 download');

  expect(await screen.findByRole('button', { name: 'Buy quota' })).toBeOnTheScreen();
});

test('removes the card of a candidate who has left', async () => {
  stubApiError('downloadCandidate', 404, 'pool_card_unavailable');
  await renderSearch();
  await pressButton('Download');
  stubApi('searchPool', createPage());

  await pressButton('Use 1 download');

  expect(await screen.findByText(/You weren’t charged/)).toBeOnTheScreen();
  expect(await screen.findByText('Nobody is in the pool yet')).toBeOnTheScreen();
});

test('opens a saved candidate', async () => {
  stubApi('listSavedCandidates', createPage(downloadedProfile));
  await renderRoute('/talent/saved', { user: admin });

  await pressButton(/Lin Yue/);

  expect(getPathname()).toBe('/talent/download-id');
});

test('points to search when nobody is saved', async () => {
  stubApi('listSavedCandidates', createPage());
  await renderRoute('/talent/saved', { user: admin });

  await pressButton('Search the talent pool');

  expect(getPathname()).toBe('/employer/talent');
});

test('shows the resume of a downloaded candidate', async () => {
  await renderProfile();

  fireEvent.press(await screen.findByRole('radio', { name: 'Resume' }));

  expect(screen.getByText('Nine years in intensive care.')).toBeOnTheScreen();
});

test('explains why a snapshot has no videos', async () => {
  stubApi('getDownloadedProfile', { ...downloadedProfile, hasVideoAccess: false, cardId: null });
  await renderProfile();

  expect(await screen.findByText('Videos are no longer available')).toBeOnTheScreen();
});

test('invites the candidate to an opening that still accepts candidates', async () => {
  const opening = { title: 'Night Nurse', city: beijing };
  const openings = [
    { ...opening, id: 'expired-id', isAccepting: false },
    { ...opening, id: 'opening-id', isAccepting: true },
  ];
  stubApi('listOpenings', createPage(...(openings as OpeningListItem[])));
  stubApi('inviteCandidates', { sentCount: 1, invitations: [] });
  await renderProfile();

  await pressButton('Invite to interview');
  await pressButton('Send invitation');

  expect(await screen.findByText('Invitation sent by SMS')).toBeOnTheScreen();
  expect(getRequests('inviteCandidates')).toMatchObject([
    {
      path: { openingId: 'opening-id' },
      body: { invitees: [{ phone: '+8613800138000', name: 'Lin Yue' }] },
    },
  ]);
});
