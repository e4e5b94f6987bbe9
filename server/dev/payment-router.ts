import { Router } from 'express';
import type { FakePaymentGateway } from './payment-gateway.ts';

export const createPaymentRouter: (gateway: FakePaymentGateway) => Router = () => Router();
