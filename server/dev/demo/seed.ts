import type { Dependencies } from '../../src/dependencies.ts';
import { createDemoAccounts, type DemoAccounts } from './accounts.ts';
import { seedChat } from './chat.ts';
import { seedCourses } from './courses.ts';
import { seedHiring } from './hiring.ts';
import { seedOperations } from './operations.ts';
import { seedOrders } from './orders.ts';
import { seedPool } from './pool.ts';
import { seedPractice } from './practice.ts';

const SEEDS = [
  seedPractice,
  seedHiring,
  seedPool,
  seedChat,
  seedCourses,
  seedOrders,
  seedOperations,
];

const seededAccounts = new WeakMap<Dependencies, Promise<DemoAccounts>>();

async function createDemoData(dependencies: Dependencies): Promise<DemoAccounts> {
  const accounts = await createDemoAccounts(dependencies);
  for (const seed of SEEDS) {
    await seed(dependencies, accounts);
  }
  return accounts;
}

/** Seeds once per server. A later call returns the same accounts. */
export function seedDemoData(dependencies: Dependencies): Promise<DemoAccounts> {
  const accounts = seededAccounts.get(dependencies) ?? createDemoData(dependencies);
  seededAccounts.set(dependencies, accounts);
  return accounts;
}
