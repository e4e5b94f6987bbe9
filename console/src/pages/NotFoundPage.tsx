import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCompass } from 'react-icons/io5';

import { MessagePage } from '@/components/shell/MessagePage';
import { LinkButton } from '@/components/ui/Button';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={IoCompass}
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
    >
      <LinkButton to="/" variant="primary">
        {t('common.goHome')}
      </LinkButton>
    </MessagePage>
  );
}
