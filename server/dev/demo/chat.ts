import type { Dependencies } from '../../src/dependencies.ts';
import type { DemoAccounts } from './accounts.ts';

export const seedChat: (dependencies: Dependencies, accounts: DemoAccounts) => Promise<void> = () =>
  Promise.resolve();
