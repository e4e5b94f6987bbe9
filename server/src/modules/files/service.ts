import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { eq, notExists, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Response } from 'express';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError } from '../../http/errors.ts';
import { sendFile } from '../../http/send-file.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import type { UploadQuery } from './schemas.ts';
import { storedFiles, type StoredFile } from './tables.ts';

export const MAX_ATTACHMENT_BYTES = 20 * 2 ** 20;

// Every other type, HTML and SVG included, is sent as an opaque download.
const INLINE_CONTENT_TYPE = /^(image\/(jpeg|png|gif|webp|heic)|(video|audio)\/[\w-]+)$/;

export const REMOVE_ASSETS = defineJob<{ assetIds: string[] }>('remove_assets', 10);

/** Stores nothing if `content` throws, as `streamBody` does past its limit. */
export async function storeFile(
  { db, videoStore }: Dependencies,
  ownerId: string,
  { name, contentType }: UploadQuery,
  content: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<StoredFile> {
  const id = randomUUID();
  try {
    await videoStore.write(id, content);
    const { size: byteCount } = await stat(videoStore.getPath(id));
    if (byteCount === 0) throw new BadRequestError('empty_file', 'the file has 0 bytes');
    const file = { id, ownerId, name, contentType: contentType.toLowerCase(), byteCount };
    return getOnlyRow(await db.insert(storedFiles).values(file).returning());
  } catch (error) {
    await videoStore.remove(id);
    throw error;
  }
}

export function sendStoredFile(
  { videoStore }: Dependencies,
  response: Response,
  file: StoredFile,
): Promise<void> {
  const path = videoStore.getPath(file.id);
  return INLINE_CONTENT_TYPE.test(file.contentType)
    ? sendFile(response, { path, contentType: file.contentType })
    : sendFile(response, {
        path,
        contentType: 'application/octet-stream',
        downloadName: file.name,
      });
}

/** Removes the assets from the store once the enclosing transaction commits. */
export async function scheduleAssetRemoval(
  dependencies: Dependencies,
  assetIds: (string | null)[],
): Promise<void> {
  const presentIds = assetIds.filter((assetId) => assetId !== null);
  if (presentIds.length > 0)
    await enqueueJob(dependencies, REMOVE_ASSETS, { assetIds: presentIds });
}

/** Deletes the files that match `condition`, and schedules the removal of their content. */
export async function deleteStoredFiles(dependencies: Dependencies, condition: SQL): Promise<void> {
  const files = await dependencies.db
    .delete(storedFiles)
    .where(condition)
    .returning({ id: storedFiles.id });
  await scheduleAssetRemoval(
    dependencies,
    files.map(({ id }) => id),
  );
}

/**
 * Call it after an attempt to attach an upload. It checks `referenceColumn` instead of trusting the
 * attempt's outcome, because a commit can succeed although its acknowledgement is lost.
 */
export function deleteFileIfUnreferenced(
  dependencies: Dependencies,
  fileId: string,
  referenceColumn: PgColumn,
): Promise<void> {
  const references = dependencies.db
    .select({ fileId: referenceColumn })
    .from(referenceColumn.table)
    .where(eq(referenceColumn, fileId));
  return deleteStoredFiles(
    dependencies,
    sql`${eq(storedFiles.id, fileId)} and ${notExists(references)}`,
  );
}
