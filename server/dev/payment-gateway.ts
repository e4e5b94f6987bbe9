import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import type { PaymentGateway } from '../src/adapters/payment-gateway.ts';
import { createSignedHeaders } from '../src/http/signed-request.ts';
import { NotFoundError } from '../src/http/errors.ts';

const NOTIFICATION_DELAY_MS = 1000;

interface FakePaymentGatewayOptions {
  secret: string;
  /** The origin of the server under test, known only once it listens. */
  getServerUrl: () => string;
  /** The origin at which a phone reaches that server. */
  getPublicUrl: () => string;
}

export const PAYMENT_ACTIONS = ['confirm', 'refuse', 'silent'] as const;
export type PaymentAction = (typeof PAYMENT_ACTIONS)[number];

export interface FakeCharge {
  orderId: string;
  amountFen: number;
}

export interface FakePaymentGateway extends PaymentGateway {
  getCharge(transactionId: string): FakeCharge;
  /** After a delay, reports the outcome to POST /payments/notify. `silent` reports nothing. */
  settleCharge(transactionId: string, action: PaymentAction): Promise<void>;
}

export function createFakePaymentGateway(options: FakePaymentGatewayOptions): FakePaymentGateway {
  const charges = new Map<string, FakeCharge>();

  function getCharge(transactionId: string): FakeCharge {
    const charge = charges.get(transactionId);
    if (!charge) throw new NotFoundError('charge');
    return charge;
  }

  return {
    getCharge,
    createCharge(orderId, amountFen) {
      const transactionId = randomUUID();
      charges.set(transactionId, { orderId, amountFen });
      return Promise.resolve({
        paymentUrl: `${options.getPublicUrl()}/dev/payments/${transactionId}`,
      });
    },
    async settleCharge(transactionId, action) {
      if (action === 'silent') return;
      const outcome = action === 'confirm' ? 'paid' : 'refused';
      const body = JSON.stringify({ ...getCharge(transactionId), transactionId, outcome });
      await sleep(NOTIFICATION_DELAY_MS);
      await axios.post(`${options.getServerUrl()}/payments/notify`, body, {
        headers: createSignedHeaders(options.secret, body),
        proxy: false,
      });
    },
  };
}
