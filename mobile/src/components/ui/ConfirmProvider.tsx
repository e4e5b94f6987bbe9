import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { IsConfirmingContext } from './IsConfirmingContext';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type PendingConfirmation = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside <ConfirmProvider>');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setPending({ ...options, resolve })),
    [],
  );

  function close(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <IsConfirmingContext value={pending !== null}>{children}</IsConfirmingContext>
      {pending && (
        <Dialog title={pending.title} message={pending.message} onClose={() => close(false)}>
          <Button
            title={pending.confirmLabel}
            variant={pending.destructive ? 'destructive' : 'primary'}
            onPress={() => close(true)}
          />
          <Button
            title={pending.cancelLabel ?? t('common.cancel')}
            variant="ghost"
            onPress={() => close(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
