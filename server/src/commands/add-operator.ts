import { systemClock } from '../clock.ts';
import { parseEnvironment, ProductionEnvironment } from '../config.ts';
import { connectClient, createDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { parseInput } from '../http/validation.ts';
import { serializeError } from '../logger.ts';
import { StaffInput } from '../modules/operator/staff/schemas.ts';
import { insertStaffMember } from '../modules/operator/staff/service.ts';

const USAGE = 'Usage: npm run operator:add --prefix server -- <phone> <name>';

async function addOperator([phone, ...nameWords]: string[]): Promise<void> {
  if (nameWords.length === 0) throw new Error(USAGE);
  const displayName = nameWords.join(' ');
  const input = parseInput(StaffInput, { phone, displayName, role: 'operator' }, 'arguments');
  const { DATABASE_URL } = parseEnvironment(
    ProductionEnvironment.pick({ DATABASE_URL: true }),
    process.env,
  );

  // The command can run before the server's first start.
  await migrateDatabase(DATABASE_URL);
  const client = await connectClient(DATABASE_URL);
  try {
    const operator = await createDatabase(client).transaction((db) =>
      insertStaffMember({ db, clock: systemClock }, null, input),
    );
    console.log(
      `Added operator ${operator.displayName}. Sign in at /console/ as staff, with ${operator.phone}.`,
    );
  } finally {
    await client.end();
  }
}

try {
  await addOperator(process.argv.slice(2));
} catch (error) {
  console.error(serializeError(error).message);
  process.exitCode = 1;
}
