import { MAX_ATTACHMENT_MEGABYTES } from '@spotlit/common/chat';
import { useLatestInterviews } from '@spotlit/common/queries/interviews';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { LocalFile } from '@/devices/interfaces/files';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';
import { enqueueMessage, type OutboxContent } from '@/outbox/outboxStore';
import { useCurrentUser } from '@/stores/session';

const MAX_REPORT_COUNT = 30;
const LIMIT = { maxMegabytes: MAX_ATTACHMENT_MEGABYTES };

function ReportOptions({ onSelect }: { onSelect: (content: OutboxContent) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  const interviews = useLatestInterviews('done', MAX_REPORT_COUNT);

  return (
    <QueryState query={interviews} compact>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            compact
            icon="stats-chart"
            title={t('chat.attach.noReports')}
            message={t('chat.attach.noReportsHint')}
          />
        ) : (
          items.map(({ reportId, position, score, startedAt }) => {
            if (reportId === null) return null;
            const report = { id: reportId, positionTitle: position.title };
            return (
              <Column key={reportId} gap="xs">
                <ListRow
                  variant="plain"
                  title={position.title[language]}
                  subtitle={formatDateTime(startedAt)}
                  trailing={<ScoreRing score={score?.overall ?? null} />}
                  onPress={() => onSelect({ kind: 'report', report })}
                />
                <ScoreSummaryLabel score={score} />
              </Column>
            );
          })
        )
      }
    </QueryState>
  );
}

interface AttachSheetProps {
  threadId: string;
  visible: boolean;
  onClose: () => void;
}

export function AttachSheet({ threadId, visible, onClose }: AttachSheetProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { files } = useDeviceAdapters();
  const [isChoosingReport, setIsChoosingReport] = useState(false);

  function sendContent(content: OutboxContent): void {
    onClose();
    setIsChoosingReport(false);
    enqueueMessage(threadId, content);
  }

  async function sendPickedFile(pickedFile: Promise<LocalFile | null>): Promise<void> {
    onClose();
    const file = await pickedFile;
    if (!file) return;
    if (file.size > MAX_ATTACHMENT_MEGABYTES * 2 ** 20) {
      showToast(t('errors.too_large', LIMIT), { tone: 'danger' });
      return;
    }
    enqueueMessage(threadId, { kind: 'file', file: await files.persistFile(file, user.id) });
  }

  return (
    <>
      <Sheet visible={visible} title={t('chat.composer.attach')} onClose={onClose}>
        <ListRow
          variant="plain"
          icon="image"
          title={t('chat.attach.photo')}
          subtitle={t('chat.attach.limit', LIMIT)}
          onPress={() => void sendPickedFile(files.pickImage()).catch(showErrorToast)}
        />
        <ListRow
          variant="plain"
          icon="document"
          tone="warning"
          title={t('chat.attach.document')}
          subtitle={t('chat.attach.limit', LIMIT)}
          onPress={() => void sendPickedFile(files.pickDocument()).catch(showErrorToast)}
        />
        {user.role === 'candidate' && (
          <>
            <ListRow
              variant="plain"
              icon="stats-chart"
              tone="success"
              title={t('chat.attach.report')}
              subtitle={t('chat.attach.reportHint')}
              onPress={() => {
                onClose();
                setIsChoosingReport(true);
              }}
            />
            <ListRow
              variant="plain"
              icon="document-text"
              tone="info"
              title={t('chat.attach.resume')}
              subtitle={t('chat.attach.resumeHint')}
              onPress={() => sendContent({ kind: 'resume' })}
            />
          </>
        )}
      </Sheet>
      <Sheet
        visible={isChoosingReport}
        title={t('chat.attach.report')}
        onClose={() => setIsChoosingReport(false)}
      >
        <Text variant="small" color="muted">
          {t('chat.attach.chooseReport')}
        </Text>
        <ReportOptions onSelect={sendContent} />
      </Sheet>
    </>
  );
}
