import type { Dependencies } from '../../src/dependencies.ts';
import { takeInterview } from '../factories/interviews.ts';
import type { DemoAccounts } from './accounts.ts';

export async function seedPractice(
  dependencies: Dependencies,
  { candidate }: DemoAccounts,
): Promise<void> {
  await takeInterview(dependencies, candidate, { questionCount: 5, qualities: ['fair', 'weak'] });
  await takeInterview(dependencies, candidate, { questionCount: 5, qualities: ['strong', 'fair'] });
}
