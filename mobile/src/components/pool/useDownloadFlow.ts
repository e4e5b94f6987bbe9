import { isApiError } from '@spotlit/common/api/errors';
import { invalidateTopics } from '@spotlit/common/api/queryClient';
import { useMyCompany } from '@spotlit/common/queries/accounts';
import { useDownloadCandidate } from '@spotlit/common/queries/pool';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';

/** Returns a function that asks, downloads a card and opens the profile, or prompts Buy quota. */
export function useDownloadFlow(): (cardId: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const company = useMyCompany();
  const downloadCandidate = useDownloadCandidate();

  async function promptPurchase(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pool.download.noQuotaTitle'),
      message: t('pool.download.noQuotaMessage'),
      confirmLabel: t('pool.download.buyQuota'),
    });
    if (isConfirmed) router.push('/quota');
  }

  return async function downloadCard(cardId) {
    if (company.data?.downloadQuota === 0) return promptPurchase();
    const isConfirmed = await confirm({
      title: t('pool.download.confirmTitle'),
      message: t('pool.download.confirmMessage'),
      confirmLabel: t('pool.download.confirm'),
    });
    if (!isConfirmed) return;

    try {
      const { downloadId } = await downloadCandidate.mutateAsync({ path: { cardId } });
      router.push(`/talent/${downloadId}`);
    } catch (error) {
      // A refusal means that the displayed quota or card is out of date.
      void invalidateTopics(queryClient, ['company', 'downloads']);
      if (!isApiError(error, 'quota_exhausted')) throw error;
      await promptPurchase();
    }
  };
}
