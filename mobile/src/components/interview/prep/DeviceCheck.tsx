import { colors, radii, spacing, tones } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

import { PermissionPrompt } from '../PermissionPrompt';
import { SelfView, type CameraStatus } from '../SelfView';
import { Tile, TileLabel, tileStyles } from '../Tile';
import type { PermissionState } from '../useRecordingPermissions';

const SPEECH_LEVEL = 0.35;
const BAR_THRESHOLDS = [0.1, 0.25, 0.4, 0.55, 0.7];

interface DeviceCheckProps {
  permissionState: PermissionState;
  /** With false, the camera and the microphone are released. */
  isActive: boolean;
}

function MicrophoneCheck() {
  const { t } = useTranslation();
  const { MicrophoneMeter } = useDeviceAdapters().recording;
  const [level, setLevel] = useState(0);
  const [hasHeardSpeech, setHasHeardSpeech] = useState(false);

  function handleLevel(newLevel: number): void {
    setLevel(newLevel);
    if (newLevel >= SPEECH_LEVEL) setHasHeardSpeech(true);
  }

  return (
    <>
      <MicrophoneMeter onLevel={handleLevel} />
      <TileLabel
        text={t(`interview.prep.${hasHeardSpeech ? 'microphoneWorking' : 'microphoneWaiting'}`)}
        leading={<Icon name="mic" size={14} color={hasHeardSpeech ? 'success' : 'primary'} />}
        trailing={
          <View aria-hidden style={styles.bars}>
            {BAR_THRESHOLDS.map((threshold, index) => (
              <View
                key={threshold}
                style={[styles.bar, { height: 6 + index * 2 }, level >= threshold && styles.litBar]}
              />
            ))}
          </View>
        }
      />
    </>
  );
}

/** The live camera and microphone level, or what keeps them from working. */
export function DeviceCheck({ permissionState, isActive }: DeviceCheckProps): ReactElement {
  const { t } = useTranslation();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const isReady = cameraStatus === 'ready';

  if (!permissionState.isGranted || cameraStatus === 'failed') {
    return (
      <Tile style={[styles.tile, styles.message]}>
        {permissionState.isGranted ? (
          <EmptyState
            compact
            icon="videocam-off-outline"
            tone="danger"
            title={t('interview.camera.failedTitle')}
            message={t('interview.camera.failedMessage')}
            action={{ label: t('common.retry'), onPress: () => setCameraStatus('starting') }}
          />
        ) : (
          <PermissionPrompt {...permissionState} compact />
        )}
      </Tile>
    );
  }

  return (
    <Tile style={styles.tile}>
      {isActive && (
        <>
          <SelfView mode="preview" onStatusChange={setCameraStatus} />
          <Row style={tileStyles.topRow}>
            <TileLabel
              text={t(`interview.prep.${isReady ? 'cameraOn' : 'cameraStarting'}`)}
              leading={<Icon name="videocam" size={14} color={isReady ? 'success' : 'primary'} />}
            />
          </Row>
          <Row style={tileStyles.bottomRow}>
            <MicrophoneCheck />
          </Row>
        </>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 216 },
  message: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  litBar: { backgroundColor: tones.success.text },
});
