import type { InvitationPreview } from '@spotlit/common/api';
import { NAME_LIST_LIMITS } from '@spotlit/common/openings/nameList';
import { usePreviewInvitationFile } from '@spotlit/common/queries/invitations';
import { colors } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAsyncPress } from '@/components/ui/useAsyncPress';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { getErrorMessage } from '@/i18n/getErrorMessage';

// Android file managers report a CSV file under any of the first four types.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

interface NameListFileRowProps {
  openingId: string;
  onPreview: (preview: InvitationPreview) => void;
}

export function NameListFileRow({ openingId, onPreview }: NameListFileRowProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const previewFile = usePreviewInvitationFile();
  const [failure, setFailure] = useState<{ fileName: string; message: string }>();

  const { isPending, handlePress } = useAsyncPress(async () => {
    const file = await files.pickDocument(MIME_TYPES);
    if (!file) return;
    if (file.size > NAME_LIST_LIMITS.megabytes * 2 ** 20) {
      return setFailure({
        fileName: file.name,
        message: t('errors.too_large', { maxMegabytes: NAME_LIST_LIMITS.megabytes }),
      });
    }
    setFailure(undefined);
    try {
      onPreview(
        await previewFile.mutateAsync({
          path: { openingId },
          body: await files.readBlob(file),
          timeout: NAME_LIST_LIMITS.uploadTimeoutMs,
        }),
      );
    } catch (error) {
      setFailure({ fileName: file.name, message: getErrorMessage(error) });
    }
  });

  return (
    <Column gap="sm">
      <ListRow
        icon="document-attach"
        title={t('invitations.compose.file')}
        subtitle={t('invitations.compose.fileHint')}
        trailing={
          isPending ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.text} />
          ) : undefined
        }
        disabled={isPending}
        onPress={handlePress}
      />
      {failure && <Notice tone="danger" title={failure.fileName} message={failure.message} />}
    </Column>
  );
}
