import { z } from 'zod';
import { LocalizedText } from '../../../domain/language.ts';

export const ImportKind = z.enum(['questions', 'courses']).meta({ id: 'ImportKind' });
export type ImportKind = z.infer<typeof ImportKind>;

const RowError = z
  .object({
    /** As a spreadsheet shows it. */
    rowNumber: z.int(),
    /** The column's header. Null if the error concerns the whole row. */
    column: z.union([LocalizedText, z.null()]),
    code: z.enum([
      'required',
      'too_long',
      'invalid_code',
      'invalid_number',
      'unknown_value',
      'unknown_position',
      'wrong_language',
      'differs_from_first_row',
      'too_many_lessons',
      'extra_cells',
    ]),
    /** The start of the cell. */
    value: z.string(),
    limit: z.int().optional(),
  })
  .meta({ id: 'ImportRowError' });
export type RowError = z.infer<typeof RowError>;

const ImportTotal = z.object({
  name: z.enum([
    'new_questions',
    'new_positions',
    'duplicate_questions',
    'new_courses',
    'replaced_courses',
    'lessons',
  ]),
  count: z.int(),
});
export type ImportTotal = z.infer<typeof ImportTotal>;

export const ImportSummary = z
  .object({
    rowCount: z.int(),
    totals: z.array(ImportTotal),
    errorCount: z.int(),
    /** At most the first 100. */
    errors: z.array(RowError),
    /** Headers in the file that name no column of the format. */
    ignoredHeaders: z.array(z.string()),
    sample: z.object({
      columns: z.array(LocalizedText),
      rows: z.array(z.object({ rowNumber: z.int(), cells: z.array(z.string()) })),
    }),
  })
  .meta({ id: 'ImportSummary' });
export type ImportSummary = z.infer<typeof ImportSummary>;
