import { hash } from 'node:crypto';
import { and, eq, inArray, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { composePositions, type ComposedPosition } from './composer.ts';
import { loadIfChanged } from './content-version.ts';
import { hashCatalogFiles, listCatalogFiles, readCatalogSource } from './source.ts';
import { positions, questions } from './tables.ts';

/** Increase it when the composer's output changes for the same files. */
const COMPOSER_VERSION = 1;
const POSITIONS_PER_BATCH = 100;

type HashedPosition = ComposedPosition & { contentHash: string };

export async function recountQuestions(db: Database, positionIds: string[]): Promise<void> {
  await db
    .update(positions)
    .set({
      questionCount: sql`(
        select count(*) from questions where position_id = positions.id and not is_retired
      )`,
    })
    .where(inArray(positions.id, positionIds));
}

async function upsertPositions(db: Database, batch: HashedPosition[]): Promise<void> {
  await db
    .insert(positions)
    .values(batch)
    .onConflictDoUpdate({
      target: positions.id,
      set: {
        industry: sql`excluded.industry`,
        title: sql`excluded.title`,
        aliases: sql`excluded.aliases`,
        competencies: sql`excluded.competencies`,
        keyTerms: sql`excluded.key_terms`,
        contentHash: sql`excluded.content_hash`,
        isRetired: false,
      },
      setWhere: eq(positions.isEdited, false),
    });
}

async function replaceQuestions(db: Database, batch: HashedPosition[]): Promise<void> {
  const positionIds = batch.map(({ id }) => id);
  const rows = batch.flatMap(({ id: positionId, questions: bank }) =>
    bank.map((question) => ({ ...question, positionId })),
  );
  // Retires the whole bank; the upsert restores the questions that are still in the files.
  await db
    .update(questions)
    .set({ isRetired: true })
    .where(and(inArray(questions.positionId, positionIds), eq(questions.isEdited, false)));
  await db.execute(sql`
    insert into questions (id, position_id, competency, text, key_terms, source, topic_index)
    select * from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as row(
      id uuid, "positionId" uuid, competency text, text jsonb, "keyTerms" jsonb,
      source text, "topicIndex" integer)
    on conflict (id) do update set
      competency = excluded.competency, text = excluded.text, key_terms = excluded.key_terms,
      source = excluded.source, topic_index = excluded.topic_index, is_retired = false
    where not questions.is_edited`);
  await recountQuestions(db, positionIds);
}

/** Writes the positions that changed, and retires the bundled ones that `composed` lacks. */
export async function storePositions(
  db: Database,
  composed: Iterable<ComposedPosition>,
): Promise<void> {
  const storedPositions = await db
    .select({ id: positions.id, contentHash: positions.contentHash })
    .from(positions)
    .where(eq(positions.isRetired, false));
  const storedHashes = new Map(storedPositions.map(({ id, contentHash }) => [id, contentHash]));
  const positionIds: string[] = [];
  let batch: HashedPosition[] = [];

  async function storeBatch(): Promise<void> {
    if (batch.length === 0) return;
    await upsertPositions(db, batch);
    await replaceQuestions(db, batch);
    batch = [];
  }

  for (const position of composed) {
    positionIds.push(position.id);
    const contentHash = hash('sha1', JSON.stringify(position));
    if (storedHashes.get(position.id) !== contentHash) batch.push({ ...position, contentHash });
    if (batch.length === POSITIONS_PER_BATCH) await storeBatch();
  }
  await storeBatch();

  await db
    .update(positions)
    .set({ isRetired: true })
    .where(
      and(
        isNotNull(positions.contentHash),
        eq(positions.isEdited, false),
        notInArray(positions.id, positionIds),
      ),
    );
}

export function loadCatalog(
  db: Database,
  familyPaths = listCatalogFiles('families'),
): Promise<void> {
  const sharedPaths = ['patterns.yaml', 'behavioural.yaml', 'competencies.yaml'];
  const filesHash = hashCatalogFiles([...sharedPaths, ...familyPaths]);
  return loadIfChanged(db, 'positions', `${COMPOSER_VERSION}:${filesHash}`, (transaction) =>
    storePositions(transaction, composePositions(readCatalogSource(familyPaths))),
  );
}
