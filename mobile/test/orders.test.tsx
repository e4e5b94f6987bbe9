import type { Order } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { checkOrder, outsourcingOrder, prices, quotaOrder, TIME } from './support/orders';
import {
  advanceTime,
  emitChange,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { admin, expert, recruiter } from './support/users';

const EXPIRED = { status: 'cancelled', cancellationReason: 'expired', cancelledAt: TIME } as const;

function renderPayment(order: Order, user = admin) {
  stubApi('getOrder', order);
  return renderRoute('/orders/order-id/payment', { user });
}

function renderOrder(order: Order) {
  stubApi('getOrder', order);
  return renderRoute('/orders/order-id', { user: admin });
}

function renderExpertOrder(order: Order) {
  stubApi('getExpertOrder', { ...order, candidatePhone: null });
  return renderRoute('/expert-orders/order-id', { user: expert });
}

describe('Buy quota', () => {
  test('orders the selected pack at the displayed price', async () => {
    stubApi('getPrices', prices);
    stubApi('placeQuotaOrder', quotaOrder);
    await renderRoute('/quota', { user: admin });

    fireEvent.press(await screen.findByRole('radio', { name: /50 downloads/ }));
    await pressButton('Continue to payment');

    expect(getRequests('placeQuotaOrder')[0]?.body).toMatchObject({
      pack: 'quota_50',
      amountFen: 39_900,
    });
  });

  test('reloads the prices when the server says that they changed', async () => {
    stubApi('getPrices', prices);
    stubApiError('placeQuotaOrder', 409, 'price_changed');
    await renderRoute('/quota', { user: admin });
    await screen.findByText('Choose a pack');
    stubApi('getPrices', {
      ...prices,
      quotaPacks: [{ code: 'quota_10', downloadCount: 10, amountFen: 12_000 }],
    });

    await pressButton('Continue to payment');

    expect(await screen.findAllByText('¥120')).toHaveLength(2);
  });

  test('offers Retry if the prices fail to load', async () => {
    stubApiError('getPrices', 400, 'unexpected');
    await renderRoute('/quota', { user: admin });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('Payment', () => {
  test.each<[string, Partial<Order>]>([
    ['Ready to pay', {}],
    ['Waiting for confirmation', { isPaymentStarted: true }],
    ['Payment failed', { isPaymentRefused: true }],
    ['Payment received', { status: 'paid', paidAt: TIME }],
    ['Order cancelled', EXPIRED],
  ])('shows "%s"', async (title, changes) => {
    await renderPayment({ ...quotaOrder, ...changes });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('tells a recruiter that the admins were notified, without a Pay button', async () => {
    await renderPayment(quotaOrder, recruiter);

    expect(await screen.findByText(/admins have been notified/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pay ¥99' })).toBeNull();
  });

  test("opens the gateway's page", async () => {
    stubApi('startPayment', { paymentUrl: 'https://pay.example/1' });
    const { devices } = await renderPayment(quotaOrder);

    await pressButton('Pay ¥99');

    expect(devices.sharing.openLink).toHaveBeenCalledWith('https://pay.example/1');
  });

  test('disables Pay while offline', async () => {
    const { devices } = await renderPayment(quotaOrder);
    await screen.findByText('Ready to pay');

    await devices.network.setOnline(false);

    expect(screen.getByRole('button', { name: 'Pay ¥99' })).toBeDisabled();
  });

  test('counts down', async () => {
    await renderPayment(quotaOrder);
    await screen.findByText('Ready to pay');

    await advanceTime(5000);

    expect(screen.getByText(/^29:5\d left to pay$/)).toBeOnTheScreen();
  });

  test('refetches the order when the countdown ends', async () => {
    await renderPayment({ ...quotaOrder, remainingPaymentSec: 3 });
    await screen.findByText('Ready to pay');
    stubApi('getOrder', { ...quotaOrder, ...EXPIRED });

    await advanceTime(5000);

    expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  });

  test('shows the confirmation when it arrives', async () => {
    await renderPayment(quotaOrder);
    await screen.findByText('Ready to pay');
    stubApi('getOrder', { ...quotaOrder, status: 'paid', paidAt: TIME });

    await emitChange('orders');

    expect(await screen.findByText('10 downloads added to your quota.')).toBeOnTheScreen();
  });

  test('Order again opens the form when the consent no longer applies', async () => {
    stubApiError('repeatOrder', 409, 'consent_required');
    await renderPayment({ ...checkOrder, ...EXPIRED });

    await pressButton('Order again');

    expect(getPathname()).toBe('/services/background-check');
  });
});

describe('Orders', () => {
  test('an empty list leads to Services', async () => {
    stubApi('listOrders', { items: [], nextCursor: null });
    await renderRoute('/orders', { user: admin });

    await pressButton('Browse services');

    expect(getPathname()).toBe('/services');
  });

  test('opens a delivered report', async () => {
    const report = { name: 'report.pdf', contentType: 'application/pdf', byteCount: 9, url: '/r' };
    const { devices } = await renderOrder({
      ...checkOrder,
      status: 'delivered',
      deliveredAt: TIME,
      report,
    });

    await pressButton('Open report');

    expect(devices.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'report.pdf' }),
    );
  });

  test('says that a report is withheld', async () => {
    await renderOrder({
      ...checkOrder,
      status: 'delivered',
      deliveredAt: TIME,
      isConsentRevoked: true,
    });

    expect(await screen.findByText('Report withheld')).toBeOnTheScreen();
  });

  test('leads from a withdrawn consent to a new request', async () => {
    await renderOrder({ ...checkOrder, ...EXPIRED, isConsentRevoked: true });

    await pressButton('Send a new request');

    expect(getPathname()).toBe('/services/background-check');
  });

  test('shows a refund that is due', async () => {
    await renderOrder({
      ...quotaOrder,
      ...EXPIRED,
      refunds: [{ id: 'refund-id', amountFen: 9900, refundedAt: null }],
    });

    expect(await screen.findByText('¥99 will be refunded')).toBeOnTheScreen();
  });

  test('marks only the channels that have no posting', async () => {
    await renderOrder({
      ...outsourcingOrder,
      updates: [
        {
          id: 'update-id',
          kind: 'posting',
          channel: 'liepin',
          url: null,
          text: '',
          candidateName: null,
          createdAt: TIME,
        },
      ],
    });

    expect(await screen.findAllByText('Not posted yet')).toHaveLength(1);
  });
});

describe("the expert's order screen", () => {
  test('posts a candidate', async () => {
    stubApi('postOrderUpdate', undefined);
    await renderExpertOrder(outsourcingOrder);
    await pressButton('Post progress');
    fireEvent.press(await screen.findByRole('radio', { name: 'Candidate' }));
    await fillField('Candidate’s name', 'Xu Jiaming');

    await pressButton('Post');

    expect(getRequests('postOrderUpdate')[0]?.body).toEqual({
      kind: 'candidate',
      candidateName: 'Xu Jiaming',
      text: '',
    });
  });

  test('refuses an oversized report before uploading it', async () => {
    const { devices } = await renderExpertOrder(checkOrder);
    devices.files.pickDocument.mockResolvedValue({
      location: 'a',
      name: 'a.pdf',
      mimeType: 'application/pdf',
      size: 21 * 2 ** 20,
    });

    await pressButton('Deliver report');

    expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
  });
});
