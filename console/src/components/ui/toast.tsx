import type { Tone } from '@spotlit/common/tokens';
import { useEffect, useRef, type ReactElement } from 'react';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { create } from 'zustand';

import { getErrorMessage } from '@/i18n/getErrorMessage';

import { Button } from './Button';

const TOAST_MS = 6000;

interface Toast {
  message: string;
  tone?: Tone;
  action?: { label: string; onClick: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast on screen. */
export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

/** Does nothing if another message has replaced this one. */
export function hideToast(message: string): void {
  if (useToastStore.getState().toast?.message === message) useToastStore.setState({ toast: null });
}

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { message, tone = 'success', action } = toast;
  const Icon = tone === 'success' ? IoCheckmarkCircle : IoAlertCircle;
  const cardRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    // Only the most recent element of the top layer is drawn above an open dialog.
    const card = cardRef.current;
    card?.showPopover();
    const timer = setTimeout(() => hideToast(toast.message), TOAST_MS);
    return () => {
      clearTimeout(timer);
      if (card?.isConnected) card.hidePopover();
    };
  }, [toast]);

  return (
    <div
      ref={cardRef}
      popover="manual"
      data-tone={tone}
      className="inset-x-0 top-auto bottom-20 mx-auto flex min-h-13 max-w-xl items-center gap-3 rounded-card border border-line-strong bg-overlay px-4 py-2 text-primary print:hidden"
    >
      <Icon aria-hidden size={20} className="shrink-0 text-tone-text" />
      {message}
      {action && (
        <Button
          variant="ghost"
          size="small"
          onClick={() => {
            hideToast(message);
            action.onClick();
          }}
        >
          {action.label}
        </Button>
      )}
    </div>
  );
}

export function ToastHost(): ReactElement {
  const { toast } = useToastStore();
  return <div aria-live="polite">{toast && <ToastCard toast={toast} />}</div>;
}
