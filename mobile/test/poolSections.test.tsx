import type { Company } from '@spotlit/common/api';
import { screen } from '@testing-library/react-native';

import { getRequests, stubApi } from './support/api';
import {
  card,
  downloadedProfile,
  memberProfile,
  outsiderProfile,
  reportOption,
} from './support/pool';
import { getPathname, pressButton, renderRoute } from './support/renderRoute';
import { admin } from './support/users';

beforeEach(() => {
  stubApi('getMyCompany', { name: 'Farsail', downloadQuota: 1 } as Company);
  stubApi('getReport', { ...downloadedProfile.report, id: 'new-report-id', audience: 'candidate' });
});

test('says why a candidate is recommended', async () => {
  const reason = {
    source: 'search',
    matchesPosition: true,
    matchesCity: false,
    minScore: 80,
  } as const;
  stubApi('listRecommendations', [{ card, reason }]);
  await renderRoute('/employer/home', { user: admin });

  expect(await screen.findByText('Matches your search: ICU Nurse · Score 80+')).toBeOnTheScreen();
});

test('says how to get recommendations', async () => {
  stubApi('listRecommendations', []);
  await renderRoute('/employer/home', { user: admin });

  expect(await screen.findByText('Search to get suggestions')).toBeOnTheScreen();
});

test('puts a later report on the card when the candidate asks', async () => {
  const pinnedReport = { ...reportOption, id: 'new-report-id' };
  stubApi('getPoolProfile', memberProfile);
  stubApi('pinPoolReport', () => stubApi('getPoolProfile', { ...memberProfile, pinnedReport }));
  await renderRoute('/reports/new-report-id');

  await pressButton('Put it on my card');

  expect(await screen.findByText('This report is on your card')).toBeOnTheScreen();
  expect(getRequests('pinPoolReport')[0]?.body).toEqual({ reportId: 'new-report-id' });
});

test('takes a candidate outside the pool from a report to the consent form', async () => {
  stubApi('getPoolProfile', outsiderProfile);
  await renderRoute('/reports/new-report-id');

  await pressButton('Set up my card');

  expect(getPathname()).toBe('/pool/edit');
});
