import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

export function CopyableValue({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();

  async function copyValue(): Promise<void> {
    await sharing.copyText(value);
    showToast(t('common.copied'));
  }

  return (
    <Row>
      <Column fill gap="xs">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="small" selectable>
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
