import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { companies } from '../accounts/tables.ts';
import { applications } from '../applications/tables.ts';

export type MessageKind = 'invitation' | 'reminder';

/** One row per SMS. The daily limit and the reminder limit count these rows. */
export const invitationMessages = pgTable(
  'invitation_messages',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    kind: text().$type<MessageKind>().notNull(),
    createdAt: createdAtColumn(),
    sentAt: timestampColumn(),
  },
  (table) => [
    index().on(table.companyId, table.kind, table.createdAt),
    index().on(table.applicationId),
  ],
);
