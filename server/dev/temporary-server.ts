import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { prepareDatabase } from '../src/workflows/prepare-database.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { startDevServer, type DevServer, type DevServerOptions } from './dev-server.ts';

/** A part of the catalog that loads in a fraction of a second. */
export const SAMPLE_FAMILY_PATHS = ['backend-development', 'nursing', 'sales'].map(
  (family) => `families/${family}.yaml`,
);

export interface TemporaryServerOptions extends Omit<
  DevServerOptions,
  'databaseUrl' | 'storageDirectory'
> {
  /** A prepared database to copy. */
  templateUrl?: string;
  /** The catalog files to load if there is no template. Defaults to all. */
  familyPaths?: string[];
}

export interface TemporaryServer extends DevServer {
  databaseUrl: string;
  storageDirectory: string;
}

/** Starts a dev server whose database and files are removed when it stops. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const databaseUrl = await createTemporaryDatabase(options.templateUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'spotlit-'));
  if (!options.templateUrl) await prepareDatabase(databaseUrl, options.familyPaths);
  const server = await startDevServer({ ...options, databaseUrl, storageDirectory });
  return {
    ...server,
    databaseUrl,
    storageDirectory,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
