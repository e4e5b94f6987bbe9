import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';

import { CopyableValue } from './CopyableValue';

interface SecretSheetProps {
  title: string;
  /** The sheet is open while this is set. */
  secret: string | undefined;
  onClose: () => void;
}

export function SecretSheet({ title, secret, onClose }: SecretSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={secret !== undefined} title={title} onClose={onClose}>
      <Notice tone="warning" icon="key-outline" message={t('integration.secret.message')} />
      <Card variant="secondary">
        <CopyableValue multiline label={title} value={secret ?? ''} />
      </Card>
      <Button title={t('integration.secret.done')} onPress={onClose} />
    </Sheet>
  );
}

export function useConfirmRotation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('integration.secret.rotateTitle'),
      message: t('integration.secret.rotateMessage'),
      confirmLabel: t('integration.secret.rotateConfirm'),
      destructive: true,
    });
}
