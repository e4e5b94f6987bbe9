import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '../clock.ts';
import { BadRequestError } from '../http/errors.ts';
import type { TableRow } from './table-row.ts';

const TIMEOUT_MS = MINUTE_MS;
const MAX_HEAP_MEGABYTES = 1024;
const LIBRARY_PATH = createRequire(import.meta.url).resolve('read-excel-file/node');

// read-excel-file parses a sheet synchronously, so it runs in a worker thread. The source is inline
// because a worker cannot load a .ts file. Rows return as JSON, to be parsed one at a time.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.libraryPath)
    .readSheet(Buffer.from(workerData.bytes))
    .then((rows) => parentPort.postMessage(rows.map((row) => JSON.stringify(row))));
`;

type Cell = string | number | boolean | null;

async function readSerializedRows(bytes: Buffer): Promise<string[]> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { libraryPath: LIBRARY_PATH, bytes },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  try {
    const [rows] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return rows as string[];
  } catch {
    throw new BadRequestError('unreadable_file', 'file is neither CSV text nor a readable xlsx');
  } finally {
    await worker.terminate();
  }
}

/** Reads the first sheet. A number cell gives all its digits, whatever its display format. */
export async function* readWorkbookRows(bytes: Buffer): AsyncGenerator<TableRow> {
  for (const [index, row] of (await readSerializedRows(bytes)).entries()) {
    const cells = (JSON.parse(row) as Cell[]).map((cell) => String(cell ?? ''));
    yield { rowNumber: index + 1, cells };
  }
}
