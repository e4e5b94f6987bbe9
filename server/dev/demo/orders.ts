import type { Dependencies } from '../../src/dependencies.ts';
import type { DemoAccounts } from './accounts.ts';

export const seedOrders: (dependencies: Dependencies, accounts: DemoAccounts) => Promise<void> = () =>
  Promise.resolve();
