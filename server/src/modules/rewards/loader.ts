import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { readCatalogFile } from '../catalog/source.ts';
import { deriveStableId } from '../catalog/stable-id.ts';
import { RewardDefinition } from './schemas.ts';
import { rewards } from './tables.ts';

const RewardsFile = z.record(z.string(), RewardDefinition);

/** Adds the rewards that are new in the file. A stored reward and its stock belong to the operators. */
export async function loadStarterRewards(db: Database): Promise<void> {
  const rows = Object.entries(readCatalogFile('rewards.yaml', RewardsFile)).map(
    ([code, reward]) => ({
      ...reward,
      id: deriveStableId(`reward ${code}`),
    }),
  );
  await db.insert(rewards).values(rows).onConflictDoNothing();
}
