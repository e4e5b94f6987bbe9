import type { Opening } from '@spotlit/common/api';
import { useCreateOpening } from '@spotlit/common/queries/openings';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { useLanguage } from '@/i18n/language';

import { OpeningEditor } from './OpeningEditor';
import { createEmptyValues, getOpeningValues } from './openingValues';

/** With `template`, the form starts as a copy of that opening, without its deadline. */
export function NewOpeningEditor({ template }: { template?: Opening }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const createOpening = useCreateOpening();
  const [initialValues] = useState(() =>
    template
      ? { ...getOpeningValues(template), id: randomUUID(), deadline: null }
      : createEmptyValues(language),
  );

  return (
    <OpeningEditor
      header={<Header title={t('openings.editor.newTitle')} />}
      draftKey={`newOpening:${template?.id ?? ''}`}
      initialValues={initialValues}
      onSubmit={async (body) => {
        const { id } = await createOpening.mutateAsync({ body });
        router.replace(`/openings/${id}/share?isNew=true`);
      }}
    />
  );
}
