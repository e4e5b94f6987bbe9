import { screen } from '@testing-library/react-native';

import { stubApi } from './support/api';
import { buildPage } from './support/applications';
import { consentRequest, quotaOrder } from './support/orders';
import { advanceTime, getPathname, pressButton, renderRoute } from './support/renderRoute';
import { admin, recruiter } from './support/users';

/** Returns the tab once its queries have settled. */
async function findTab(name: string) {
  await advanceTime(100);
  return screen.getByRole('tab', { name });
}

describe('a consent request', () => {
  test('opens from Home while it is pending', async () => {
    stubApi('listConsentRequests', buildPage(consentRequest));
    await renderRoute('/home');

    await pressButton(/A company asks to check your background/);

    expect(getPathname()).toBe(`/consents/${consentRequest.id}`);
  });

  test('counts on the Me tab only while it is pending', async () => {
    stubApi(
      'listConsentRequests',
      buildPage(consentRequest, { ...consentRequest, id: 'answered-id', status: 'granted' }),
    );
    await renderRoute('/me');

    expect(await findTab('Me')).toHaveTextContent(/1/);
  });
});

describe('an unpaid order', () => {
  beforeEach(() => stubApi('listOrders', buildPage(quotaOrder)));

  test('counts on the Company tab of an admin', async () => {
    await renderRoute('/employer/home', { user: admin });

    expect(await findTab('Company')).toHaveTextContent(/1/);
  });

  test('does not count for a recruiter, who cannot pay', async () => {
    await renderRoute('/employer/home', { user: recruiter });

    expect(await findTab('Company')).not.toHaveTextContent(/1/);
  });
});
