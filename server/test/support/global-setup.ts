import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { SAMPLE_FAMILY_PATHS } from '../../dev/temporary-server.ts';
import { prepareDatabase } from '../../src/workflows/prepare-database.ts';

/** Prepares one database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  await prepareDatabase(templateUrl, SAMPLE_FAMILY_PATHS);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
