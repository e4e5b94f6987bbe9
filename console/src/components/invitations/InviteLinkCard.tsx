import type { Opening } from '@spotlit/common/api';
import { formatInviteCode } from '@spotlit/common/openings/inviteCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCopyOutline } from 'react-icons/io5';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast, showToast } from '@/components/ui/toast';

export function InviteLinkCard({
  opening: { inviteCode, inviteUrl },
}: {
  opening: Opening;
}): ReactElement {
  const { t } = useTranslation();
  const copyText = (text: string) =>
    navigator.clipboard.writeText(text).then(() => showToast(t('common.copied')), showErrorToast);

  return (
    <Card title={t('results.invite.byLink')}>
      <div className="grid grid-cols-[1fr_auto] items-center gap-x-3 gap-y-4">
        <p>
          <span className="block text-caption text-muted">{t('openings.share.code')}</span>
          <span className="font-heading text-display font-bold tracking-widest">
            {formatInviteCode(inviteCode)}
          </span>
        </p>
        <IconButton
          icon={IoCopyOutline}
          label={t('openings.share.copyCode')}
          onClick={() => copyText(inviteCode)}
        />
        <p className="wrap-anywhere">
          <span className="block text-caption text-muted">{t('openings.share.link')}</span>
          {inviteUrl}
        </p>
        <IconButton
          icon={IoCopyOutline}
          label={t('openings.share.copyLink')}
          onClick={() => copyText(inviteUrl)}
        />
      </div>
    </Card>
  );
}
