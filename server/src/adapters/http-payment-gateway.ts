import axios from 'axios';
import { z } from 'zod';
import type { PaymentGateway } from './payment-gateway.ts';
import { createSignedHeaders } from '../http/signed-request.ts';

interface HttpPaymentGatewayOptions {
  url: string;
  secret: string;
  notifyUrl: string;
}

const CHARGE_TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 64 * 1024;

const ChargeResponse = z.object({ paymentUrl: z.url({ protocol: /^https?$/ }) });

/** docs/payments.md specifies the protocol. */
export function createHttpPaymentGateway(options: HttpPaymentGatewayOptions): PaymentGateway {
  return {
    async createCharge(orderId, amountFen) {
      const body = JSON.stringify({ orderId, amountFen, notifyUrl: options.notifyUrl });
      const response = await axios.post(options.url, body, {
        headers: createSignedHeaders(options.secret, body),
        timeout: CHARGE_TIMEOUT_MS,
        maxRedirects: 0,
        maxContentLength: MAX_RESPONSE_BYTES,
      });
      return ChargeResponse.parse(response.data);
    },
  };
}
