import type { Message } from '@spotlit/common/api';
import { resolveApiUrl } from '@spotlit/common/api/client';
import { isDisplayableImage } from '@spotlit/common/chat';
import { formatFileSize } from '@spotlit/common/format';
import { spacing } from '@spotlit/common/tokens';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { LocalFile } from '@/devices/interfaces/files';
import { useUploadProgress } from '@/outbox/outboxStore';

import { ATTACHMENT_WIDTH, AttachmentCard } from './AttachmentCard';
import { ImageViewer } from './ImageViewer';

export function FileAttachment({ file }: { file: NonNullable<Message['file']> }): ReactElement {
  const { sharing } = useDeviceAdapters();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasImageError, setHasImageError] = useState(false);
  const url = resolveApiUrl(file.url);
  const shareFile = () => sharing.shareFile({ name: file.name, mimeType: file.contentType, url });

  if (!isDisplayableImage(file.contentType) || hasImageError) {
    return (
      <AttachmentCard
        icon="document"
        tone="warning"
        title={file.name}
        subtitle={formatFileSize(file.byteCount)}
        onPress={shareFile}
      />
    );
  }
  return (
    <>
      <Touchable aria-label={file.name} onPress={() => setIsViewerOpen(true)}>
        <Image source={{ uri: url }} onError={() => setHasImageError(true)} style={styles.image} />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          uri={url}
          name={file.name}
          onShare={shareFile}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

interface PendingFileProps {
  entryId: string;
  file: LocalFile;
  isSending: boolean;
}

export function PendingFileAttachment({
  entryId,
  file,
  isSending,
}: PendingFileProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const progress = useUploadProgress((progressById) => progressById[entryId] ?? 0);
  const [imageUri, setImageUri] = useState<string>();

  useEffect(() => {
    if (isDisplayableImage(file.mimeType)) void files.getDisplayUri(file).then(setImageUri);
  }, [files, file]);

  return (
    <>
      {imageUri ? (
        <Image accessible aria-label={file.name} source={{ uri: imageUri }} style={styles.image} />
      ) : (
        <AttachmentCard
          icon="document"
          tone="warning"
          title={file.name}
          subtitle={formatFileSize(file.size)}
        />
      )}
      {isSending && (
        <View style={imageUri ? styles.imageProgress : styles.cardProgress}>
          <ProgressBar
            progress={progress}
            height={4}
            label={t('chat.message.uploading', { name: file.name })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: ATTACHMENT_WIDTH, maxWidth: '100%', height: 180 },
  imageProgress: { padding: spacing.md },
  cardProgress: { padding: spacing.md, paddingTop: 0 },
});
