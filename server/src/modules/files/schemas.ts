import { z } from 'zod';
import { createTextSchema } from '../../http/validation.ts';

/** The query of an upload whose body is the file's bytes. */
export const UploadQuery = z.object({
  name: createTextSchema(255),
  contentType: z
    .string()
    .max(150)
    .regex(/^[\w.+-]+\/[\w.+-]+$/)
    .default('application/octet-stream'),
});
export type UploadQuery = z.infer<typeof UploadQuery>;

export const FileLink = z
  .object({
    name: z.string(),
    contentType: z.string(),
    byteCount: z.int(),
    /** A signed path, relative to the API's origin. */
    url: z.string(),
  })
  .meta({ id: 'FileLink' });
export type FileLink = z.infer<typeof FileLink>;
