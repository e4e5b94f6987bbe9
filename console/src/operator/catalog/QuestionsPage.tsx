import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';

import { LinkButton } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';

import { QuestionList } from './QuestionList';

export function QuestionsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('operator.nav.questions')}
      subtitle={t('operator.catalog.questionsSubtitle')}
      actions={
        <LinkButton to="import" variant="primary" icon={IoCloudUploadOutline}>
          {t('operator.imports.questions.title')}
        </LinkButton>
      }
    >
      <QuestionList />
    </Page>
  );
}
