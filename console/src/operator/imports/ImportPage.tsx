import type { ImportKind } from '@spotlit/common/api';
import {
  useImportTemplate,
  usePreviewImport,
  useRunImport,
} from '@spotlit/common/queries/operatorFiles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FileInput } from '@/components/ui/FileInput';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useLanguage } from '@/i18n/language';
import { saveFile } from '@/saveFile';

import { AcceptedValues } from './AcceptedValues';
import { ImportPreview } from './ImportPreview';

function ImportPage({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigate = useNavigate();
  const [file, setFile] = useState<File>();
  const template = useImportTemplate(kind);
  const preview = usePreviewImport();
  const runImport = useRunImport();
  const text = t(`operator.imports.${kind}`, { returnObjects: true });
  const listPath = `/operator/${kind}`;
  const error = preview.error ?? runImport.error;

  function selectFile(selectedFile: File): void {
    setFile(selectedFile);
    runImport.reset();
    preview.mutate({ path: { kind }, body: selectedFile });
  }

  function startImport(body: File): void {
    const finishImport = () => {
      showToast(t('operator.imports.done', { name: body.name }));
      void navigate(listPath);
    };
    runImport.mutate(
      { path: { kind }, query: { name: body.name }, body },
      { onSuccess: finishImport },
    );
  }

  function downloadTemplate(): void {
    template.mutate(language, { onSuccess: (blob) => saveFile(`${text.templateName}.csv`, blob) });
  }

  return (
    <Page
      title={text.title}
      subtitle={t('operator.imports.subtitle')}
      backTo={listPath}
      actions={
        <>
          <Button icon={IoDownloadOutline} loading={template.isPending} onClick={downloadTemplate}>
            {t('operator.imports.template')}
          </Button>
          <Button
            variant="primary"
            disabled={preview.data?.errorCount !== 0}
            loading={runImport.isPending}
            onClick={() => file && startImport(file)}
          >
            {t('operator.imports.submit')}
          </Button>
        </>
      }
    >
      <FileInput
        label={t('operator.imports.file')}
        accept=".csv,.tsv,.txt,.xlsx"
        hint={t('operator.imports.fileHint')}
        file={file}
        disabled={preview.isPending || runImport.isPending}
        onSelect={selectFile}
      />
      <div role="status" className="empty:hidden">
        {preview.isPending && <Notice>{t('operator.imports.checking')}</Notice>}
        {runImport.isPending && <Notice>{t('operator.imports.importing')}</Notice>}
      </div>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      {preview.data ? (
        <ImportPreview summary={preview.data} />
      ) : (
        <Card title={t('operator.imports.formatTitle')}>
          <ul className="list-disc space-y-2 pl-5 text-secondary marker:text-brand-text">
            {Object.values(text.format).map((line) => (
              <li key={line}>{line}</li>
            ))}
          </ul>
        </Card>
      )}
      {preview.data?.errorCount !== 0 && <AcceptedValues kind={kind} />}
    </Page>
  );
}

export function QuestionImportPage(): ReactElement {
  return <ImportPage kind="questions" />;
}

export function CourseImportPage(): ReactElement {
  return <ImportPage kind="courses" />;
}
