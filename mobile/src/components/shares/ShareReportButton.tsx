import type { Report } from '@spotlit/common/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { ShareSheet } from './ShareSheet';

export function ShareReportButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('reports.share')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ShareSheet
        report={report}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
