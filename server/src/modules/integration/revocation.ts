import { and, eq, isNotNull, isNull, or, type Column, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { publishChange } from '../../realtime/changes.ts';
import { listAdminIds } from '../accounts/companies.ts';
import { notifyUser } from '../notifications/service.ts';
import { integrations } from './tables.ts';

interface RevocationMessage {
  title: LocalizedText;
  body: LocalizedText;
}

const SECRET_REVOKED: RevocationMessage = {
  title: { en: 'Your API secret has stopped working', zh: 'API 密钥已失效' },
  body: {
    en: 'A former admin may still have it. Replace it under Company → Integration, and give the new one to your system.',
    zh: '前管理员可能仍持有该密钥。请在“公司 → 系统对接”中更换密钥，并更新到你的系统。',
  },
};

const WEBHOOK_REMOVED: RevocationMessage = {
  title: { en: 'Your webhook was turned off', zh: '事件回调已关闭' },
  body: {
    en: 'A former admin may have set it up. Save its address again under Company → Integration, and give the new signing secret to your system.',
    zh: '它可能由前管理员设置。请在“公司 → 系统对接”中重新保存回调地址，并把新的签名密钥更新到你的系统。',
  },
};

/** A value with no recorded author may be any admin's. */
function mayBeAuthor(authorId: Column, userId: string): SQL | undefined {
  return or(eq(authorId, userId), isNull(authorId));
}

async function notifyAdmins(
  transaction: Dependencies,
  companyId: string,
  message: RevocationMessage,
): Promise<void> {
  publishChange(transaction, { companyId }, 'integration');
  for (const adminId of await listAdminIds(transaction, companyId)) {
    await notifyUser(transaction, adminId, {
      ...message,
      category: 'hiring',
      target: { type: 'company' },
      isForwarded: true,
    });
  }
}

/**
 * Revokes the API secret and the webhook that userId set, and notifies the remaining admins. Call it
 * after the user has lost the admin role, in a transaction that holds the company's lock.
 */
export async function revokeIntegrationAccess(
  transaction: Dependencies,
  companyId: string,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  const isOwnIntegration = eq(integrations.companyId, companyId);

  const revokedSecrets = await db
    .update(integrations)
    .set({ secretHash: null })
    .where(
      and(
        isOwnIntegration,
        isNotNull(integrations.secretHash),
        mayBeAuthor(integrations.secretAuthorId, userId),
      ),
    )
    .returning();
  if (revokedSecrets.length > 0) await notifyAdmins(transaction, companyId, SECRET_REVOKED);

  const removedWebhooks = await db
    .update(integrations)
    .set({ webhookUrl: null, encryptedWebhookSecret: null })
    .where(
      and(
        isOwnIntegration,
        isNotNull(integrations.webhookUrl),
        or(
          mayBeAuthor(integrations.webhookUrlAuthorId, userId),
          mayBeAuthor(integrations.webhookSecretAuthorId, userId),
        ),
      ),
    )
    .returning();
  if (removedWebhooks.length > 0) await notifyAdmins(transaction, companyId, WEBHOOK_REMOVED);
}
