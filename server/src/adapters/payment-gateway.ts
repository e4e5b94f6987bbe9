export interface Charge {
  /** The page on which the admin pays. */
  paymentUrl: string;
}

/** The outcome of a charge arrives later, at POST /payments/notify. */
export interface PaymentGateway {
  createCharge(orderId: string, amountFen: number): Promise<Charge>;
}
