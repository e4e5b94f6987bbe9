import type { Dependencies } from '../../src/dependencies.ts';
import type { DemoAccounts } from './accounts.ts';

export const seedPool: (dependencies: Dependencies, accounts: DemoAccounts) => Promise<void> = () =>
  Promise.resolve();
