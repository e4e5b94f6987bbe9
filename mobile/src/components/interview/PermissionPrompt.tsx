import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { RecordingPermissions } from '@/devices/interfaces/recording';

import type { PermissionState } from './useRecordingPermissions';

function getMissingAccess({ camera, microphone }: RecordingPermissions) {
  if (camera === 'granted') return 'microphone';
  return microphone === 'granted' ? 'camera' : 'both';
}

/** Explains the missing permissions, and offers the system's prompt or, once blocked, Settings. */
export function PermissionPrompt({
  permissions,
  requestPermissions,
  compact,
}: PermissionState & { compact?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  if (!permissions) return null;

  const missingAccess = getMissingAccess(permissions);
  const isBlocked = Object.values(permissions).includes('blocked');
  return (
    <EmptyState
      compact={compact}
      icon={missingAccess === 'microphone' ? 'mic-outline' : 'videocam-outline'}
      tone={isBlocked ? 'warning' : 'brand'}
      title={t(`interview.permissions.${missingAccess}`)}
      message={t('interview.permissions.reason')}
      action={
        isBlocked
          ? { label: t('interview.permissions.openSettings'), onPress: sharing.openSystemSettings }
          : { label: t('interview.permissions.allow'), onPress: requestPermissions }
      }
    />
  );
}
