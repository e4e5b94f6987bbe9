import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

interface CopyableValueProps {
  label: string;
  value: string;
  /** Shows the whole value, instead of one line with an ellipsis in the middle. */
  multiline?: boolean;
}

export function CopyableValue({ label, value, multiline }: CopyableValueProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();

  async function copyValue(): Promise<void> {
    await sharing.copyText(value);
    showToast(t('common.copied'));
  }

  return (
    <Row gap="none">
      <Column fill gap="xs">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text
          variant="small"
          selectable={multiline}
          numberOfLines={multiline ? undefined : 1}
          ellipsizeMode="middle"
        >
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        label={t('integration.copy', { label })}
        onPress={copyValue}
      />
    </Row>
  );
}
