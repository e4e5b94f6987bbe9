import markUrl from '@spotlit/common/assets/mark.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <p className="flex items-center gap-2.5 font-heading text-heading font-bold">
      <img src={markUrl} alt="" className="size-8" />
      {t('common.appName')}
    </p>
  );
}
