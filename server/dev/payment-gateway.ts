import type { PaymentGateway } from '../src/adapters/payment-gateway.ts';

export interface FakePaymentGatewayOptions {
  secret: string;
  /** The origin of the server under test, known only once it listens. */
  getServerUrl: () => string;
}

export type FakePaymentGateway = PaymentGateway;

export function createFakePaymentGateway(options: FakePaymentGatewayOptions): FakePaymentGateway {
  return {
    createCharge: (orderId) =>
      Promise.resolve({ paymentUrl: `${options.getServerUrl()}/dev/payments/${orderId}` }),
  };
}
