import type { ConsentRequest } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { checkOrder, consentRequest, positionTitle, prices } from './support/orders';
import { getPathname, pressButton, renderRoute } from './support/renderRoute';
import { admin } from './support/users';

function renderEmployerRoute(href: string) {
  stubApi('getPrices', prices);
  return renderRoute(href, { user: admin });
}

function renderReceivedRequest(changes: Partial<ConsentRequest> = {}) {
  stubApi('getConsentRequest', { ...consentRequest, ...changes });
  stubApi('answerConsentRequest', undefined);
  return renderRoute('/consents/request-id');
}

describe('Background check', () => {
  test('requests consent for the linked candidate and the selected checks', async () => {
    stubApi('listCheckCandidates', [
      {
        id: 'candidate-id',
        name: 'Lin Yue',
        source: 'applicant',
        positionId: 'position-id',
        positionTitle,
      },
    ]);
    stubApi('requestConsent', consentRequest);
    await renderEmployerRoute('/services/background-check?candidateId=candidate-id');
    await screen.findByText('Lin Yue');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Education' }));

    await pressButton('Request consent');

    expect(getRequests('requestConsent')[0]?.body).toMatchObject({
      candidateId: 'candidate-id',
      positionId: 'position-id',
      checkTypes: ['identity', 'education'],
    });
  });

  test('marks a granted request that still needs its order', async () => {
    const request: ConsentRequest = { ...consentRequest, status: 'granted', isOrdered: false };
    stubApi('listSentConsentRequests', { items: [request], nextCursor: null });
    await renderEmployerRoute('/consents');

    expect(await screen.findByText(/^Order by /)).toBeOnTheScreen();
  });

  test('needs a candidate', async () => {
    await renderEmployerRoute('/services/background-check');

    await pressButton('Request consent');

    expect(await screen.findByText('Choose a candidate')).toBeOnTheScreen();
  });

  test('explains that consent is needed', async () => {
    stubApi('getSentConsentRequest', consentRequest);
    stubApiError('placeBackgroundCheck', 409, 'consent_required');
    await renderEmployerRoute('/consents/request-id');

    await pressButton('Submit order');

    expect(await screen.findByText(/consent is needed/)).toBeOnTheScreen();
  });

  test('continues to Payment once consent is granted', async () => {
    stubApi('getSentConsentRequest', { ...consentRequest, status: 'granted' });
    stubApi('placeBackgroundCheck', checkOrder);
    await renderEmployerRoute('/consents/request-id');

    await pressButton('Submit order');

    expect(getPathname()).toBe('/orders/order-id/payment');
  });
});

describe('Outsourced recruiting', () => {
  test('prices by headcount', async () => {
    await renderEmployerRoute('/services/outsourcing');

    await pressButton('Increase Headcount');

    expect(screen.getByText('¥4,000')).toBeOnTheScreen();
  });

  test('needs a channel', async () => {
    await renderEmployerRoute('/services/outsourcing');

    await pressButton('Continue to payment');

    expect(await screen.findByText('Choose at least one channel')).toBeOnTheScreen();
  });
});

describe("the candidate's consent screen", () => {
  test('grants consent', async () => {
    await renderReceivedRequest();

    await pressButton('I agree');

    expect(getRequests('answerConsentRequest')[0]?.body).toEqual({ answer: 'granted' });
  });

  test('revokes only after a confirmation', async () => {
    await renderReceivedRequest({ status: 'granted' });
    await pressButton('Withdraw consent');
    expect(getRequests('answerConsentRequest')).toEqual([]);

    await pressButton('Withdraw');

    expect(getRequests('answerConsentRequest')[0]?.body).toEqual({ answer: 'revoked' });
  });

  test('warns about an unverified company', async () => {
    await renderReceivedRequest({ company: { ...consentRequest.company, isVerified: false } });

    expect(await screen.findByText(/hasn’t verified this company/)).toBeOnTheScreen();
  });

  test('offers no answer to an expired request', async () => {
    await renderReceivedRequest({ status: 'expired' });

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I agree' })).toBeNull();
  });

  test('says what a declined request means', async () => {
    await renderReceivedRequest({ status: 'declined' });

    expect(await screen.findByText('You declined, so nothing is checked.')).toBeOnTheScreen();
  });

  test('explains an empty list', async () => {
    stubApi('listConsentRequests', { items: [], nextCursor: null });
    await renderRoute('/consents');

    expect(await screen.findByText(/only after you agree here/)).toBeOnTheScreen();
  });
});
