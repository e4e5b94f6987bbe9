import axios from 'axios';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { PaymentGateway } from './payment-gateway.ts';

interface HttpPaymentGatewayOptions {
  url: string;
  secret: string;
  notifyUrl: string;
}

const CHARGE_TIMEOUT_MS = 8000;

const ChargeResponse = z.object({ paymentUrl: z.url({ protocol: /^https?$/ }) });

export function createHttpPaymentGateway(options: HttpPaymentGatewayOptions): PaymentGateway {
  return {
    async createCharge(orderId, amountFen) {
      const body = JSON.stringify({ orderId, amountFen, notifyUrl: options.notifyUrl });
      const sentAt = new Date();
      const response = await axios.post(options.url, body, {
        headers: {
          'content-type': 'application/json',
          'webhook-id': orderId,
          'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
          'webhook-signature': new Webhook(options.secret).sign(orderId, sentAt, body),
        },
        timeout: CHARGE_TIMEOUT_MS,
        maxRedirects: 0,
      });
      return ChargeResponse.parse(response.data);
    },
  };
}
