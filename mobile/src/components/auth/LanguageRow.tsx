import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { setLanguage, useLanguage } from '@/i18n/language';

const LANGUAGES = ['en', 'zh'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        variant="plain"
        icon="language"
        tone="neutral"
        title={t('auth.language')}
        value={t(`labels.language.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('auth.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`labels.language.${value}`) }))}
        value={language}
        onSelect={setLanguage}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
