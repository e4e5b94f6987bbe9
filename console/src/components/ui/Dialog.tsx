import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';

import { IconButton } from './Button';

const SIZE_CLASSES = { small: 'w-md', medium: 'w-2xl', large: 'w-5xl' };

interface DialogProps {
  title: string;
  description?: string;
  size?: keyof typeof SIZE_CLASSES;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while mounted. Escape and the close button call onClose. */
export function Dialog({
  title,
  description,
  size = 'medium',
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before removal returns the focus to the element that opened the dialog.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={(event) => {
        // A dismissed file picker and a nested dialog raise the same event.
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onClose();
      }}
      className={`m-auto max-w-[92vw] flex-col gap-5 rounded-sheet border border-line bg-overlay p-7 text-left whitespace-normal text-primary *:shrink-0 backdrop:bg-scrim open:flex ${SIZE_CLASSES[size]}`}
    >
      <div className="pr-10">
        <h2 id={titleId} className="text-heading">
          {title}
        </h2>
        {description && <p className="mt-1.5 text-muted">{description}</p>}
      </div>
      {children}
      <div className="absolute top-5 right-5">
        <IconButton icon={IoClose} label={t('common.close')} onClick={onClose} />
      </div>
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactElement {
  return <div className="flex items-center justify-end gap-3 pt-1">{children}</div>;
}
