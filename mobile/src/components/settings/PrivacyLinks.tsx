import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/i18n/language';
import { LEGAL_DOCUMENTS } from '@/i18n/legalDocuments';

import { DownloadDataRow } from './DownloadDataRow';

export function PrivacyLinks(): ReactElement {
  const { t } = useTranslation();
  const documents = LEGAL_DOCUMENTS[useLanguage()];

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
        <DownloadDataRow />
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
