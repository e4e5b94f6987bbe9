import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createToken, hashToken } from '../../crypto.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import type { Integration, IssuedSecret } from './schemas.ts';
import { encryptSecret } from './secret-encryption.ts';
import { integrations } from './tables.ts';
import { assertValidWebhookUrl } from './webhook-request.ts';

type IntegrationChanges = Partial<typeof integrations.$inferSelect>;

async function saveIntegration(
  dependencies: Dependencies,
  companyId: string,
  changes: IntegrationChanges,
): Promise<void> {
  await dependencies.db
    .insert(integrations)
    .values({ ...changes, companyId })
    .onConflictDoUpdate({ target: integrations.companyId, set: changes });
  publishChange(dependencies, { companyId }, 'integration');
}

export async function getIntegration(
  { db, settings }: Dependencies,
  companyId: string,
): Promise<Integration> {
  const [row] = await db.select().from(integrations).where(eq(integrations.companyId, companyId));
  return {
    apiUrl: `${settings.publicUrl}/partner/v1`,
    clientId: row?.clientId ?? null,
    webhookUrl: row?.webhookUrl ?? null,
  };
}

/** Creates the credential, or replaces its secret. */
export async function issueApiSecret(
  dependencies: Dependencies,
  companyId: string,
): Promise<IssuedSecret> {
  const { clientId } = await getIntegration(dependencies, companyId);
  const secret = `sk_${createToken()}`;
  await saveIntegration(dependencies, companyId, {
    clientId: clientId ?? `client_${randomBytes(10).toString('hex')}`,
    secretHash: hashToken(secret),
  });
  return { secret };
}

export async function issueWebhookSecret(
  dependencies: Dependencies,
  companyId: string,
  changes: IntegrationChanges = {},
): Promise<IssuedSecret> {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const encryptedWebhookSecret = encryptSecret(dependencies.settings.secretKey, secret);
  await saveIntegration(dependencies, companyId, { ...changes, encryptedWebhookSecret });
  return { secret };
}

/** Returns a signing secret only if the company had no webhook. A null `url` removes the webhook. */
export async function setWebhookUrl(
  dependencies: Dependencies,
  companyId: string,
  url: string | null,
): Promise<Partial<IssuedSecret>> {
  if (url !== null) assertValidWebhookUrl(dependencies.settings, url);
  const { webhookUrl: previousUrl } = await getIntegration(dependencies, companyId);
  if (url !== null && previousUrl === null) {
    return issueWebhookSecret(dependencies, companyId, { webhookUrl: url });
  }
  await saveIntegration(dependencies, companyId, { webhookUrl: url });
  return {};
}
