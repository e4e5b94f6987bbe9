import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/validation.ts';
import { parsePhone } from '../src/modules/accounts/phone.ts';
import type { FakeSmsSender } from './fakes.ts';

const SmsQuery = z.object({ phone: z.string().optional() });

export function createSmsRouter(smsSender: FakeSmsSender): Router {
  return Router().get('/sms-messages', (request, response) => {
    const { phone } = parseInput(SmsQuery, request.query, 'query');
    const messages = smsSender.listMessages(phone ? parsePhone(phone) : undefined);
    response.json(messages.map(({ text }) => ({ text })));
  });
}
