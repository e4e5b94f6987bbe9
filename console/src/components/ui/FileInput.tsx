import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';

interface FileInputProps {
  label: string;
  accept: string;
  hint?: string;
  /** The chosen file, whose name replaces the prompt. */
  file?: File | null;
  disabled?: boolean;
  onSelect: (file: File) => void;
}

export function FileInput({
  label,
  accept,
  hint,
  file,
  disabled,
  onSelect,
}: FileInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="relative flex flex-col items-center gap-1.5 rounded-card border border-dashed border-line-strong p-6 text-center outline-offset-2 outline-brand-text hover:bg-surface-secondary has-focus-visible:outline-2 has-disabled:opacity-50">
      <IoCloudUploadOutline aria-hidden size={28} className="text-brand-text" />
      <p className="font-semibold wrap-anywhere">{file?.name ?? t('shell.chooseFile')}</p>
      {hint && <p className="text-caption text-muted">{hint}</p>}
      {/* The transparent input covers the area, so the browser handles clicks and drops. */}
      <input
        type="file"
        aria-label={label}
        accept={accept}
        disabled={disabled}
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onChange={({ target }) => {
          const selectedFile = target.files?.[0];
          if (selectedFile) onSelect(selectedFile);
          // Without a reset, choosing the same file after editing it raises no event.
          target.value = '';
        }}
      />
    </div>
  );
}
