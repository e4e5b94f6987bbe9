import { colors } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';

const MAX_ZOOM_SCALE = 4;

interface ImageViewerProps {
  uri: string;
  name: string;
  onShare: () => Promise<void>;
  onClose: () => void;
}

export function ImageViewer({ uri, name, onShare, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Header
          title={name}
          onBack={onClose}
          actions={<IconButton icon="share-outline" label={t('common.share')} onPress={onShare} />}
        />
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
          <Image
            accessible
            aria-label={name}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
});
