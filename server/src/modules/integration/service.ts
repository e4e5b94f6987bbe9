import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createToken, hashToken } from '../../crypto.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CompanyPrincipal } from '../../http/access.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { listAdminIds } from '../accounts/companies.ts';
import { lockCompany } from '../team/company-lock.ts';
import type { Integration, IssuedSecret } from './schemas.ts';
import { encryptSecret } from './secret-encryption.ts';
import { integrations } from './tables.ts';
import { assertValidWebhookUrl } from './webhook-request.ts';

type IntegrationChanges = Partial<typeof integrations.$inferSelect>;

/** Checks the role again under the company's lock, so that no change outlives a concurrent removal. */
function saveIntegration(
  dependencies: Dependencies,
  { id: adminId, companyId }: CompanyPrincipal,
  changes: IntegrationChanges,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockCompany(transaction, companyId);
    if (!(await listAdminIds(transaction, companyId)).includes(adminId)) {
      throw new ForbiddenError('forbidden', `user ${adminId} is no longer an admin`);
    }
    await transaction.db
      .insert(integrations)
      .values({ ...changes, companyId })
      .onConflictDoUpdate({ target: integrations.companyId, set: changes });
    publishChange(transaction, { companyId }, 'integration');
  });
}

export async function getIntegration(
  { db, settings }: Dependencies,
  companyId: string,
): Promise<Integration> {
  const [row] = await db.select().from(integrations).where(eq(integrations.companyId, companyId));
  return {
    apiUrl: `${settings.publicUrl}/partner/v1`,
    clientId: row?.clientId ?? null,
    isSecretRevoked: !!row?.clientId && row.secretHash === null,
    webhookUrl: row?.webhookUrl ?? null,
  };
}

/** Creates the credential, or replaces its secret. */
export async function issueApiSecret(
  dependencies: Dependencies,
  admin: CompanyPrincipal,
): Promise<IssuedSecret> {
  const { clientId } = await getIntegration(dependencies, admin.companyId);
  const secret = `sk_${createToken()}`;
  await saveIntegration(dependencies, admin, {
    clientId: clientId ?? `client_${randomBytes(10).toString('hex')}`,
    secretHash: hashToken(secret),
    secretAuthorId: admin.id,
  });
  return { secret };
}

export async function issueWebhookSecret(
  dependencies: Dependencies,
  admin: CompanyPrincipal,
  changes: IntegrationChanges = {},
): Promise<IssuedSecret> {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const encryptedWebhookSecret = encryptSecret(dependencies.settings.secretKey, secret);
  await saveIntegration(dependencies, admin, {
    ...changes,
    encryptedWebhookSecret,
    webhookSecretAuthorId: admin.id,
  });
  return { secret };
}

/** Returns a signing secret only if the company had no webhook. A null `url` removes the webhook. */
export async function setWebhookUrl(
  dependencies: Dependencies,
  admin: CompanyPrincipal,
  url: string | null,
): Promise<Partial<IssuedSecret>> {
  if (url !== null) assertValidWebhookUrl(dependencies.settings, url);
  return runInTransaction(dependencies, async (transaction) => {
    // Without the lock, a revocation could remove the signing secret after `previousUrl` is read.
    await lockCompany(transaction, admin.companyId);
    const { webhookUrl: previousUrl } = await getIntegration(transaction, admin.companyId);
    const changes = { webhookUrl: url, webhookUrlAuthorId: admin.id };
    if (url !== null && previousUrl === null)
      return issueWebhookSecret(transaction, admin, changes);
    await saveIntegration(transaction, admin, changes);
    return {};
  });
}
