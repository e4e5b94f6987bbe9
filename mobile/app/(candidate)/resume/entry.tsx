import type { ResumeEntry } from '@spotlit/common/api';
import { ENTRY_SECTIONS } from '@spotlit/common/resume';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryForm } from '@/components/resume/EntryForm';
import { useResumeEditor } from '@/components/resume/useResumeEditor';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/navigation/goBack';

const EMPTY_FIELDS = { title: '', organization: '', startMonth: null, endMonth: null, details: '' };

/** A new entry joins the resume with its first edit, so leaving at once adds nothing. */
export default function ResumeEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const params = useLocalSearchParams<{ section: string; entryId: string }>();
  const { query, saveStatus, changeSections } = useResumeEditor();
  const section = ENTRY_SECTIONS.find((name) => name === params.section) ?? 'experience';
  const entries = query.data?.[section] ?? [];
  const storedEntry = entries.find(({ id }) => id === params.entryId);

  function saveEntry(entry: ResumeEntry): void {
    const updatedEntries = entries.map((other) => (other === storedEntry ? entry : other));
    changeSections({ [section]: storedEntry ? updatedEntries : [...entries, entry] });
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('resume.entry.deleteTitle'),
      message: t('resume.entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    changeSections({ [section]: entries.filter((entry) => entry !== storedEntry) });
    goBack();
  }

  return (
    <Screen
      header={
        <Header
          title={t(`labels.resumeSection.${section}`)}
          subtitle={t(`resume.status.${saveStatus}`)}
          actions={
            storedEntry && (
              <IconButton icon="trash-outline" label={t('common.delete')} onPress={deleteEntry} />
            )
          }
        />
      }
      footer={<Button title={t('resume.entry.done')} onPress={goBack} />}
    >
      <QueryState query={query}>
        {() => (
          <EntryForm
            section={section}
            entry={storedEntry ?? { id: params.entryId, ...EMPTY_FIELDS }}
            onChange={saveEntry}
          />
        )}
      </QueryState>
    </Screen>
  );
}
