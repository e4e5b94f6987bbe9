import { and, eq, isNull } from 'drizzle-orm';
import { hashToken } from '../../crypto.ts';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { companies } from '../accounts/tables.ts';
import { integrations } from './tables.ts';

export interface Partner {
  companyId: string;
}

/** `authorization` is an HTTP Basic header with the client id and the secret. */
export async function authenticatePartner(
  { db }: Dependencies,
  authorization = '',
): Promise<Partner> {
  const credential = Buffer.from(authorization.replace(/^Basic /i, ''), 'base64').toString();
  const [, clientId, secret] = /^([\w-]+):([\w-]+)$/.exec(credential) ?? [];
  if (!clientId || !secret) throw new UnauthorizedError('Basic credential is missing');
  const [partner] = await db
    .select({ companyId: integrations.companyId })
    .from(integrations)
    .innerJoin(companies, eq(companies.id, integrations.companyId))
    .where(
      and(
        eq(integrations.clientId, clientId),
        eq(integrations.secretHash, hashToken(secret)),
        isNull(companies.suspendedAt),
      ),
    );
  if (!partner) throw new UnauthorizedError('client id or secret is wrong');
  return partner;
}
