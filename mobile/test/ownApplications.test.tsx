import { screen } from '@testing-library/react-native';

import { getRequests, stubApi } from './support/api';
import { buildPage, company, ownApplication, report } from './support/applications';
import {
  advanceTime,
  emitChange,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';

describe('the candidate’s applications', () => {
  test('without applications, offers to enter an invite code', async () => {
    stubApi('listOwnApplications', buildPage());
    await renderRoute('/my-applications');

    expect(await screen.findByRole('button', { name: 'Enter invite code' })).toBeOnTheScreen();
  });

  test('a decision arrives without a refresh', async () => {
    stubApi('listOwnApplications', buildPage(ownApplication));
    await renderRoute('/my-applications');
    await screen.findByText('Under review');
    stubApi('listOwnApplications', buildPage({ ...ownApplication, status: 'rejected' }));

    await emitChange('applications');

    expect(await screen.findByText('Not selected')).toBeOnTheScreen();
  });

  test('an unfinished application resumes its interview', async () => {
    stubApi(
      'listOwnApplications',
      buildPage({ ...ownApplication, status: 'started', reportId: null }),
    );
    await renderRoute('/my-applications');

    await pressButton(/Senior Backend Developer/);

    expect(getPathname()).toBe('/interviews/interview-1');
  });
});

describe("the candidate's report", () => {
  const northwind = { id: 'company-2', name: 'Northwind', isVerified: false };

  async function searchCompanies() {
    await renderRoute('/reports/report-1');
    await pressButton(/Share to employer/);
    await fillField('Company name or credit code', 'r');
    await advanceTime(500);
  }

  beforeEach(() => {
    stubApi('getReport', { ...report, audience: 'candidate' });
    stubApi('getOwnApplication', ownApplication);
    stubApi('listReportShares', []);
    stubApi(
      'searchShareRecipients',
      [company, northwind].map((summary) => ({
        ...summary,
        industry: 'internet' as const,
        creditCodeSuffix: '2860',
      })),
    );
  });

  test('the header opens the share picker', async () => {
    await renderRoute('/reports/report-1');

    await pressButton('Send this report to an employer');

    expect(await screen.findByLabelText('Company name or credit code')).toBeOnTheScreen();
  });

  test('sends a request for human review with its reason', async () => {
    await renderRoute('/reports/report-1');
    await pressButton(/Request human review/);
    await fillField(/Your note/, 'Wrong transcript');

    await pressButton('Send request');

    expect(getRequests('requestHumanReview')[0]?.body).toEqual({ reason: 'Wrong transcript' });
  });

  test('does not offer a second request', async () => {
    stubApi('getOwnApplication', { ...ownApplication, reviewRequestedAt: report.createdAt });
    await renderRoute('/reports/report-1');

    expect(await screen.findByText('Human review requested')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Request human review/ })).toBeNull();
  });

  test('the picker labels an unverified company', async () => {
    await searchCompanies();

    expect(await screen.findByRole('button', { name: /Northwind/ })).toHaveTextContent(
      /Unverified/,
    );
  });

  test("the opening's own company cannot be picked", async () => {
    await searchCompanies();

    expect(await screen.findByRole('button', { name: /Already has this report/ })).toBeDisabled();
  });

  test('shares only after a confirmation', async () => {
    await searchCompanies();
    await pressButton(/Northwind/);
    expect(getRequests('shareReport')).toEqual([]);

    await pressButton('Share');

    expect(getRequests('shareReport')[0]?.path.companyId).toBe('company-2');
  });

  test('revokes a share', async () => {
    stubApi('listReportShares', [{ company: northwind, createdAt: report.createdAt }]);
    await renderRoute('/reports/report-1');
    await pressButton('Stop sharing with Northwind');

    await pressButton('Stop sharing');

    expect(getRequests('revokeReportShare')[0]?.path.companyId).toBe('company-2');
  });
});
