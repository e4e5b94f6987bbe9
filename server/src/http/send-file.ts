import { create as createContentDisposition } from 'content-disposition';
import type { Response } from 'express';

interface FileResponse {
  path: string;
  contentType: string;
  /** Makes the response a download with this file name. */
  downloadName?: string;
}

/** Sends a stored file with Range support. No script in the file can run. */
export function sendFile(response: Response, file: FileResponse): Promise<void> {
  const headers = {
    'Content-Type': file.contentType,
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'Cache-Control': 'private, no-cache',
    ...(file.downloadName && {
      'Content-Disposition': createContentDisposition(file.downloadName),
    }),
  };
  return new Promise((resolve, reject) => {
    response.sendFile(file.path, { headers, dotfiles: 'allow' }, (error) => {
      // Players abort requests when they seek.
      const isAborted = (error as NodeJS.ErrnoException | undefined)?.code === 'ECONNABORTED';
      if (error && !isAborted && !response.headersSent) reject(error);
      else resolve();
    });
  });
}
