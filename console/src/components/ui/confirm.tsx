import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

type PendingRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const useConfirmStore = create<{ request: PendingRequest | null }>(() => ({ request: null }));

export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

function answerRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { request } = useConfirmStore();
  if (!request) return null;
  return (
    <Dialog
      size="small"
      title={request.title}
      description={request.message}
      onClose={() => answerRequest(false)}
    >
      <DialogActions>
        <Button onClick={() => answerRequest(false)}>{t('common.cancel')}</Button>
        <Button
          variant={request.destructive ? 'destructive' : 'primary'}
          onClick={() => answerRequest(true)}
        >
          {request.confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
