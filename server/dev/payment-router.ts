import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/validation.ts';
import {
  PAYMENT_ACTIONS,
  type FakeCharge,
  type FakePaymentGateway,
  type PaymentAction,
} from './payment-gateway.ts';

const PaymentForm = z.object({ action: z.enum(PAYMENT_ACTIONS) });

const RESULT_MESSAGES: Record<PaymentAction, string> = {
  confirm: 'Payment confirmed. You can return to Spotlit.',
  refuse: 'Payment refused. You can return to Spotlit.',
  silent: 'No notification was sent. The order stays pending until it expires.',
};

const ACTION_FORM = `<form method="post">
  <button name="action" value="confirm">Confirm payment</button>
  <button name="action" value="refuse">Refuse payment</button>
  <button name="action" value="silent">Stay silent</button>
</form>`;

const STYLE = `
  body { margin: 0; padding: 48px 20px; background: #f3f4f6; color: #111827; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 360px; margin: auto; padding: 28px 24px; border-radius: 16px; background: #fff; text-align: center; }
  h1 { margin: 8px 0; font-size: 40px; }
  small { color: #4b5563; }
  form { display: grid; gap: 12px; margin-top: 28px; }
  button { height: 48px; border: 1px solid #d1d5db; border-radius: 10px; background: #fff; color: inherit; font: inherit; font-weight: 600; }
  button:first-child { border-color: #047857; background: #047857; color: #fff; }`;

function renderPage({ orderId, amountFen }: FakeCharge, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test payment</title>
<style>${STYLE}</style>
<main>
  <small>Test payment service. No money moves.</small>
  <h1>¥${(amountFen / 100).toFixed(2)}</h1>
  <small>Order ${orderId}</small>
  ${content}
</main>
</html>`;
}

/** The payment page of the fake gateway. */
export function createPaymentRouter(gateway: FakePaymentGateway): Router {
  return Router()
    .get('/payments/:transactionId', (request, response) => {
      response.send(renderPage(gateway.getCharge(request.params.transactionId), ACTION_FORM));
    })
    .post('/payments/:transactionId', urlencoded(), async (request, response) => {
      const { transactionId } = request.params;
      const { action } = parseInput(PaymentForm, request.body, 'body');
      await gateway.settleCharge(transactionId, action);
      response.send(
        renderPage(
          gateway.getCharge(transactionId),
          `<p role="status">${RESULT_MESSAGES[action]}</p>`,
        ),
      );
    });
}
