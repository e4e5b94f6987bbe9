import { useExportMyData } from '@spotlit/common/queries/privacy';
import { colors } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { showErrorToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useLanguage } from '@/i18n/language';
import { LEGAL_DOCUMENTS } from '@/i18n/legalDocuments';

export function PrivacyLinks(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  const documents = LEGAL_DOCUMENTS[useLanguage()];
  const exportData = useExportMyData();

  function shareExport(data: object): void {
    const content = JSON.stringify(data, null, 2);
    sharing
      .shareFile({ name: 'spotlit-data.json', mimeType: 'application/json', content })
      .catch(showErrorToast);
  }

  return (
    <Section title={t('settings.privacy.title')}>
      <RowGroup>
        <ListRow
          variant="plain"
          icon="reader"
          tone="neutral"
          title={documents.terms.title}
          onPress={() => router.push('/legal/terms')}
        />
        <ListRow
          variant="plain"
          icon="lock-closed"
          tone="neutral"
          title={documents.privacy.title}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          variant="plain"
          icon="download"
          tone="neutral"
          title={t('settings.privacy.download')}
          disabled={exportData.isPending}
          trailing={exportData.isPending ? <ActivityIndicator color={colors.text} /> : undefined}
          onPress={() => exportData.mutate(undefined, { onSuccess: shareExport })}
        />
        <ListRow
          variant="plain"
          icon="trash"
          tone="danger"
          title={t('settings.privacy.delete')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}
