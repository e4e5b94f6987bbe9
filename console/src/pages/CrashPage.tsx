import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle } from 'react-icons/io5';

import { MessagePage } from '@/components/shell/MessagePage';
import { Button } from '@/components/ui/Button';

/** Also shown when a new release has replaced the file of a lazily loaded page. */
export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <main className="flex h-dvh">
      <MessagePage
        icon={IoAlertCircle}
        tone="danger"
        title={t('common.crashTitle')}
        message={t('shell.crashMessage')}
      >
        <Button variant="primary" onClick={() => window.location.reload()}>
          {t('shell.reload')}
        </Button>
      </MessagePage>
    </main>
  );
}
