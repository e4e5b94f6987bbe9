import { useExportMyData } from '@spotlit/common/queries/privacy';
import { colors } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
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
      <Column gap="sm">
        <ListRow
          icon="reader"
          tone="neutral"
          title={documents.terms.title}
          onPress={() => router.push('/legal/terms')}
        />
        <ListRow
          icon="lock-closed"
          tone="neutral"
          title={documents.privacy.title}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          icon="download"
          tone="info"
          title={t('settings.privacy.download')}
          disabled={exportData.isPending}
          trailing={exportData.isPending ? <ActivityIndicator color={colors.text} /> : undefined}
          onPress={() => exportData.mutate(undefined, { onSuccess: shareExport })}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('settings.privacy.delete')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </Column>
    </Section>
  );
}
